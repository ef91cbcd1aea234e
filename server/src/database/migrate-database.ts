import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATION_LOCK_ID = 7_884_001;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Instances that start together take turns through an advisory lock, which closing the connection releases. */
export async function runWithMigrationLock(
  databaseUrl: string,
  changeSchema: (client: Client) => Promise<void>,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await changeSchema(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  const migrationsFolder = path.join(__dirname, 'migrations');
  return runWithMigrationLock(databaseUrl, (client) => migrate(drizzle(client), { migrationsFolder }));
}
