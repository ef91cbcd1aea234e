import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { SqliteService } from '../platform/platform-services';
import bundledMigrations from './migrations/migrations';

/** The connection or a transaction on it. Every call is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

type Migrations = Parameters<typeof migrate>[1];

const FOREIGN_KEY_CHECK_STATEMENTS = [
  'create temp table migration_check (foreign_key_violation_count integer check (foreign_key_violation_count = 0))',
  'insert into migration_check select count(*) from pragma_foreign_key_check',
  'drop table migration_check',
];

function countAppliedMigrations(database: Database): number {
  const journalTables = database.all(sql`select name from sqlite_master where name = '__drizzle_migrations'`);
  return journalTables.length === 0
    ? 0
    : database.all(sql`select created_at from __drizzle_migrations`).length;
}

/** The migrator commits on its own, so only a failing statement inside its transaction can roll a migration back. */
function appendForeignKeyCheck({ journal, migrations }: Migrations): Migrations {
  const lastKey = `m${String(journal.entries.length - 1).padStart(4, '0')}`;
  const statements = [migrations[lastKey], ...FOREIGN_KEY_CHECK_STATEMENTS];
  return { journal, migrations: { ...migrations, [lastKey]: statements.join('--> statement-breakpoint') } };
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
    await migrate(database, appendForeignKeyCheck(migrations));
  }

  database.run(sql`pragma foreign_keys = on`);
  return database;
}
