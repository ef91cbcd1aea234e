import { randomUUID } from 'node:crypto';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../../dev/server/local-database';
import { connectDatabase, type Database, disconnectDatabase } from '../../src/database/connect-database';
import { migrateDatabase } from '../../src/database/migrate-database';
import { createLogger } from '../../src/logger';

const DATABASE_SETUP_TIMEOUT_MS = 60_000;

export function createDatabaseUrl(): string {
  return getLocalDatabaseUrl(`airport_test_${randomUUID().replaceAll('-', '')}`);
}

/** Creates an empty database for the calling test file, and drops it afterwards. Returns its URL. */
export function setUpEmptyDatabase(databaseUrl = createDatabaseUrl()): string {
  beforeAll(() => createDatabaseIfAbsent(databaseUrl), DATABASE_SETUP_TIMEOUT_MS);
  afterAll(() => dropDatabase(databaseUrl), DATABASE_SETUP_TIMEOUT_MS);
  return databaseUrl;
}

/** Provides a migrated database whose tables are empty at the start of each test. */
export function setUpDatabase(databaseUrl = createDatabaseUrl()): Database {
  const database = connectDatabase(databaseUrl, createLogger('silent'));
  // Jest runs afterAll hooks in the order of their definition, so the pool closes before the database is dropped.
  afterAll(() => disconnectDatabase(database));
  setUpEmptyDatabase(databaseUrl);
  beforeAll(() => migrateDatabase(databaseUrl), DATABASE_SETUP_TIMEOUT_MS);
  beforeEach(async () => {
    const { rows } = await database.$client.query<{ name: string }>(
      "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
    );
    await database.$client.query(rows.map(({ name }) => `delete from ${name}`).join(';'));
  });
  return database;
}

/** Returns a database on which every query fails. */
export async function createUnavailableDatabase(): Promise<Database> {
  const database = connectDatabase(getLocalDatabaseUrl(), createLogger('silent'));
  await disconnectDatabase(database);
  return database;
}
