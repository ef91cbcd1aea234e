import type { Flight } from '@airport/domain/flights';
import type { Subscription } from '@airport/domain/subscriptions';
import { MINUTE_MS } from '@airport/domain/time';

import { createInternalCaller } from '../../src/cache/cache-types';
import { createLogger } from '../../src/logger';
import { type JobQueue, startJobQueue } from '../../src/notifications/job-queue';
import type { NotificationContext } from '../../src/notifications/notification-context';
import { createNotificationWorkers } from '../../src/notifications/notification-workers';
import type { PushMessage } from '../../src/providers/provider-types';
import { createServices } from '../../src/services/create-services';
import { buildFlight, buildSubscription } from './builders';
import { createDatabaseUrl, setUpDatabase } from './test-database';
import { createTestContext, type TestContext } from './test-server';

interface NotificationHarness extends TestContext {
  context: NotificationContext;
  /** Advances the clock, and runs every worker until it is idle. */
  runWorkers(elapsedMs?: number): Promise<void>;
  /** Subscribes, and records the first observation. */
  subscribe(overrides?: Partial<Subscription>): Promise<void>;
  /** Changes the board's flight, and runs the workers after the board's TTL. */
  changeFlight(overrides: Partial<Flight>): Promise<void>;
  runDeferredJobs(): Promise<void>;
  getMessages(): PushMessage[];
}

const databaseUrl = createDatabaseUrl();
let jobQueue: JobQueue;

afterAll(() => jobQueue.stop());
export const database = setUpDatabase(databaseUrl);
beforeAll(async () => {
  jobQueue = await startJobQueue(databaseUrl, createLogger('silent'));
}, 60_000);
beforeEach(() => database.$client.query('delete from pgboss.job'));

/** Runs the workers step by step, on a test clock and mock providers. */
export function createNotificationHarness(): NotificationHarness {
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
