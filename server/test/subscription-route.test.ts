import type { Subscription } from '@airport/domain/subscriptions';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import { subscriptions } from '../src/database/schema';
import { createLogger } from '../src/logger';
import { buildSubscription } from './support/builders';
import { createUnavailableDatabase, setUpDatabase } from './support/test-database';
import { createInstance, createTestContext, createTestServer } from './support/test-server';

const database = setUpDatabase();
const OFF_BOARD_ROUTE = { originCode: 'JFK', destinationCode: 'LAX' };

function sendSubscription(
  server: FastifyInstance,
  overrides: Partial<Subscription> = {},
  method: 'PUT' | 'DELETE' = 'PUT',
): Promise<LightMyRequestResponse> {
  return server.inject({ method, url: '/subscriptions', body: buildSubscription(overrides) });
}

it('stores a repeated subscription once, with its latest clock format', async () => {
  const { server } = await createTestServer(database);
  await sendSubscription(server);

  const response = await sendSubscription(server, { flightNumber: 'aa 0943', use24h: true });

  expect(response.statusCode).toBe(204);
  expect(await database.select().from(subscriptions)).toMatchObject([
    { flightId: 'AA943-MIA-STT-2027-01-10', use24h: true },
  ]);
});

it("deletes one phone's subscription and keeps another's", async () => {
  const { server } = await createTestServer(database);
  await sendSubscription(server);
  await sendSubscription(server, { pushToken: 'ExponentPushToken[phone-2]' });

  await sendSubscription(server, {}, 'DELETE');

  expect(await database.select().from(subscriptions)).toMatchObject([
    { pushToken: 'ExponentPushToken[phone-2]' },
  ]);
});

it('answers 204 to deleting an absent subscription', async () => {
  const { server } = await createTestServer(database);

  expect((await sendSubscription(server, {}, 'DELETE')).statusCode).toBe(204);
});

it('accepts a past flight without storing its token', async () => {
  const { server } = await createTestServer(database);

  expect((await sendSubscription(server, { departureDate: '2027-01-05' })).statusCode).toBe(204);
  expect(await database.$count(subscriptions)).toBe(0);
});

it('rejects an invalid token without repeating it', async () => {
  const { server } = await createTestServer(database);

  expect((await sendSubscription(server, { pushToken: 'not-a-token' })).json().error).toEqual({
    code: 'invalid_parameter',
    message: 'pushToken: Expected an Expo push token',
  });
});

it('omits the token from the log and the response when the database is down', async () => {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const { dependencies } = createTestContext(await createUnavailableDatabase());

  const response = await sendSubscription(await createInstance({ ...dependencies, logger }));

  expect(response.statusCode).toBe(500);
  expect(logLines.join() + response.body).not.toContain('phone-1');
});

describe('caps', () => {
  it('refuses the 51st subscription of a token', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 100 });
    for (let index = 1; index <= 50; index += 1)
      await sendSubscription(server, { flightNumber: `AA${index}` });

    const response = await sendSubscription(server);

    expect([response.statusCode, response.json().error.code]).toEqual([409, 'subscription_limit']);
  }, 30_000);

  it('holds the cap on off-board flights under concurrent requests', async () => {
    const { server } = await createTestServer(database, { offBoardFlightsPerDay: 2 });

    const responses = await Promise.all(
      [1, 2, 3, 4].map((index) =>
        sendSubscription(server, { ...OFF_BOARD_ROUTE, flightNumber: `AA${index}` }),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 204, 409, 409]);
  });

  it.each<[string, Partial<Subscription>]>([
    ['another date', { ...OFF_BOARD_ROUTE, departureDate: '2027-01-10' }],
    ['a flight of the home airport', { departureDate: '2027-07-10' }],
    [
      'another phone on a watched flight',
      { ...OFF_BOARD_ROUTE, departureDate: '2027-07-10', pushToken: 'ExponentPushToken[phone-2]' },
    ],
  ])('accepts %s when one date is at its cap', async (_description, overrides) => {
    const { server } = await createTestServer(database, { offBoardFlightsPerDay: 1 });
    await sendSubscription(server, { ...OFF_BOARD_ROUTE, departureDate: '2027-07-10' });

    expect((await sendSubscription(server, overrides)).statusCode).toBe(204);
  });

  it('counts a new off-board flight as a cache miss', async () => {
    const { server } = await createTestServer(database, { cacheMissLimitPerMinute: 1 });
    await sendSubscription(server, { flightNumber: 'AA1' });

    expect((await sendSubscription(server, { flightNumber: 'AA2' })).statusCode).toBe(429);
  });
});
