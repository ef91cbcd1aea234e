import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';
import type { WeatherWarning } from '@airport/domain/weather';

import { setUpDatabase } from './support/test-database';
import { createInstance, createTestContext, createTestServer } from './support/test-server';

const database = setUpDatabase();
const OUTAGE = new Error('Outage');

describe('/rates', () => {
  it('returns the table with its date', async () => {
    const { server, rates } = await createTestServer(database);
    rates.fetchRates.mockResolvedValue({ rates: { USD: 1, EUR: 0.9 }, rateDate: '2027-01-08' });

    expect((await server.inject('/rates')).json()).toEqual({
      base: 'USD',
      rates: { USD: 1, EUR: 0.9 },
      rateDate: '2027-01-08',
      fetchedAt: '2027-01-10T17:00:00.000Z',
    });
  });

  it('keeps the last table when the new one is truncated', async () => {
    const { server, rates, clock } = await createTestServer(database);
    rates.fetchRates.mockResolvedValueOnce({ rates: { USD: 1, EUR: 0.9, JPY: 150 } });
    await server.inject('/rates');
    clock.advanceTime(7 * HOUR_MS);

    expect((await server.inject('/rates')).json().rates).toEqual({ USD: 1, EUR: 0.9, JPY: 150 });
  });
});

describe('/weather', () => {
  const OBSERVATION = { observedAt: '2027-01-10T16:53:00.000Z', temperatureC: 29 };

  function buildWarning(overrides: Partial<WeatherWarning> = {}): WeatherWarning {
    return {
      id: 'storm',
      event: 'Tropical Storm Warning',
      severity: 'severe',
      description: 'Stay indoors.',
      ...overrides,
    };
  }

  it('lists the most severe warning first', async () => {
    const { server, warnings } = await createTestServer(database);
    warnings.fetchWarnings.mockResolvedValue([
      buildWarning({ id: 'surf', severity: 'minor' }),
      buildWarning(),
    ]);

    expect((await server.inject('/weather')).json().warnings).toMatchObject([
      { id: 'storm' },
      { id: 'surf' },
    ]);
  });

  it('drops a cached warning when it ends', async () => {
    const { server, warnings, clock } = await createTestServer(database);
    warnings.fetchWarnings.mockResolvedValue([buildWarning({ endsAt: '2027-01-10T13:01:00-04:00' })]);
    await server.inject('/weather');
    clock.advanceTime(MINUTE_MS);

    expect((await server.inject('/weather')).json().warnings).toEqual([]);
  });

  it('returns null warnings with the observation when the alerts fail after an empty list', async () => {
    const { server, observations, warnings, clock } = await createTestServer(database);
    observations.fetchObservation.mockResolvedValue(OBSERVATION);
    await server.inject('/weather');
    warnings.fetchWarnings.mockRejectedValue(OUTAGE);
    clock.advanceTime(3 * MINUTE_MS);

    expect((await server.inject('/weather')).json()).toMatchObject({
      observation: OBSERVATION,
      warnings: null,
    });
  });

  it('returns the warnings when the observation fails', async () => {
    const { server, observations, warnings } = await createTestServer(database);
    observations.fetchObservation.mockRejectedValue(OUTAGE);
    warnings.fetchWarnings.mockResolvedValue([buildWarning()]);

    expect((await server.inject('/weather')).json()).toMatchObject({
      observation: null,
      warnings: [{ id: 'storm' }],
    });
  });

  it('keeps the last observation while the airport has no report', async () => {
    const { server, observations, clock } = await createTestServer(database);
    observations.fetchObservation.mockResolvedValueOnce(OBSERVATION);
    await server.inject('/weather');
    clock.advanceTime(HOUR_MS);

    expect((await server.inject('/weather')).json().observation).toEqual(OBSERVATION);
  });

  it('answers 503 when both feeds fail', async () => {
    const { server, observations, warnings } = await createTestServer(database);
    observations.fetchObservation.mockRejectedValue(OUTAGE);
    warnings.fetchWarnings.mockRejectedValue(OUTAGE);

    expect((await server.inject('/weather')).statusCode).toBe(503);
  });
});

describe('/hotels', () => {
  const HOTELS = [
    { id: 'lp1', name: 'Bay Inn' },
    { id: 'lp2', name: 'Bay Hotel' },
  ];
  const STAY_URL = '/hotels?q=bay&checkIn=2027-02-01&checkOut=2027-02-04';

  it('prices the hotels that have a room', async () => {
    const { server, hotels } = await createTestServer(database);
    hotels.fetchHotels.mockResolvedValue(HOTELS);
    hotels.fetchPrices.mockResolvedValue({ lp2: 645 });

    expect((await server.inject(STAY_URL)).json().hotels).toEqual([
      { id: 'lp1', name: 'Bay Inn' },
      { id: 'lp2', name: 'Bay Hotel', price: 645, currency: 'USD' },
    ]);
  });

  it('returns the hotels without prices when pricing fails', async () => {
    const { server, hotels } = await createTestServer(database);
    hotels.fetchHotels.mockResolvedValue(HOTELS);
    hotels.fetchPrices.mockRejectedValue(OUTAGE);

    expect((await server.inject(STAY_URL)).json().hotels).toEqual(HOTELS);
  });

  it.each(['', '&checkIn=2027-01-01&checkOut=2027-01-04', '&checkIn=2027-02-04&checkOut=2027-02-04'])(
    'requests no prices for the dates "%s"',
    async (dates) => {
      const { server, hotels } = await createTestServer(database);
      hotels.fetchHotels.mockResolvedValue(HOTELS);

      expect((await server.inject(`/hotels?q=bay${dates}`)).json().hotels).toEqual(HOTELS);
      expect(hotels.fetchPrices).not.toHaveBeenCalled();
    },
  );

  it('makes one request for two spellings of a name', async () => {
    const { server, hotels } = await createTestServer(database);

    for (const q of [' Frenchman’s  REEF', "frenchman's reef"])
      await server.inject({ url: '/hotels', query: { q } });

    expect(hotels.fetchHotels.mock.calls).toMatchObject([["frenchman's reef", { code: 'STT' }]]);
  });

  it.each([
    ['/hotels?q=%20a', 'q'],
    ['/hotels?q=bay&airportCode=ZZZZ', 'airportCode'],
  ])('answers %s with a 400 that names %s', async (url, parameterName) => {
    const { server } = await createTestServer(database);

    expect((await server.inject(url)).json().error.message).toMatch(new RegExp(`^${parameterName}: `));
  });

  it('answers 503 without a key', async () => {
    const { dependencies } = createTestContext(database);
    const server = await createInstance({
      ...dependencies,
      providers: { ...dependencies.providers, hotels: undefined },
    });

    expect((await server.inject('/hotels?q=bay')).statusCode).toBe(503);
  });
});
