import type { Flight } from '@airport/domain/flights';
import type { Subscription } from '@airport/domain/subscriptions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@airport/domain/time';

import { createInternalCaller } from '../src/cache/cache-types';
import { providerUsage, subscriptions } from '../src/database/schema';
import { createLogger } from '../src/logger';
import { type JobQueue, startJobQueue } from '../src/notifications/job-queue';
import { createNotificationWorkers } from '../src/notifications/notification-workers';
import { recordObservation } from '../src/notifications/record-observation';
import type { PushMessage } from '../src/providers/provider-types';
import { createServices } from '../src/services/create-services';
import { buildFlight, buildLeg, buildSubscription } from './support/builders';
import { createDatabaseUrl, setUpDatabase } from './support/test-database';
import { createTestContext } from './support/test-server';

const DELAY = { estimated: '2027-01-10T18:12:00.000Z' };
const databaseUrl = createDatabaseUrl();
let jobQueue: JobQueue;

afterAll(() => jobQueue.stop());
const database = setUpDatabase(databaseUrl);
beforeAll(async () => {
  jobQueue = await startJobQueue(databaseUrl, createLogger('silent'));
}, 60_000);
beforeEach(() => database.$client.query('delete from pgboss.job'));

/** Runs the workers step by step, on a test clock. */
function setUpNotifications() {
  const testContext = createTestContext(database);
  const { dependencies, clock, fetchBoard, push } = testContext;
  const services = createServices(dependencies);
  const context = { ...dependencies, jobQueue, services };
  push.sendMessages.mockImplementation(async (messages) =>
    messages.map((_message, index) => ({ status: 'accepted', id: `ticket-${index}` })),
  );

  async function runWorkers(elapsedMs = 0): Promise<void> {
    clock.advanceTime(elapsedMs);
    for (const worker of createNotificationWorkers(context)) {
      while (await worker.runOnce());
    }
  }

  return {
    ...testContext,
    context,
    runWorkers,
    async subscribe(overrides?: Partial<Subscription>): Promise<void> {
      await services.subscriptions.putSubscription(
        buildSubscription(overrides),
        createInternalCaller('general'),
      );
      await runWorkers();
    },
    changeFlight(overrides: Partial<Flight>): Promise<void> {
      fetchBoard.mockResolvedValue([buildFlight(overrides)]);
      return runWorkers(MINUTE_MS);
    },
    async runDeferredJobs(): Promise<void> {
      await database.$client.query("update pgboss.job set start_after = now() - interval '1 s'");
      await runWorkers();
    },
    getMessages: (): PushMessage[] => push.sendMessages.mock.calls.flatMap(([messages]) => messages),
  };
}

