import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';
import type { FastifyInstance } from 'fastify';

import { createInternalCaller } from '../src/cache/cache-types';
import { ProviderError } from '../src/providers/provider-error';
import { createServices } from '../src/services/create-services';
import { setUpDatabase } from './support/test-database';
import { createInstance, createTestServer } from './support/test-server';

const database = setUpDatabase();

function getLookupUrl(flightDigits: number): string {
  return `/flights/lookup?flightNumber=DL${flightDigits}&departureDate=2027-02-01`;
}

/** Returns the status codes of lookups for `lookupCount` distinct flights. */
async function sendLookups(server: FastifyInstance, lookupCount: number): Promise<number[]> {
  const statusCodes = [];
  for (let index = 1; index <= lookupCount; index += 1) {
    statusCodes.push((await server.inject(getLookupUrl(index))).statusCode);
  }
  return statusCodes;
}

describe('a daily quota of 10, of which 4 are unreserved', () => {
  it('refuses the fifth lookup', async () => {
    const { server } = await createTestServer(database, { dailyQuota: 10 });

    expect(await sendLookups(server, 5)).toEqual([200, 200, 200, 200, 503]);
  });

  it('is not overspent by two instances at once', async () => {
    const { server, dependencies, fetchLegs } = await createTestServer(database, { dailyQuota: 10 });
    const otherServer = await createInstance(dependencies);

    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        (index % 2 ? server : otherServer).inject(getLookupUrl(index + 1)),
      ),
    );

    expect(fetchLegs).toHaveBeenCalledTimes(4);
  });

  it("keeps the board's share", async () => {
    const { server } = await createTestServer(database, { dailyQuota: 10 });
    await sendLookups(server, 10);

    expect((await server.inject('/flights')).statusCode).toBe(200);
  });

  it("keeps the notifications share, also when a job joins a client's refused lookup", async () => {
    const { server, dependencies } = await createTestServer(database, { dailyQuota: 10 });
    await sendLookups(server, 10);
    const { lookup } = createServices(dependencies);
    const parameters = { flightNumber: 'UA1', departureDate: '2027-02-01' };

    const results = await Promise.allSettled([
      lookup.lookUpFlight(parameters, createInternalCaller('general')),
      lookup.lookUpFlight(parameters, createInternalCaller('notifications')),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('lets the board continue in the unreserved share', async () => {
    const { server, clock, fetchBoard } = await createTestServer(database, { dailyQuota: 10 });

    for (let minute = 0; minute < 10; minute += 1) {
      await server.inject('/flights');
      clock.advanceTime(MINUTE_MS);
    }

    expect(fetchBoard).toHaveBeenCalledTimes(7);
  });

  it('resets at midnight UTC', async () => {
    const { server, clock } = await createTestServer(database, { dailyQuota: 10 });
    await sendLookups(server, 5);
    clock.advanceTime(7 * HOUR_MS);

    expect((await server.inject(getLookupUrl(5))).statusCode).toBe(200);
  });
});

describe('Retry-After from a provider', () => {
  it.each([
    ['120', '120'],
    ['Sun, 10 Jan 2027 17:05:00 GMT', '300'],
    [undefined, '10'],
  ])('with value %s, pauses every instance for %s s', async (retryAfter, expectedSeconds) => {
    const { server, dependencies, fetchLegs } = await createTestServer(database);
    fetchLegs.mockRejectedValue(new ProviderError('HTTP 429', { statusCode: 429, retryAfter }));
    await server.inject(getLookupUrl(1));

    const response = await (await createInstance(dependencies)).inject('/flights');

    expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': expectedSeconds } });
  });

  it('resumes after the pause', async () => {
    const { server, clock, fetchBoard } = await createTestServer(database);
    fetchBoard.mockRejectedValueOnce(new ProviderError('HTTP 429', { statusCode: 429, retryAfter: '120' }));
    await server.inject('/flights');
    clock.advanceTime(2 * MINUTE_MS);

    expect((await server.inject('/flights')).statusCode).toBe(200);
  });
});

describe('limits per address', () => {
  it('answers 429 with Retry-After beyond the request limit', async () => {
    const { server } = await createTestServer(database, { rateLimitPerMinute: 1 });
    await server.inject('/flights');

    const response = await server.inject('/flights');

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
    expect(response.json().error.code).toBe('rate_limited');
  });

  it('limits cache misses', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 2 });

    expect(await sendLookups(server, 3)).toEqual([200, 200, 429]);
  });

  it('limits cache misses per day', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerDay: 2 });

    expect(await sendLookups(server, 3)).toEqual([200, 200, 429]);
  });

  it('counts a new callsign as a cache miss', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 1 });
    await server.inject('/positions?callsign=DAL1');

    expect((await server.inject('/positions?callsign=DAL2')).statusCode).toBe(429);
  });

  it('counts simultaneous misses of one key once', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 1 });

    const responses = await Promise.all([server.inject(getLookupUrl(1)), server.inject(getLookupUrl(1))]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  });

  it.each([getLookupUrl(1), '/flights'])('still serves %s beyond the miss limit', async (url) => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 1 });
    await sendLookups(server, 2);

    expect((await server.inject(url)).statusCode).toBe(200);
  });

  it.each([
    [true, 200],
    [false, 429],
  ])('with trustProxy %s, answers another forwarded address with %i', async (trustProxy, expectedStatus) => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 1, trustProxy });
    await sendLookups(server, 2);

    const response = await server.inject({
      url: getLookupUrl(2),
      headers: { 'x-forwarded-for': '192.0.2.1' },
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});
