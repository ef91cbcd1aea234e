import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import initSqlJs from 'sql.js';

import { createSqlJsClient, exportDatabase } from './sql-js-client';

const notes = sqliteTable('notes', { id: integer().primaryKey(), title: text().notNull() });

async function openMigratedDatabase() {
  const sqlJsDatabase = new (await initSqlJs()).Database();
  const onCommit = jest.fn(() => exportDatabase(sqlJsDatabase));
  const client = createSqlJsClient(sqlJsDatabase, onCommit);
  const database = drizzle(client);
  await migrate(database, {
    journal: { entries: [{ idx: 0, when: 1, tag: 'notes', breakpoints: true }] },
    migrations: { m0000: 'CREATE TABLE notes (id integer PRIMARY KEY, title text NOT NULL)' },
  });
  onCommit.mockClear();
  return { client, database, onCommit };
}

it('reads a row that Drizzle inserted', async () => {
  const { database } = await openMigratedDatabase();

  database.insert(notes).values({ title: 'Curaçao' }).run();

  expect(database.select().from(notes).all()).toEqual([{ id: 1, title: 'Curaçao' }]);
});

it('calls onCommit once for a transaction with two writes', async () => {
  const { database, onCommit } = await openMigratedDatabase();

  database.transaction((transaction) => {
    transaction.insert(notes).values({ title: 'First' }).run();
    transaction.insert(notes).values({ title: 'Second' }).run();
  });

  expect(onCommit).toHaveBeenCalledTimes(1);
});

it('keeps foreign_keys enabled after an export', async () => {
  const { client, database } = await openMigratedDatabase();
  client.execSync('PRAGMA foreign_keys = ON');

  database.insert(notes).values({ title: 'Exported' }).run();

  expect(database.get('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});
