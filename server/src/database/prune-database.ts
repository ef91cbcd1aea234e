import { convertToLocalDate, DAY_MS } from '@airport/domain/time';
import { lt } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import type { Database } from './connect-database';
import { cacheEntries, providerUsage } from './schema';

/** With daily pruning, this keeps within the 7 days for which AeroDataBox allows its data to be stored. */
const CACHE_RETENTION_MS = 6 * DAY_MS;
const USAGE_RETENTION_MS = 62 * DAY_MS;

async function pruneDatabase(database: Database, nowMs: number): Promise<void> {
  const oldestUsageDate = convertToLocalDate(nowMs - USAGE_RETENTION_MS, 'UTC');
  await database.delete(cacheEntries).where(lt(cacheEntries.fetchedAt, new Date(nowMs - CACHE_RETENTION_MS)));
  await database.delete(providerUsage).where(lt(providerUsage.utcDate, oldestUsageDate));
}

/** Prunes now and then daily. Returns a function that stops the schedule. */
export async function startDailyPruning({
  database,
  clock,
  logger,
}: ServerDependencies): Promise<() => void> {
  function runPruning(): Promise<void> {
    return pruneDatabase(database, clock.getNowMs()).catch((error: unknown) =>
      logger.warn({ err: error }, 'Pruning failed'),
    );
  }

  await runPruning();
  const timer = setInterval(() => void runPruning(), DAY_MS).unref();
  return () => clearInterval(timer);
}
