import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { SqliteService } from '../platform/platform-services';
import bundledMigrations from './migrations/migrations';

/** The connection or a transaction on it. Every call is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

type Migrations = Parameters<typeof migrate>[1];

function countAppliedMigrations(database: Database): number {
  const journalTables = database.all(sql`select name from sqlite_master where name = '__drizzle_migrations'`);
  return journalTables.length === 0
    ? 0
    : database.all(sql`select created_at from __drizzle_migrations`).length;
}

/** Opens and migrates the database. A failed migration is rolled back, and nothing is ever reset. */
export async function openDatabase(
  sqlite: SqliteService,
  migrations: Migrations = bundledMigrations,
): Promise<Database> {
  const database = drizzle(sqlite.openDatabase(), { casing: 'snake_case' });
  const appliedMigrationCount = countAppliedMigrations(database);

  if (appliedMigrationCount < migrations.journal.entries.length) {
    if (appliedMigrationCount > 0) sqlite.copyDatabase();
    // With foreign keys on, a migration that rebuilds a table would cascade and delete its child rows.
    database.run(sql`pragma foreign_keys = off`);
    await migrate(database, migrations);
    const violationCount = database.all(sql`pragma foreign_key_check`).length;
    if (violationCount > 0)
      throw new Error(`Migration left foreign key violations (violationCount=${violationCount})`);
  }

  database.run(sql`pragma foreign_keys = on`);
  return database;
}
