import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { storedSettingsSchema, type UserData } from './backup-schema';
import type { Database } from './open-database';
import {
  carRentals,
  clockCities,
  flightSegments,
  followedFlights,
  hotelStays,
  packingItems,
  packingLists,
  settings,
  trips,
} from './schema';
import { getSettingValues, saveSettingValues } from './settings-repository';

/** SQLite limits the number of bound values in a statement. */
const INSERT_BATCH_ROW_COUNT = 200;

export function getUserData(database: Database): UserData {
  return {
    settings: storedSettingsSchema.parse(getSettingValues(database)),
    trips: database.select().from(trips).all(),
    flightSegments: database.select().from(flightSegments).all(),
    hotelStays: database.select().from(hotelStays).all(),
    carRentals: database.select().from(carRentals).all(),
    packingLists: database.select().from(packingLists).all(),
    packingItems: database.select().from(packingItems).all(),
    clockCities: database.select().from(clockCities).all(),
    followedFlights: database.select().from(followedFlights).all(),
  };
}

function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  database.delete(table).run();
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_ROW_COUNT) {
    const batchRows = rows.slice(startIndex, startIndex + INSERT_BATCH_ROW_COUNT);
    database.insert(table).values(batchRows).run();
  }
}

/** Must run in a transaction. A parent table is replaced before its children. */
export function replaceUserData(database: Database, data: UserData): void {
  database.delete(settings).run();
  saveSettingValues(database, data.settings);
  replaceRows(database, trips, data.trips);
  replaceRows(database, flightSegments, data.flightSegments);
  replaceRows(database, hotelStays, data.hotelStays);
  replaceRows(database, carRentals, data.carRentals);
  replaceRows(database, packingLists, data.packingLists);
  replaceRows(database, packingItems, data.packingItems);
  replaceRows(database, clockCities, data.clockCities);
  replaceRows(database, followedFlights, data.followedFlights);
}
