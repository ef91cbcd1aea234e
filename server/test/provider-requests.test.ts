import { buildLegRow, buildTime } from './support/aerodatabox-rows';
import { respondWithJson, respondWithStatus, setUpProviderServer } from './support/provider-server';
import { createAdapters } from './support/test-adapters';

const upstream = setUpProviderServer();

describe('AeroDataBox', () => {
  it('requests 24 hours of the board, with codeshares', async () => {
    upstream.respond = respondWithStatus(204);

    await createAdapters(upstream).flights.fetchBoard();

    expect(upstream.requests[0]?.url.href).toMatch(
      /\/flights\/airports\/icao\/TIST\?offsetMinutes=-180&durationMinutes=1440&.*withLeg=true.*withCodeshared=true/,
    );
  });

  it('looks up a number by its departure date', async () => {
    upstream.respond = respondWithJson([buildLegRow()]);

    const legs = await createAdapters(upstream).flights.fetchLegs('AA778', '2027-01-10');

    expect(upstream.requests[0]?.url.href).toContain(
      '/flights/number/AA778/2027-01-10?dateLocalRole=Departure',
    );
    expect(legs).toMatchObject([
      { id: 'AA778-MIA-BOS-2027-01-10', destination: { city: 'Boston', timeZone: 'America/New_York' } },
    ]);
  });

  it('prefers the real leg to a cancelled remnant with no departure time', async () => {
    upstream.respond = respondWithJson([
      buildLegRow({ status: 'Canceled', departure: { scheduledTime: undefined } }),
      buildLegRow({ status: 'EnRoute', departure: { runwayTime: buildTime('15:10') } }),
    ]);

    const legs = await createAdapters(upstream).flights.fetchLegs('AA778', '2027-01-10');

    expect(legs).toMatchObject([{ status: 'departed' }]);
  });

  it('omits a leg that departs on another date', async () => {
    upstream.respond = respondWithJson([buildLegRow()]);

    expect(await createAdapters(upstream).flights.fetchLegs('AA778', '2027-01-11')).toEqual([]);
  });
});

describe('adsb.lol', () => {
  function fetchPositions(overrides: object, callsigns = ['AAL778']): Promise<unknown[]> {
    const aircraft = {
      hex: 'a1b2c3',
      flight: 'AAL778  ',
      lat: 18.5,
      lon: -65.5,
      seen_pos: 1.5,
      ...overrides,
    };
    upstream.respond = respondWithJson({ ac: [aircraft], now: 1_800_000_000_000 });
    return createAdapters(upstream).positions.fetchPositions(callsigns);
  }

  it('converts to metric units and to the time of the fix', async () => {
    expect(await fetchPositions({ alt_baro: 10_000, gs: 360, track: 118.5 })).toEqual([
      {
        callsign: 'AAL778',
        lat: 18.5,
        lon: -65.5,
        altitudeM: 3048,
        speedMs: 185,
        headingDeg: 118.5,
        time: 1_799_999_998_500,
      },
    ]);
  });

  it('reads an aircraft on the ground', async () => {
    expect(await fetchPositions({ alt_baro: 'ground', true_heading: 100 })).toMatchObject([
      { altitudeM: 0, headingDeg: 100 },
    ]);
  });

  it('falls back to lastPosition, with its own age', async () => {
    const lastPosition = { lat: 19, lon: -66, seen_pos: 90 };

    expect(await fetchPositions({ lat: undefined, lon: undefined, lastPosition })).toMatchObject([
      { lat: 19, time: 1_799_999_910_000 },
    ]);
  });

  it.each([
    ['only a rough estimate', { lat: undefined, lon: undefined, rr_lat: 18, rr_lon: -65 }],
    ['a privacy flag', { dbFlags: 8 }],
    ['another callsign', { flight: 'AAL7780 ' }],
  ])('omits an aircraft with %s', async (_reason, overrides) => {
    expect(await fetchPositions(overrides)).toEqual([]);
  });

  it('asks for all callsigns and their zero-padded forms in one request', async () => {
    await fetchPositions({}, ['AAL778', 'AFR7']);

    expect(upstream.requests.map(({ url }) => url.pathname)).toEqual(['/v2/callsign/AAL778,AFR7,AFR007']);
  });

  it('reports a zero-padded callsign under the requested one', async () => {
    expect(await fetchPositions({ flight: 'AFR007  ' }, ['AFR7'])).toMatchObject([{ callsign: 'AFR7' }]);
  });
});
