import { SECOND_MS } from '@airport/domain/time';

import { systemClock } from './clock';
import { closeOnSignal } from './close-on-signal';
import { parseConfig } from './config';
import { createServer } from './create-server';
import { connectDatabase, disconnectDatabase } from './database/connect-database';
import { migrateDatabase } from './database/migrate-database';
import { readEnvironment } from './env-file';
import { createLogger } from './logger';
import { startJobQueue } from './notifications/job-queue';
import { createProviders } from './providers/create-providers';

async function startServer(): Promise<void> {
  const config = parseConfig(readEnvironment());
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);
  const database = connectDatabase(config.DATABASE_URL, logger);
  const jobQueue = await startJobQueue(config.DATABASE_URL, logger);

  const server = await createServer({
    database,
    jobQueue,
    providers: createProviders(config, systemClock, logger),
    settings: {
      trustProxy: config.TRUST_PROXY,
      publicUrl: config.PUBLIC_URL,
      offBoardFlightsPerDay: config.OFF_BOARD_FLIGHTS_PER_DAY,
      rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
      cacheMissLimitPerMinute: config.CACHE_MISS_LIMIT_PER_MINUTE,
      cacheMissLimitPerDay: config.CACHE_MISS_LIMIT_PER_DAY,
      boardTtlMs: config.BOARD_TTL_SECONDS * SECOND_MS,
    },
    clock: systemClock,
    logger,
  });
  await server.listen({ host: config.HOST, port: config.PORT });

  closeOnSignal(logger, async () => {
    await server.close();
    await jobQueue.stop();
    await disconnectDatabase(database);
  });
}

startServer().catch((error: unknown) => {
  // A refused connection to a host with several addresses is an AggregateError, whose own message is empty.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(`The server did not start. ${causes.join('; ')}`);
  process.exit(1);
});
