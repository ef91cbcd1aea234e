import { backupDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteService } from '../platform-services';

const DATABASE_NAME = 'airport.db';
const DATABASE_COPY_NAME = 'airport-copy.db';

export function createSqliteService(): SqliteService {
  let database: SQLiteDatabase | undefined;

  function openDatabase(): SQLiteDatabase {
    database ??= openDatabaseSync(DATABASE_NAME);
    return database;
  }

  /** SQLite's backup API includes the pages in the write-ahead log, which a file copy would miss. */
  function copyDatabase(): void {
    const databaseCopy = openDatabaseSync(DATABASE_COPY_NAME);
    try {
      backupDatabaseSync({ sourceDatabase: openDatabase(), destDatabase: databaseCopy });
    } finally {
      databaseCopy.closeSync();
    }
  }

  return { openDatabase, copyDatabase };
}
