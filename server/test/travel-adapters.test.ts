import type { WeatherObservation, WeatherWarning } from '@airport/domain/weather';

import { respondWithJson, setUpProviderServer } from './support/provider-server';
import { createAdapters } from './support/test-adapters';

const upstream = setUpProviderServer();

describe('Frankfurter', () => {
  it('returns the valid rates and the newest date', async () => {
    upstream.respond = respondWithJson([
      { date: '2027-01-08', base: 'USD', quote: 'EUR', rate: 0.9 },
      { date: '2027-01-07', base: 'USD', quote: 'XCD', rate: 2.7 },
      { date: '2027-01-09', base: 'USD', quote: 'JPY', rate: 0 },
    ]);

    expect(await createAdapters(upstream).rates.fetchRates()).toEqual({
      rates: { EUR: 0.9, XCD: 2.7, USD: 1 },
      rateDate: '2027-01-08',
    });
  });
});

describe('aviationweather.gov', () => {
  function fetchObservation(...reports: object[]): Promise<WeatherObservation | undefined> {
    upstream.respond = respondWithJson(reports.map((report) => ({ obsTime: 1_799_599_980, ...report })));
    return createAdapters(upstream).observations.fetchObservation();
  }

  it('converts the newest report to metric units', async () => {
    expect(
      await fetchObservation(
        { obsTime: 1_799_596_380, temp: 27 },
        { temp: 29.4, wdir: 90, wspd: 12, wgst: 20, cover: 'SCT' },
      ),
    ).toEqual({
      observedAt: '2027-01-10T16:53:00.000Z',
      condition: 'partlyCloudy',
      temperatureC: 29.4,
      windSpeedMs: 6.2,
      windGustMs: 10.3,
      windDirectionDeg: 90,
    });
  });

  it.each([
    [{ wxString: '+TSRA', cover: 'OVC' }, 'thunderstorm'],
    [{ wxString: '-RA BR', cover: 'FEW' }, 'rain'],
    [{ wxString: 'HZ', cover: 'CLR' }, 'haze'],
    [{ clouds: [{ cover: 'FEW' }, { cover: 'BKN' }] }, 'cloudy'],
    [{ cover: 'CLR', clouds: [] }, 'clear'],
    [{ wxString: null }, undefined],
  ])('reads %j as %s', async (report, expectedCondition) => {
    expect((await fetchObservation(report))?.condition).toBe(expectedCondition);
  });

  it.each([
    { wdir: 'VRB', wspd: 4 },
    { wdir: 0, wspd: 0 },
  ])('gives the wind %j no direction', async (report) => {
    expect(await fetchObservation(report)).toHaveProperty('windDirectionDeg', undefined);
  });
});

describe('NWS', () => {
  function fetchWarnings(overrides: object): Promise<WeatherWarning[]> {
    const properties = {
      id: 'urn:1',
      event: 'Tropical Storm Warning',
      severity: 'Severe',
      geocode: { UGC: ['VIZ001'] },
      description: 'Stay indoors.',
      instruction: null,
      ends: null,
      expires: '2027-01-10T20:00:00-04:00',
      ...overrides,
    };
    upstream.respond = respondWithJson({ features: [{ properties }] });
    return createAdapters(upstream).warnings.fetchWarnings();
  }

  it("uses the message's expiry for a warning without an end", async () => {
    expect(await fetchWarnings({})).toEqual([
      {
        id: 'urn:1',
        event: 'Tropical Storm Warning',
        severity: 'severe',
        description: 'Stay indoors.',
        endsAt: '2027-01-10T20:00:00-04:00',
      },
    ]);
  });

  it('unwraps lines, and keeps paragraphs and list items', async () => {
    const description =
      '* WHAT...Flooding of\nlow roads.\n\n* DETAILS...\n- Heavy rain since\n  noon.\n- More is expected.\n';

    expect(await fetchWarnings({ description })).toMatchObject([
      {
        description:
          '* WHAT...Flooding of low roads.\n\n* DETAILS...\n- Heavy rain since noon.\n- More is expected.',
      },
    ]);
  });

  it.each([
    ['a county warning', { geocode: { UGC: ['VIC030'] } }, 1],
    ['a warning for St. Croix', { geocode: { UGC: ['VIZ002'] } }, 0],
    ['a cancellation', { messageType: 'Cancel' }, 0],
  ])('filters %s', async (_description, overrides, expectedCount) => {
    expect(await fetchWarnings(overrides)).toHaveLength(expectedCount);
  });
});

describe('LiteAPI', () => {
  it('searches by name around a point, and skips deleted hotels', async () => {
    upstream.respond = respondWithJson({
      data: [
        { id: 'lp1', name: 'Bay Inn', address: '4 Main Street', city: 'Charlotte Amalie', deletedAt: null },
        { id: 'lp2', name: 'Bay Hotel', deletedAt: '2026-01-01' },
      ],
    });

    const hotels = await createAdapters(upstream).hotels.fetchHotels('b&b', { lat: 18.3, lon: -64.9 });

    expect(upstream.requests[0]?.url.search).toBe(
      '?hotelName=b%26b&latitude=18.3&longitude=-64.9&radius=30000&limit=10',
    );
    expect(hotels).toEqual([{ id: 'lp1', name: 'Bay Inn', address: '4 Main Street, Charlotte Amalie' }]);
  });

  it('returns prices in USD by hotel id', async () => {
    upstream.respond = respondWithJson({ data: [{ hotelId: 'lp2', price: 645.5 }] });

    const prices = await createAdapters(upstream).hotels.fetchPrices(['lp1', 'lp2'], {
      checkIn: '2027-02-01',
      checkOut: '2027-02-04',
    });

    expect(upstream.requests[0]?.body).toMatchObject({
      hotelIds: ['lp1', 'lp2'],
      checkin: '2027-02-01',
      checkout: '2027-02-04',
      currency: 'USD',
    });
    expect(prices).toEqual({ lp2: 645.5 });
  });
});
