import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@airport/domain/time';

import type { Logger } from '../logger';
import { checkFlights, type CheckJob, enqueueDueChecks } from './check-jobs';
import { processJobs, QUEUE_NAMES } from './job-queue';
import type { NotificationContext } from './notification-context';
import { type PushJob, readReceipts, type ReceiptJob, sendPushBatch } from './push-jobs';

/** A change waits for three workers in turn, so its first batch leaves within three intervals. */
const POLL_INTERVAL_MS = 500;
const RECEIPT_POLL_INTERVAL_MS = 30 * SECOND_MS;
const ERROR_DELAY_MS = 2 * SECOND_MS;
const MAX_CONCURRENT_LOOKUPS = 4;
/** Each job has up to 100 tickets, and one Expo request takes 1,000. */
const MAX_RECEIPT_JOB_COUNT = 10;

export interface Worker {
  name: string;
  pollIntervalMs: number;
  /** Resolves to true when more work can be waiting. */
  runOnce(): Promise<boolean>;
}

/** Returns the workers in the order in which a change passes through them. Every instance runs them all. */
export function createNotificationWorkers(context: NotificationContext): Worker[] {
  function createQueueWorker<Data>(
    name: string,
    batchSize: number,
    handleJobs: (jobs: Data[]) => Promise<unknown>,
    pollIntervalMs = POLL_INTERVAL_MS,
  ): Worker {
    return {
      name,
      pollIntervalMs,
      runOnce: () => processJobs(context.jobQueue, name, batchSize, handleJobs),
    };
  }

  return [
    {
      name: 'enqueue-checks',
      pollIntervalMs: POLL_INTERVAL_MS,
      runOnce: () => enqueueDueChecks(context).then(() => false),
    },
    createQueueWorker<CheckJob>(QUEUE_NAMES.checkBoardFlights, 1, (jobs) => checkFlights(context, jobs)),
    createQueueWorker<CheckJob>(QUEUE_NAMES.checkOtherFlights, MAX_CONCURRENT_LOOKUPS, (jobs) =>
      checkFlights(context, jobs),
    ),
    // One job at a time, because a failure repeats every job of its batch.
    createQueueWorker<PushJob>(QUEUE_NAMES.sendPush, 1, (jobs) =>
      Promise.all(jobs.map((job) => sendPushBatch(context, job))),
    ),
    createQueueWorker<ReceiptJob>(
      QUEUE_NAMES.readReceipts,
      MAX_RECEIPT_JOB_COUNT,
      (jobs) => readReceipts(context, jobs),
      RECEIPT_POLL_INTERVAL_MS,
    ),
  ];
}

async function runUntilAborted(worker: Worker, signal: AbortSignal, logger: Logger): Promise<void> {
  while (!signal.aborted) {
    const delayMs = await worker.runOnce().then(
      (hasMoreWork) => (hasMoreWork ? 0 : worker.pollIntervalMs),
      (error: unknown) => {
        logger.warn({ err: error, worker: worker.name }, 'Notification worker failed');
        return ERROR_DELAY_MS;
      },
    );
    // `sleep` rejects only when it is aborted.
    await sleep(delayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the workers and waits for their jobs in progress. */
export function startNotificationWorkers(context: NotificationContext): () => Promise<void> {
  const controller = new AbortController();
  const loops = createNotificationWorkers(context).map((worker) =>
    runUntilAborted(worker, controller.signal, context.logger),
  );
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
