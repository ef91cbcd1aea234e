import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import type { Logger } from '../logger';

// Short, because requests fall back to the in-memory cache when PostgreSQL does not answer.
const CONNECTION_TIMEOUT_MS = 2000;
const QUERY_TIMEOUT_MS = 2000;

export type Database = NodePgDatabase & { $client: Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, an error on an idle connection terminates the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle PostgreSQL connection failed'));
  // So does an error on a connection that a transaction holds. Its query rejects, and the caller logs that.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool);
}

export function disconnectDatabase(database: Database): Promise<void> {
  return database.$client.end();
}
