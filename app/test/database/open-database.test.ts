import { readFileSync } from 'node:fs';
import path from 'node:path';

import { rateTableSchema } from '@airport/domain/currency';

import bundledMigrations from '../../src/database/migrations/migrations';
import { openDatabase } from '../../src/database/open-database';
import { getCachedResponse } from '../../src/database/response-cache-repository';
import { findTrip } from '../../src/database/trip-repository';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';

const VERSION_1_DUMP = readFileSync(path.join(__dirname, 'schema-version-1.sql'), 'utf8');

/** The statements that drizzle-kit generates to change a column of `trips`. */
const REBUILD_TRIPS_STATEMENTS = [
  'PRAGMA foreign_keys=OFF',
  `CREATE TABLE __new_trips (id text PRIMARY KEY NOT NULL, name text DEFAULT 'Trip' NOT NULL, start_date text NOT NULL,
    end_date text NOT NULL, created_at text NOT NULL, is_followed integer NOT NULL, airport_travel_minutes integer NOT NULL)`,
  `INSERT INTO __new_trips SELECT id, name, start_date, end_date, created_at, is_followed, airport_travel_minutes FROM trips`,
  'DROP TABLE trips',
  'ALTER TABLE __new_trips RENAME TO trips',
  'PRAGMA foreign_keys=ON',
];

async function createVersion1Device() {
  const device = await createFakeDevice();
  device.sqlDatabase.exec(VERSION_1_DUMP);
  device.sqlDatabase.exec('pragma foreign_keys = on');
  return device;
}

function addMigration(statements: string[]) {
  const { journal, migrations } = bundledMigrations;
  const index = journal.entries.length;
  const entry = { idx: index, when: Number.MAX_SAFE_INTEGER, tag: 'test', breakpoints: true };
  return {
    journal: { entries: [...journal.entries, entry] },
    migrations: {
      ...migrations,
      [`m${String(index).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
    },
  };
}

/** Returns the rows of every table as objects, by table name. */
function readTables({ sqlDatabase }: FakeDevice) {
  const [tableList] = sqlDatabase.exec(
    `select name from sqlite_master where type = 'table' and name not glob '__*'`,
  );
  return Object.fromEntries(
    (tableList?.values ?? []).map(([tableName]) => {
      const [result] = sqlDatabase.exec(`select * from ${tableName} order by 1`);
      const rows = result?.values.map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
      );
      return [tableName, rows ?? []];
    }),
  );
}

it('has a version 1 fixture with rows in all 11 tables', async () => {
  const tables = Object.values<object[]>(readTables(await createVersion1Device()));

  expect(tables.filter((rows) => rows.length > 0)).toHaveLength(11);
});

it('opens version 1 with every value intact', async () => {
  const device = await createVersion1Device();
  const expectedTables = readTables(device);

  await openDatabase(device.services.sqlite);

  expect(readTables(device)).toMatchObject(expectedTables);
});

it('reads a version 1 trip through the repository', async () => {
  const database = await openDatabase((await createVersion1Device()).services.sqlite);

  expect(findTrip(database, 'trip-1')).toMatchObject({
    name: 'Été à St. Thomas 🌴',
    isFollowed: true,
    flights: [{ number: 'AA943', depart: '2027-06-01T10:50', departTimeZone: 'America/New_York' }],
    hotels: [{ hotelName: 'Harbour View Inn' }],
    cars: [{ dropoffPlace: 'Red Hook' }],
  });
});

it('keeps every item and link when a migration rebuilds the trips table', async () => {
  const device = await createVersion1Device();
  const expectedTables = readTables(device);

  await openDatabase(device.services.sqlite, addMigration(REBUILD_TRIPS_STATEMENTS));

  expect(readTables(device)).toMatchObject(expectedTables);
});

it('keeps the cached rates readable after a migration', async () => {
  const device = await createVersion1Device();

  const database = await openDatabase(device.services.sqlite, addMigration(REBUILD_TRIPS_STATEMENTS));

  expect(getCachedResponse(database, 'rates', rateTableSchema)?.rates).toEqual({ USD: 1, EUR: 0.9 });
});

it('cascades deletions again after a migration', async () => {
  const device = await createVersion1Device();
  await openDatabase(device.services.sqlite, addMigration(REBUILD_TRIPS_STATEMENTS));

  device.sqlDatabase.exec('delete from trips');

  expect(readTables(device).flight_segments).toEqual([]);
});

it.each([
  ['fails', ['DELETE FROM settings', 'DROP TABLE missing_table']],
  ['orphans rows', ['DELETE FROM trips']],
])('rolls back a migration that %s', async (_description, statements) => {
  const device = await createVersion1Device();
  const expectedTables = readTables(device);

  await expect(openDatabase(device.services.sqlite, addMigration(statements))).rejects.toThrow();

  expect(readTables(device)).toEqual(expectedTables);
});

it('copies the database before it migrates', async () => {
  const device = await createVersion1Device();
  let copiedCityCount = 0;
  device.services.sqlite.copyDatabase.mockImplementation(() => {
    copiedCityCount = readTables(device).clock_cities.length;
  });

  await openDatabase(device.services.sqlite, addMigration(['DELETE FROM clock_cities']));

  expect(copiedCityCount).toBe(1);
});

it('does not migrate when the copy fails', async () => {
  const device = await createVersion1Device();
  device.services.sqlite.copyDatabase.mockImplementation(() => {
    throw new Error('SQLITE_FULL');
  });

  await expect(
    openDatabase(device.services.sqlite, addMigration(['DELETE FROM clock_cities'])),
  ).rejects.toThrow();

  expect(readTables(device).clock_cities).toHaveLength(1);
});

it('makes no copy of a new or an up-to-date database', async () => {
  const { sqlite } = (await createFakeDevice()).services;

  await openDatabase(sqlite);
  await openDatabase(sqlite);

  expect(sqlite.copyDatabase).not.toHaveBeenCalled();
});
