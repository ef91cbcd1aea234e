import type { City, ClockCity } from '@airport/domain/cities';
import { eq, gte, sql } from 'drizzle-orm';

import { createId } from './create-id';
import type { Database } from './open-database';
import { clockCities } from './schema';
import { applyRowMove, getNextSortOrder, type RowMove, saveSortOrder } from './sort-order';

export function listClockCities(database: Database): ClockCity[] {
  return database.select().from(clockCities).orderBy(clockCities.sortOrder).all();
}

export function addClockCity(database: Database, { name, region, tz }: City): void {
  const sortOrder = getNextSortOrder(listClockCities(database));
  database.insert(clockCities).values({ id: createId(), name, region, tz, sortOrder }).run();
}

export function moveClockCity(database: Database, move: RowMove): void {
  saveSortOrder(database, clockCities, applyRowMove(listClockCities(database), move));
}

export function deleteClockCity(database: Database, cityId: string): void {
  database.delete(clockCities).where(eq(clockCities.id, cityId)).run();
}

/** Reinserts a deleted city. Later rows shift, because one of them can have taken its `sortOrder` since. */
export function restoreClockCity(database: Database, city: ClockCity): void {
  database
    .update(clockCities)
    .set({ sortOrder: sql`${clockCities.sortOrder} + 1` })
    .where(gte(clockCities.sortOrder, city.sortOrder))
    .run();
  database.insert(clockCities).values(city).run();
}
