import { MINUTE_MS } from '@airport/domain/time';
import type { FastifyInstance } from 'fastify';

import { connectDatabase, type Database, disconnectDatabase } from '../src/database/connect-database';
import { runTransaction } from '../src/database/run-transaction';
import { createLogger } from '../src/logger';
import { buildSubscription } from './support/builders';
import { setUpDatabaseProxy } from './support/database-proxy';
import { createDatabaseUrl, setUpDatabase } from './support/test-database';
import { createTestServer } from './support/test-server';

const databaseUrl = createDatabaseUrl();
setUpDatabase(databaseUrl);
const proxy = setUpDatabaseProxy(databaseUrl);
let database: Database;

beforeEach(() => {
  database = connectDatabase(proxy.databaseUrl, createLogger('silent'));
});
afterEach(async () => {
  proxy.cut();
  await disconnectDatabase(database);
});

/** Sends 10 requests each for the board, a distinct lookup and a subscription, all at once. */
async function sendLoad(server: FastifyInstance, round: number): Promise<Record<string, number[]>> {
  async function collectStatusCodes(
    sendRequest: (index: number) => Promise<{ statusCode: number }>,
  ): Promise<number[]> {
    const responses = await Promise.all(Array.from({ length: 10 }, (_value, index) => sendRequest(index)));
    return [...new Set(responses.map(({ statusCode }) => statusCode))];
  }

  const [board, lookup, subscription] = await Promise.all([
    collectStatusCodes(() => server.inject('/flights')),
    collectStatusCodes((index) =>
      server.inject(`/flights/lookup?flightNumber=DL${round}${index}&departureDate=2027-02-01`),
    ),
    collectStatusCodes(() =>
      server.inject({ method: 'PUT', url: '/subscriptions', body: buildSubscription() }),
    ),
  ]);
  return { board, lookup, subscription };
}

it('serves the board and refuses the rest while the connection is cut', async () => {
  const { server, clock } = await createTestServer(database);
  await sendLoad(server, 1);
  clock.advanceTime(MINUTE_MS);

  proxy.cut();

  expect(await sendLoad(server, 2)).toEqual({ board: [200], lookup: [503], subscription: [500] });
});

it('recovers every route after a cut with requests in progress', async () => {
  const { server, fetchLegs } = await createTestServer(database);
  fetchLegs.mockImplementationOnce(async () => {
    proxy.cut();
    return [];
  });
  await sendLoad(server, 1);
  await sendLoad(server, 2);

  proxy.restore();

  expect(await sendLoad(server, 3)).toEqual({ board: [200], lookup: [200], subscription: [204] });
});

it('serves the last board while the database does not answer', async () => {
  const { server, clock } = await createTestServer(database, { refreshWaitMs: 20 });
  await server.inject('/flights');
  clock.advanceTime(MINUTE_MS);

  proxy.discardData();

  expect((await server.inject('/flights')).json().fetchedAt).toBe('2027-01-10T17:00:00.000Z');
});

it('releases a connection that fails at the start of a transaction', async () => {
  await database.$client.query('select 1');
  proxy.cutOnNextQuery();

  await expect(runTransaction(database, async () => undefined)).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
