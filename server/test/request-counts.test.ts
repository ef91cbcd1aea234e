import { DAY_MS, HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { createInternalCaller } from '../src/cache/cache-types';
import { createServices } from '../src/services/create-services';
import { buildPosition } from './support/builders';
import { createNotificationHarness, database } from './support/notification-harness';
import { createTestContext, createTestServer, type TestContext } from './support/test-server';

const LOAD_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 15_000;
const CALLSIGNS = Array.from({ length: 20 }, (_value, index) => `DAL${100 + index}`);
const FARE_QUERY = 'originCode=STT&destinationCode=MIA&departureDate=2027-03-15';

function countProviderRequests({ dependencies }: TestContext): number {
  return Object.values(dependencies.providers)
    .flatMap((provider) => Object.values(provider))
    .filter((member) => jest.isMockFunction(member))
    .reduce((total, method) => total + method.mock.calls.length, 0);
}

function mockPositions({ fetchPositions, clock }: TestContext): void {
  fetchPositions.mockImplementation(async (callsigns) =>
    callsigns.map((callsign) => buildPosition({ callsign, time: clock.getNowMs() })),
  );
}

describe.each([1, 1000])('%i simultaneous clients', (clientCount) => {
  it.each([
    ['/flights', 1],
    ['/flights/lookup?flightNumber=DL1&departureDate=2027-02-01', 1],
    ['/positions?callsign=AAL943', 1],
    ['/rates', 1],
    ['/weather', 2],
    ['/hotels?q=bay', 1],
    [`/fares?${FARE_QUERY}`, 1],
    [`/fares/nearby-dates?${FARE_QUERY}`, 1],
  ])(
    'of %s cost %i provider requests',
    async (url, expectedCount) => {
      const context = await createTestServer(database);

      await Promise.all(Array.from({ length: clientCount }, () => context.server.inject(url)));

      expect(countProviderRequests(context)).toBe(expectedCount);
    },
    LOAD_TIMEOUT_MS,
  );
});

it('makes no provider request in a day without clients', async () => {
  const harness = createNotificationHarness();

  for (let hour = 0; hour < 24; hour += 1) await harness.runWorkers(HOUR_MS);

  expect(countProviderRequests(harness)).toBe(0);
});

it('makes one request per 15 s for 20 tracked aircraft', async () => {
  const { server, clock, fetchPositions } = await createTestServer(database);
  const pollPositions = () =>
    Promise.all(CALLSIGNS.map((callsign) => server.inject(`/positions?callsign=${callsign}`)));
  await pollPositions();
  fetchPositions.mockClear();

  for (let elapsedMs = 0; elapsedMs < MINUTE_MS; elapsedMs += 5000) {
    clock.advanceTime(5000);
    await pollPositions();
  }

  expect(fetchPositions).toHaveBeenCalledTimes(4);
});

it(
  'still updates positions at the end of a day with 5,000 users, on a quota of 500',
  async () => {
    const context = createTestContext(database, { dailyQuota: 500, positionBatchIntervalMs: 0 });
    const { positions } = createServices(context.dependencies);
    const caller = createInternalCaller('general');
    const userIntervalMs = DAY_MS / 5000;
    const sessionDurationMs = 5 * MINUTE_MS;
    mockPositions(context);
    context.clock.advanceTime(7 * HOUR_MS - POLL_INTERVAL_MS);

    for (let elapsedMs = 0; elapsedMs < DAY_MS; elapsedMs += POLL_INTERVAL_MS) {
      context.clock.advanceTime(POLL_INTERVAL_MS);
      const firstUserIndex = Math.max(0, Math.ceil((elapsedMs - sessionDurationMs) / userIntervalMs));
      for (let userIndex = firstUserIndex; userIndex * userIntervalMs <= elapsedMs; userIndex += 1) {
        await positions.getPosition(`DAL${100 + (userIndex % 20)}`, caller);
      }
    }

    const { value: position } = await positions.getPosition('DAL119', caller);
    expect(position?.time).toBeGreaterThan(Date.parse('2027-01-11T23:50:00Z'));
  },
  LOAD_TIMEOUT_MS,
);

describe('one address that sends thousands of distinct requests', () => {
  const OTHER_ADDRESS = '127.0.0.2';

  /** Sends 1,000 distinct callsigns, flight numbers and hotel queries from the default address. */
  async function createFloodedServer(): ReturnType<typeof createTestServer> {
    const context = await createTestServer(database);
    mockPositions(context);
    for (let index = 1; index <= 1000; index += 1) {
      await context.server.inject(`/positions?callsign=N${index}`);
      await context.server.inject(`/flights/lookup?flightNumber=DL${index}&departureDate=2027-02-01`);
      await context.server.inject(`/hotels?q=bay${index}`);
    }
    return context;
  }

  it(
    'leaves the board, the tracker and searches to other addresses',
    async () => {
      const { server } = await createFloodedServer();
      const urls = ['/flights', '/positions?callsign=JBU1', '/hotels?q=inn'];

      const responses = await Promise.all(
        urls.map((url) => server.inject({ url, remoteAddress: OTHER_ADDRESS })),
      );

      expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    },
    LOAD_TIMEOUT_MS,
  );

  it(
    "cannot evict another address's callsign, even below the miss limit",
    async () => {
      const { server, clock, fetchPositions } = await createTestServer(database, {
        cacheMissLimitPerMinute: 1000,
        positionBatchIntervalMs: 0,
      });
      await server.inject({ url: '/positions?callsign=JBU1', remoteAddress: OTHER_ADDRESS });
      for (let index = 1; index <= 250; index += 1) await server.inject(`/positions?callsign=N${index}`);
      clock.advanceTime(POLL_INTERVAL_MS);

      await server.inject('/positions?callsign=N1');

      expect(fetchPositions).toHaveBeenLastCalledWith(expect.arrayContaining(['JBU1']));
    },
    LOAD_TIMEOUT_MS,
  );
});
