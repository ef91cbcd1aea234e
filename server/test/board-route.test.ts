import { gunzipSync } from 'node:zlib';

import { DAY_MS, MINUTE_MS } from '@airport/domain/time';

import { cacheEntries } from '../src/database/schema';
import { buildFlight } from './support/builders';
import { START_INSTANT } from './support/test-clock';
import { createUnavailableDatabase, setUpDatabase } from './support/test-database';
import { createInstance, createTestServer } from './support/test-server';

const database = setUpDatabase();

describe('response', () => {
  it('lists flights by scheduled time', async () => {
    const { server, fetchBoard } = await createTestServer(database);
    fetchBoard.mockResolvedValue([
      buildFlight(),
      buildFlight({ number: 'AA1', scheduled: '2027-01-10T16:00:00Z' }),
    ]);

    expect((await server.inject('/flights')).json()).toMatchObject({
      flights: [{ number: 'AA1' }, { number: 'AA943' }],
      fetchedAt: START_INSTANT,
    });
  });

  it('sets max-age to the remaining TTL', async () => {
    const { server, clock } = await createTestServer(database);
    await server.inject('/flights');
    clock.advanceTime(20_000);

    expect((await server.inject('/flights')).headers['cache-control']).toBe('public, max-age=40');
  });

  it('answers 304 to a matching ETag', async () => {
    const { server } = await createTestServer(database);
    const { etag } = (await server.inject('/flights')).headers;

    const response = await server.inject({ url: '/flights', headers: { 'if-none-match': etag } });

    expect(response).toMatchObject({ statusCode: 304, body: '' });
  });

  it('sends the same JSON with gzip', async () => {
    const { server, fetchBoard } = await createTestServer(database);
    fetchBoard.mockResolvedValue(Array.from({ length: 20 }, () => buildFlight()));

    const response = await server.inject({ url: '/flights', headers: { 'accept-encoding': 'br, gzip' } });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(response.rawPayload).toString()).toBe((await server.inject('/flights')).body);
  });

  it('does not compress for a client that refuses gzip', async () => {
    const { server, fetchBoard } = await createTestServer(database);
    fetchBoard.mockResolvedValue(Array.from({ length: 20 }, () => buildFlight()));

    const response = await server.inject({ url: '/flights', headers: { 'accept-encoding': 'gzip;q=0' } });

    expect(response.headers['content-encoding']).toBeUndefined();
  });

  it('answers 503 when the provider fails and nothing is cached', async () => {
    const { server, fetchBoard } = await createTestServer(database);
    fetchBoard.mockRejectedValue(new Error('Internal detail'));

    const response = await server.inject('/flights');

    expect(response).toMatchObject({ statusCode: 503, headers: { 'cache-control': 'no-store' } });
    expect(response.json()).toEqual({
      error: { code: 'provider_unavailable', message: 'Provider request failed (provider=flights)' },
    });
  });
});

describe('cache', () => {
  it('does not repeat a response whose value has expired', async () => {
    const { server, clock } = await createTestServer(database, { boardTtlMs: 1000 });
    await server.inject('/flights');
    clock.advanceTime(1000);

    expect((await server.inject('/flights')).json().fetchedAt).toBe('2027-01-10T17:00:01.000Z');
  });

  it('makes one provider request for 500 simultaneous requests on a cold cache', async () => {
    const { server, fetchBoard } = await createTestServer(database);

    const responses = await Promise.all(Array.from({ length: 500 }, () => server.inject('/flights')));

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(500);
    expect(fetchBoard).toHaveBeenCalledTimes(1);
  });

  it.each([
    [59_999, 1],
    [60_000, 2],
  ])('after %i ms, has made %i provider requests', async (elapsedMs, expectedCount) => {
    const { server, clock, fetchBoard } = await createTestServer(database);
    await server.inject('/flights');
    clock.advanceTime(elapsedMs);

    await server.inject('/flights');

    expect(fetchBoard).toHaveBeenCalledTimes(expectedCount);
  });

  it('shares a value between instances', async () => {
    const { server, dependencies, fetchBoard } = await createTestServer(database);
    await server.inject('/flights');

    await (await createInstance(dependencies)).inject('/flights');

    expect(fetchBoard).toHaveBeenCalledTimes(1);
  });

  it('serves the last good value when the refresh is slow', async () => {
    const { server, clock, fetchBoard } = await createTestServer(database, { refreshWaitMs: 20 });
    await server.inject('/flights');
    clock.advanceTime(MINUTE_MS);
    fetchBoard.mockReturnValue(new Promise(() => undefined));

    const response = await server.inject('/flights');

    expect(response.json().fetchedAt).toBe(START_INSTANT);
    expect(response.headers['cache-control']).toBe('public, max-age=0');
  });

  it('keeps waiting for a slow provider when nothing is cached', async () => {
    const { server, fetchBoard } = await createTestServer(database, { refreshWaitMs: 1 });
    fetchBoard.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 30, [])));

    expect((await server.inject('/flights')).statusCode).toBe(200);
  });

  it('serves the last good value after a restart with the provider down', async () => {
    const { server, dependencies, clock, fetchBoard } = await createTestServer(database);
    await server.inject('/flights');
    clock.advanceTime(20 * MINUTE_MS);
    fetchBoard.mockRejectedValue(new Error('Down'));

    const response = await (await createInstance(dependencies)).inject('/flights');

    expect(response.json()).toMatchObject({ flights: [{ number: 'AA943' }], fetchedAt: START_INSTANT });
  });

  it('backs off from a failing provider', async () => {
    const { server, clock, fetchBoard } = await createTestServer(database);
    fetchBoard.mockRejectedValue(new Error('Down'));

    for (let elapsedSeconds = 0; elapsedSeconds < 20; elapsedSeconds += 1) {
      await server.inject('/flights');
      clock.advanceTime(1000);
    }

    // At 0, 5 and 15 seconds.
    expect(fetchBoard).toHaveBeenCalledTimes(3);
  });

  it('replaces an invalid stored row', async () => {
    const { server, clock } = await createTestServer(database);
    const times = { fetchedAt: new Date(clock.getNowMs()), expiresAt: new Date(clock.getNowMs() + DAY_MS) };
    await database.insert(cacheEntries).values({ key: 'board', value: { flights: 'corrupt' }, ...times });

    expect((await server.inject('/flights')).json().flights).toHaveLength(1);
  });

  it('keeps refreshing while the database is down', async () => {
    const { server, clock } = await createTestServer(await createUnavailableDatabase());
    await server.inject('/flights');
    clock.advanceTime(MINUTE_MS);

    expect((await server.inject('/flights')).json().fetchedAt).toBe('2027-01-10T17:01:00.000Z');
  });

  it.each([
    [5, 1],
    [7, 0],
  ])('after %i days, pruning leaves %i rows', async (dayCount, expectedCount) => {
    const { server, dependencies, clock } = await createTestServer(database);
    await server.inject('/flights');
    clock.advanceTime(dayCount * DAY_MS);

    await createInstance(dependencies);

    expect(await database.$count(cacheEntries)).toBe(expectedCount);
  });
});
