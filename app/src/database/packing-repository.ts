import type { PackingItem, PackingList } from '@airport/domain/packing';
import { and, count, desc, eq, getTableColumns, gte, inArray, type SQL, sql } from 'drizzle-orm';

import { createId } from './create-id';
import type { Database } from './open-database';
import { packingItems, packingLists, trips } from './schema';
import { applyRowMove, getNextSortOrder, type RowMove, saveSortOrder } from './sort-order';

export interface PackingListSummary extends PackingList {
  tripName: string | null;
  itemCount: number;
  checkedCount: number;
}

function selectSummaries(database: Database, condition?: SQL): PackingListSummary[] {
  return database
    .select({
      ...getTableColumns(packingLists),
      tripName: trips.name,
      itemCount: count(packingItems.id),
      checkedCount: sql<number>`coalesce(sum(${packingItems.checked}), 0)`,
    })
    .from(packingLists)
    .leftJoin(trips, eq(trips.id, packingLists.tripId))
    .leftJoin(packingItems, eq(packingItems.listId, packingLists.id))
    .where(condition)
    .groupBy(packingLists.id)
    .orderBy(desc(packingLists.createdAt))
    .all();
}

/** Returns every list, newest first. */
export function listPackingLists(database: Database): PackingListSummary[] {
  return selectSummaries(database);
}

export function listTripPackingLists(database: Database, tripId: string): PackingListSummary[] {
  return selectSummaries(database, eq(packingLists.tripId, tripId));
}

export function findPackingList(database: Database, listId: string): PackingListSummary | null {
  return selectSummaries(database, eq(packingLists.id, listId))[0] ?? null;
}

/** Inserts `list`, or updates its name and trip if its id exists. */
export function savePackingList(database: Database, { id, name, tripId, createdAt }: PackingList): void {
  database
    .insert(packingLists)
    .values({ id, name, tripId, createdAt })
    .onConflictDoUpdate({ target: packingLists.id, set: { name, tripId } })
    .run();
}

/** Cascades to the list's items. */
export function deletePackingList(database: Database, listId: string): void {
  database.delete(packingLists).where(eq(packingLists.id, listId)).run();
}

export function restorePackingList(database: Database, list: PackingList, items: PackingItem[]): void {
  savePackingList(database, list);
  insertItems(database, items);
}

function insertItems(database: Database, items: PackingItem[]): void {
  if (items.length > 0) database.insert(packingItems).values(items).run();
}

export function listPackingItems(database: Database, listId: string): PackingItem[] {
  return database
    .select()
    .from(packingItems)
    .where(eq(packingItems.listId, listId))
    .orderBy(packingItems.sortOrder)
    .all();
}

/** Appends one unchecked item per text. */
export function addPackingItems(database: Database, listId: string, texts: string[]): void {
  const firstSortOrder = getNextSortOrder(listPackingItems(database, listId));
  insertItems(
    database,
    texts.map((text, index) => ({
      id: createId(),
      listId,
      text,
      checked: false,
      sortOrder: firstSortOrder + index,
    })),
  );
}

export function updatePackingItems(
  database: Database,
  itemIds: string[],
  changes: Partial<Pick<PackingItem, 'text' | 'checked'>>,
): void {
  database.update(packingItems).set(changes).where(inArray(packingItems.id, itemIds)).run();
}

export function movePackingItem(database: Database, listId: string, move: RowMove): void {
  saveSortOrder(database, packingItems, applyRowMove(listPackingItems(database, listId), move));
}

export function deletePackingItem(database: Database, itemId: string): void {
  database.delete(packingItems).where(eq(packingItems.id, itemId)).run();
}

/** Reinserts a deleted item. Later rows shift, because one of them can have taken its `sortOrder` since. */
export function restorePackingItem(database: Database, item: PackingItem): void {
  database
    .update(packingItems)
    .set({ sortOrder: sql`${packingItems.sortOrder} + 1` })
    .where(and(eq(packingItems.listId, item.listId), gte(packingItems.sortOrder, item.sortOrder)))
    .run();
  insertItems(database, [item]);
}
