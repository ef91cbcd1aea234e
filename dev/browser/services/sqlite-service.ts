import type { SqliteService } from '@airport/app/src/platform/platform-services';
import { createSqlJsClient, exportDatabase } from '@airport/app/test/fakes/sql-js-client';
import initSqlJs from 'sql.js';

// localStorage is synchronous, so a reload directly after a write loses nothing.
const DATABASE_KEY = 'database';
const DATABASE_COPY_KEY = 'database-copy';

function readBytes(key: string): Uint8Array | undefined {
  const base64Text = localStorage.getItem(key);
  return base64Text ? Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0)) : undefined;
}

function writeBytes(key: string, bytes: Uint8Array): void {
  localStorage.setItem(key, btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
}

export async function createSqliteService(): Promise<SqliteService> {
  const { Database } = await initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` });
  const database = new Database(readBytes(DATABASE_KEY));
  const client = createSqlJsClient(database, () => writeBytes(DATABASE_KEY, exportDatabase(database)));

  return {
    openDatabase: () => client,
    copyDatabase: () => writeBytes(DATABASE_COPY_KEY, exportDatabase(database)),
  };
}
