import { convertToLocalDate, MINUTE_MS } from '@airport/domain/time';
import { isNotNull } from 'drizzle-orm';

import { watchedFlights } from '../src/database/schema';
import type { PushMessage } from '../src/providers/provider-types';
import { buildArrivalRow } from './support/aerodatabox-rows';
import { buildSubscription } from './support/builders';
import { type Responder, respondWithJson, setUpProviderServer } from './support/provider-server';
import { type ServerProcess, startServerProcess, waitUntil } from './support/server-process';
import { createDatabaseUrl, setUpDatabase } from './support/test-database';

jest.setTimeout(180_000);

const databaseUrl = createDatabaseUrl();
const database = setUpDatabase(databaseUrl);
const flightServer = setUpProviderServer();
const pushServer = setUpProviderServer();

const startMs = Date.now();
const DEPARTURE_MINUTES = 60;
const ARRIVAL_MINUTES = 220;
const DELAY = { revisedTime: buildFeedTime(ARRIVAL_MINUTES + 42) };

/** The processes run on the system clock, so the feed's times are relative to the start of the test. */
function buildFeedTime(offsetMinutes: number): { utc: string; local: string } {
  const dateTime = new Date(startMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
  return { utc: `${dateTime}Z`, local: `${dateTime}+00:00` };
}

function publishFlight(arrival: object, status = 'Expected'): void {
  const row = buildArrivalRow({
    status,
    departure: { scheduledTime: buildFeedTime(DEPARTURE_MINUTES) },
    arrival: {
      scheduledTime: buildFeedTime(ARRIVAL_MINUTES),
      quality: ['Basic', 'Live'],
      gate: '3',
      ...arrival,
    },
  });
  flightServer.respond = respondWithJson({ arrivals: [row], departures: [] });
}

const acceptMessages: Responder = (response, request) => {
  const tickets = (request.body as PushMessage[]).map(({ to }) => ({
    status: 'ok',
    id: `ticket-${to.replace(/\D/g, '')}`,
  }));
  respondWithJson({ data: tickets })(response, request);
};

function getReceivedMessages(): PushMessage[] {
  return pushServer.requests.flatMap(({ body }) => body as PushMessage[]);
}

function startInstance(): Promise<ServerProcess> {
  return startServerProcess({ databaseUrl, providerUrl: flightServer.baseUrl, pushUrl: pushServer.baseUrl });
}

async function subscribeAndWaitForObservation({ address }: ServerProcess, phoneCount: number): Promise<void> {
  const departureDate = convertToLocalDate(startMs + DEPARTURE_MINUTES * MINUTE_MS, 'UTC');
  for (let index = 0; index < phoneCount; index += 1) {
    const subscription = buildSubscription({
      pushToken: `ExponentPushToken[phone-${index}]`,
      flightNumber: 'AA778',
      departureDate,
    });
    await fetch(`${address}/subscriptions`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(subscription),
    });
  }
  await waitUntil(
    async () => (await database.$count(watchedFlights, isNotNull(watchedFlights.observedAt))) === 1,
  );
}

async function isSendQueueEmpty(): Promise<boolean> {
  return (await database.$client.query("select from pgboss.job where name = 'send-push'")).rowCount === 0;
}

it('sends exactly three notifications for a delay, a gate change and a landing, from two instances', async () => {
  pushServer.respond = acceptMessages;
  publishFlight({});
  const instances = await Promise.all([startInstance(), startInstance()]);
  await subscribeAndWaitForObservation(instances[0], 1);

  publishFlight(DELAY);
  await waitUntil(() => getReceivedMessages().length >= 1);
  publishFlight({ ...DELAY, gate: '7' });
  await waitUntil(() => getReceivedMessages().length >= 2);
  publishFlight({ ...DELAY, gate: '7' }, 'Arrived');
  await waitUntil(() => getReceivedMessages().length >= 3);
  await waitUntil(isSendQueueEmpty);

  expect(getReceivedMessages().map(({ title }) => title)).toEqual([
    'AA 778 is delayed',
    'AA 778 has a new gate',
    'AA 778 has landed',
  ]);
});

it('delivers to every phone after the sending process is killed', async () => {
  pushServer.respond = () => undefined;
  publishFlight({});
  const killedInstance = await startInstance();
  await subscribeAndWaitForObservation(killedInstance, 120);
  publishFlight(DELAY);
  await waitUntil(() => pushServer.requests.length === 1);

  await killedInstance.kill();
  pushServer.requests = [];
  pushServer.respond = acceptMessages;
  // Stands in for the 30 s after which the job of the killed process expires.
  await database.$client.query(
    "update pgboss.job set started_on = started_on - interval '30 s' where state = 'active'",
  );
  await startInstance();
  await waitUntil(isSendQueueEmpty);

  expect(new Set(getReceivedMessages().map(({ to }) => to)).size).toBe(120);
});
