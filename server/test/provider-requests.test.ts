import { createLogger } from '../src/logger';
import { createAdsbLolProvider } from '../src/providers/adsblol/adsblol-provider';
import { createAeroDataBoxProvider } from '../src/providers/aerodatabox/aerodatabox-provider';
import type { Providers } from '../src/providers/provider-types';
import { buildLegRow, buildTime } from './support/aerodatabox-rows';
import {
  type Responder,
  respondWithJson,
  respondWithStatus,
  setUpProviderServer,
} from './support/provider-server';
import { createTestClock } from './support/test-clock';

const upstream = setUpProviderServer();

function createAdapters(timeoutMs?: number): Pick<Providers, 'flights' | 'positions'> {
  const options = {
    baseUrl: upstream.baseUrl,
    apiKey: 'secret',
    dailyQuota: 1,
    timeoutMs,
    logger: createLogger('silent'),
  };
  return {
    flights: createAeroDataBoxProvider({ ...options, clock: createTestClock() }),
    positions: createAdsbLolProvider(options),
  };
}

describe.each<
  [string, (providers: Pick<Providers, 'flights' | 'positions'>) => Promise<unknown[]>, Responder]
>([
  ['board', ({ flights }) => flights.fetchBoard(), respondWithStatus(204)],
  ['lookup', ({ flights }) => flights.fetchLegs('AA778', '2027-01-10'), respondWithStatus(204)],
  ['positions', ({ positions }) => positions.fetchPositions(['AAL778']), respondWithJson({ ac: [], now: 1 })],
])('%s request', (_name, sendRequest, respondEmpty) => {
  it('returns no rows for an empty response', async () => {
    upstream.respond = respondEmpty;

    expect(await sendRequest(createAdapters())).toEqual([]);
  });

  it("sends the key and the app's User-Agent", async () => {
    upstream.respond = respondEmpty;

    await sendRequest(createAdapters());

    expect(upstream.requests[0]?.headers).toMatchObject({
      'x-api-key': 'secret',
      'user-agent': expect.stringContaining('AirportFlightInfo/'),
    });
  });

  it.each<[string, Responder, string]>([
    ['HTTP 500', respondWithStatus(500), 'HTTP 500'],
    ['HTTP 404', respondWithStatus(404), 'HTTP 404'],
    ['a redirect', respondWithStatus(302, { location: '/moved' }), 'HTTP 302'],
    ['HTML', (response) => response.end('<html>'), 'invalid JSON'],
    ['truncated JSON', (response) => response.end('{"ac":[{'), 'invalid JSON'],
    ['an error body with HTTP 200', respondWithJson({ message: 'Failure' }), 'unexpected shape'],
    ['a closed connection', (response) => response.destroy(), 'request failed'],
    ['an oversized body', (response) => response.end(' '.repeat(5_000_000)), 'exceeds 4194304 bytes'],
  ])('rejects %s', async (_fault, respond, expectedMessage) => {
    upstream.respond = respond;

    await expect(sendRequest(createAdapters())).rejects.toThrow(expectedMessage);
  });

  it.each<[string, Responder]>([
    ['headers', () => undefined],
    ['body', (response) => response.write('{')],
  ])('times out waiting for the %s', async (_part, respond) => {
    upstream.respond = respond;

    await expect(sendRequest(createAdapters(50))).rejects.toThrow('timed out after 50 ms');
  });

  it('passes on the Retry-After of HTTP 429', async () => {
    upstream.respond = respondWithStatus(429, { 'retry-after': '120' });

    await expect(sendRequest(createAdapters())).rejects.toMatchObject({ statusCode: 429, retryAfter: '120' });
  });
});

describe('AeroDataBox', () => {
  it('requests 24 hours of the board, with codeshares', async () => {
    upstream.respond = respondWithStatus(204);

    await createAdapters().flights.fetchBoard();

    expect(upstream.requests[0]?.url.href).toMatch(
      /\/flights\/airports\/icao\/TIST\?offsetMinutes=-180&durationMinutes=1440&.*withLeg=true.*withCodeshared=true/,
    );
  });

  it('looks up a number by its departure date', async () => {
    upstream.respond = respondWithJson([buildLegRow()]);

    const legs = await createAdapters().flights.fetchLegs('AA778', '2027-01-10');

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

    const legs = await createAdapters().flights.fetchLegs('AA778', '2027-01-10');

    expect(legs).toMatchObject([{ status: 'departed' }]);
  });

  it('omits a leg that departs on another date', async () => {
    upstream.respond = respondWithJson([buildLegRow()]);

    expect(await createAdapters().flights.fetchLegs('AA778', '2027-01-11')).toEqual([]);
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
    return createAdapters().positions.fetchPositions(callsigns);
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
