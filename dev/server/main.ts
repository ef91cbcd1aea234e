import { instantSchema, SECOND_MS } from '@airport/domain/time';
import { type Clock, systemClock } from '@airport/server/clock';
import { closeOnSignal } from '@airport/server/close-on-signal';
import { createServer } from '@airport/server/create-server';
import {
  connectDatabase,
  type Database,
  disconnectDatabase,
} from '@airport/server/database/connect-database';
import { migrateDatabase } from '@airport/server/database/migrate-database';
import { cacheEntries, watchedFlights } from '@airport/server/database/schema';
import type { ServerSettings } from '@airport/server/dependencies';
import { createLogger } from '@airport/server/logger';
import { startJobQueue } from '@airport/server/notifications/job-queue';
import cors from '@fastify/cors';

import { createFakeProviders, UNLIMITED_COUNT } from './fake-providers';
import { createDatabaseIfAbsent, getLocalDatabaseUrl } from './local-database';

const DEV_SETTINGS: ServerSettings = {
  trustProxy: false,
  offBoardFlightsPerDay: UNLIMITED_COUNT,
  rateLimitPerMinute: UNLIMITED_COUNT,
  cacheMissLimitPerMinute: UNLIMITED_COUNT,
  cacheMissLimitPerDay: UNLIMITED_COUNT,
  boardTtlMs: 15 * SECOND_MS,
  positionBatchIntervalMs: 100,
};

function createClock(frozenInstant: string | undefined): Clock {
  if (!frozenInstant) return systemClock;
  if (!instantSchema.safeParse(frozenInstant).success) {
    throw new Error(`SAMPLE_CLOCK must be an instant such as 2027-01-10T17:12:00Z (value=${frozenInstant}).`);
  }
  return { getNowMs: () => Date.parse(frozenInstant) };
}

async function clearSampleData(database: Database): Promise<void> {
  await database.delete(cacheEntries);
  await database
    .update(watchedFlights)
    .set({ announcedState: null, observedAt: null, nextCheckAt: new Date(0) });
}

async function startDevServer(): Promise<void> {
  const { HOST, PORT, SAMPLE_CLOCK, DEV_DATABASE_NAME } = process.env;
  const clock = createClock(SAMPLE_CLOCK);
  const logger = createLogger('warn');

  const databaseUrl = getLocalDatabaseUrl(DEV_DATABASE_NAME);
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, logger);
  // An earlier run placed the sample schedule at other times.
  await clearSampleData(database);
  const jobQueue = await startJobQueue(databaseUrl, logger);

  const providers = createFakeProviders(clock);
  const server = await createServer({ database, jobQueue, providers, settings: DEV_SETTINGS, clock, logger });
  await server.register(cors, { methods: ['GET', 'PUT', 'DELETE'], exposedHeaders: ['Retry-After'] });

  const address = await server.listen({ host: HOST || '127.0.0.1', port: Number(PORT || 3000) });
  console.log(`API server: ${address} (flights, fares, hotels, rates and weather are sample data)`);

  closeOnSignal(logger, async () => {
    await server.close();
    await jobQueue.stop();
    // `npm start` on the same database would otherwise serve sample data as its last good values.
    await clearSampleData(database);
    await disconnectDatabase(database);
  });
}

startDevServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