it('sends a message that opens the flight', async () => {
  const { subscribe, changeFlight, getMessages } = setUpNotifications();
  await subscribe();

  await changeFlight(DELAY);

  expect(getMessages()).toEqual([
    {
      to: 'ExponentPushToken[phone-1]',
      title: 'AA 943 is delayed',
      body: 'AA 943 from Miami now lands at 2:12 PM, 42 min late',
      data: { flightId: 'AA943-MIA-STT-2027-01-10' },
      channelId: 'flights',
      ttl: 7200,
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it("uses the subscription's codeshare number and clock format", async () => {
  const { subscribe, changeFlight, getMessages, fetchBoard } = setUpNotifications();
  fetchBoard.mockResolvedValue([buildFlight({ codeshares: ['BA5001'] })]);
  await subscribe({ flightNumber: 'BA5001', use24h: true });

  await changeFlight({ ...DELAY, codeshares: ['BA5001'] });

  expect(getMessages()).toMatchObject([
    {
      body: 'BA 5001 from Miami now lands at 14:12, 42 min late',
      data: { flightId: 'BA5001-MIA-STT-2027-01-10' },
    },
  ]);
});

it('reads a flight that is missing from the board through lookup', async () => {
  const { subscribe, runWorkers, getMessages, fetchBoard, fetchLegs } = setUpNotifications();
  await subscribe();
  fetchBoard.mockResolvedValue([]);
  fetchLegs.mockResolvedValue([buildLeg({ status: 'landed' })]);

  await runWorkers(MINUTE_MS);

  expect(getMessages()).toMatchObject([{ title: 'AA 943 has landed' }]);
});

it('sends nothing during a provider outage', async () => {
  const { subscribe, runWorkers, getMessages, fetchBoard } = setUpNotifications();
  await subscribe();
  fetchBoard.mockRejectedValue(new Error('Outage'));

  await runWorkers(HOUR_MS);

  expect(getMessages()).toEqual([]);
});

describe('observations', () => {
  async function recordLandings(fetchedAts: string[], elapsedMs: number): Promise<PushMessage[]> {
    const { subscribe, runWorkers, getMessages, context, clock } = setUpNotifications();
    await subscribe();
    clock.advanceTime(elapsedMs);
    const leg = buildLeg({ status: 'landed' });
    await Promise.all(
      fetchedAts.map((fetchedAt) =>
        recordObservation(context, leg.id, { leg, fetchedAt, isOnBoard: true, expiresAtMs: Infinity }),
      ),
    );
    await runWorkers();
    return getMessages();
  }

  it('announces a change once when it is recorded concurrently', async () => {
    expect(await recordLandings(Array<string>(5).fill('2027-01-10T17:01:00Z'), MINUTE_MS)).toHaveLength(1);
  });

  it('ignores data that is 10 minutes old', async () => {
    expect(await recordLandings(['2027-01-10T17:01:00Z'], 11 * MINUTE_MS)).toEqual([]);
  });

  it('ignores data that is older than the last observation', async () => {
    expect(await recordLandings(['2027-01-10T16:59:00Z'], 0)).toEqual([]);
  });

  it('keeps a change unannounced when its job cannot be stored', async () => {
    const { subscribe, changeFlight, getMessages, context } = setUpNotifications();
    await subscribe();
    const leg = buildLeg({ status: 'landed' });
    jest.spyOn(jobQueue, 'insert').mockRejectedValueOnce(new Error('Insert failed'));
    await expect(
      recordObservation(context, leg.id, {
        leg,
        fetchedAt: '2027-01-10T17:00:00Z',
        isOnBoard: true,
        expiresAtMs: 0,
      }),
    ).rejects.toThrow('Insert failed');

    await changeFlight({ status: 'landed' });

    expect(getMessages()).toMatchObject([{ title: 'AA 943 has landed' }]);
  });
});

describe('quota', () => {
  it('fetches nothing after the last subscription is deleted', async () => {
    const { subscribe, runWorkers, context, fetchBoard } = setUpNotifications();
    await subscribe();
    await context.services.subscriptions.deleteSubscription(
      'ExponentPushToken[phone-1]',
      buildSubscription(),
    );

    await runWorkers(HOUR_MS);

    expect(fetchBoard).toHaveBeenCalledTimes(1);
  });

  it('fetches nothing after the landing', async () => {
    const { subscribe, changeFlight, runWorkers, fetchBoard } = setUpNotifications();
    await subscribe();
    await changeFlight({ status: 'landed' });

    await runWorkers(HOUR_MS);

    expect(fetchBoard).toHaveBeenCalledTimes(2);
  });

  it('spends 2 general requests in 100 days on a flight that is 6 months ahead', async () => {
    const { subscribe, runWorkers, fetchLegs } = setUpNotifications();
    await subscribe({ departureDate: '2027-07-10' });

    for (let index = 0; index < 10; index += 1) await runWorkers(10 * DAY_MS);

    expect(fetchLegs).toHaveBeenCalledTimes(2);
    expect(await database.selectDistinct({ share: providerUsage.share }).from(providerUsage)).toEqual([
      { share: 'general' },
    ]);
  });
});

describe('delivery', () => {
  it('retries a failed request', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = setUpNotifications();
    await subscribe();
    push.sendMessages.mockRejectedValueOnce(new Error('HTTP 503'));
    await expect(changeFlight(DELAY)).rejects.toThrow('HTTP 503');

    await runDeferredJobs();

    expect(getMessages()).toHaveLength(2);
  });

  it('does not retry a message that a later one has replaced', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = setUpNotifications();
    await subscribe();
    push.sendMessages.mockResolvedValueOnce([{ status: 'retryable' }]);
    await changeFlight(DELAY);
    await changeFlight({ status: 'landed' });

    await runDeferredJobs();

    expect(getMessages().map(({ title }) => title)).toEqual(['AA 943 is delayed', 'AA 943 has landed']);
  });

  it('resends only the message whose ticket failed temporarily', async () => {
    const { subscribe, changeFlight, runDeferredJobs, getMessages, push } = setUpNotifications();
    await subscribe();
    await subscribe({ pushToken: 'ExponentPushToken[phone-2]' });
    push.sendMessages.mockResolvedValueOnce([
      { status: 'accepted', id: 'ticket-0' },
      { status: 'retryable' },
    ]);
    await changeFlight(DELAY);

    await runDeferredJobs();

    expect(getMessages().slice(2)).toEqual([getMessages()[1]]);
  });
});

describe('push tokens', () => {
  it('deletes every subscription of a token whose ticket is unregistered', async () => {
    const { subscribe, changeFlight, push } = setUpNotifications();
    await subscribe();
    await subscribe({ departureDate: '2027-07-10' });
    push.sendMessages.mockResolvedValue([{ status: 'unregistered' }]);

    await changeFlight(DELAY);

    expect(await database.$count(subscriptions)).toBe(0);
  });

  it('deletes a token whose receipt is unregistered', async () => {
    const { subscribe, changeFlight, runDeferredJobs, push } = setUpNotifications();
    await subscribe();
    await changeFlight(DELAY);
    push.fetchUnregisteredTicketIds.mockResolvedValue(['ticket-0']);

    await runDeferredJobs();

    expect(await database.$count(subscriptions)).toBe(0);
  });

  it.each([
    [24 * HOUR_MS, 1],
    [24.5 * HOUR_MS, 0],
  ])(
    '%d ms after 17:00, has %d subscriptions to a flight that landed at 17:30',
    async (elapsedMs, expectedCount) => {
      const { subscribe, changeFlight, runWorkers } = setUpNotifications();
      await subscribe();
      await changeFlight({ status: 'landed' });

      await runWorkers(elapsedMs - MINUTE_MS);

      expect(await database.$count(subscriptions)).toBe(expectedCount);
    },
  );

  it('stores no token in a job', async () => {
    const { subscribe, changeFlight, push } = setUpNotifications();
    await subscribe();
    push.sendMessages.mockRejectedValue(new Error('Refused ExponentPushToken[phone-1]'));
    await changeFlight(DELAY).catch(() => undefined);

    const { rows } = await database.$client.query('select * from pgboss.job');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('phone-1');
  });
});
