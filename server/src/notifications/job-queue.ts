import PgBoss from 'pg-boss';

import { runWithMigrationLock } from '../database/migrate-database';
import type { Logger } from '../logger';

/** Longer than the provider requests of a job. A job whose process died is retried after this long. */
const JOB_EXPIRY_SECONDS = 30;
const MAINTENANCE_INTERVAL_SECONDS = 10;
const FAILED_JOB_RETENTION_SECONDS = 3600;

/** pg-boss passes these to its pool. Without them, a connection that stops answering blocks its worker indefinitely. */
const POOL_TIMEOUTS = { connectionTimeoutMillis: 10_000, query_timeout: 20_000 };

export const QUEUE_NAMES = {
  checkBoardFlights: 'check-board-flights',
  checkOtherFlights: 'check-other-flights',
  sendPush: 'send-push',
  readReceipts: 'read-receipts',
} as const;

/** The delays double from 2 s, so the retries cover over two hours. */
const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 2, retryBackoff: true };

// A check is not retried, because its flights become due again. `short` keeps one queued job per key.
const QUEUES: PgBoss.Queue[] = [
  { name: QUEUE_NAMES.checkBoardFlights, retryLimit: 0 },
  { name: QUEUE_NAMES.checkOtherFlights, retryLimit: 0, policy: 'short' },
  { name: QUEUE_NAMES.sendPush, ...RETRY_OPTIONS },
  { name: QUEUE_NAMES.readReceipts, ...RETRY_OPTIONS },
];

export type JobQueue = PgBoss;

/** Creates the `pgboss` schema and the queues if they are absent. The caller stops the result. */
export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    ...POOL_TIMEOUTS,
    max: 3,
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    archiveFailedAfterSeconds: FAILED_JOB_RETENTION_SECONDS,
    deleteAfterSeconds: FAILED_JOB_RETENTION_SECONDS,
  });
  jobQueue.on('error', (error) => logger.warn({ err: error }, 'Job queue failed'));
  // Concurrent `createQueue` calls can deadlock.
  await runWithMigrationLock(databaseUrl, async () => {
    await jobQueue.start();
    for (const queue of QUEUES)
      await jobQueue.createQueue(queue.name, { ...queue, expireInSeconds: JOB_EXPIRY_SECONDS });
  });
  return jobQueue;
}

/**
 * Runs up to `batchSize` jobs and deletes them, or fails them if `handleJobs` rejects. Returns whether there were any.
 * It replaces `PgBoss.work`, which does not await a job's completion, so a database outage would end the process.
 */
export async function processJobs<Data>(
  jobQueue: JobQueue,
  queueName: string,
  batchSize: number,
  handleJobs: (jobData: Data[]) => Promise<unknown>,
): Promise<boolean> {
  const jobs = await jobQueue.fetch<Data>(queueName, { batchSize });
  if (jobs.length === 0) return false;
  const jobIds = jobs.map(({ id }) => id);
  try {
    await handleJobs(jobs.map(({ data }) => data));
  } catch (error) {
    // The error is not stored with the job, because a query error repeats its parameters.
    await jobQueue.fail(queueName, jobIds);
    throw error;
  }
  await jobQueue.deleteJob(queueName, jobIds);
  return true;
}
