import { backupDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { createSqliteService } from './sqlite-service';

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn((databasePath: string) => ({ databasePath, closeSync: jest.fn() })),
  backupDatabaseSync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('opens one connection for repeated calls', () => {
  const sqlite = createSqliteService();

  sqlite.openDatabase();
  sqlite.openDatabase();

  expect(jest.mocked(openDatabaseSync).mock.calls).toEqual([['airport.db']]);
});

it('backs up from the database to the copy', () => {
  createSqliteService().copyDatabase();

  expect(jest.mocked(backupDatabaseSync).mock.lastCall?.[0]).toMatchObject({
    sourceDatabase: { databasePath: 'airport.db' },
    destDatabase: { databasePath: 'airport-copy.db' },
  });
});

it('closes the copy and rethrows when the backup fails', () => {
  jest.mocked(backupDatabaseSync).mockImplementationOnce(() => {
    throw new Error('disk is full');
  });

  expect(() => createSqliteService().copyDatabase()).toThrow('disk is full');
  expect(jest.mocked(backupDatabaseSync).mock.lastCall?.[0].destDatabase.closeSync).toHaveBeenCalled();
});
