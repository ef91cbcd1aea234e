import { eq } from 'drizzle-orm';

import type { Database } from './open-database';
import type { clockCities, packingItems } from './schema';

interface SortedRow {
  id: string;
  sortOrder: number;
}

/** Indexes into the rows in display order. */
export interface RowMove {
  fromIndex: number;
  toIndex: number;
}

export function getNextSortOrder(sortedRows: readonly SortedRow[]): number {
  return (sortedRows.at(-1)?.sortOrder ?? -1) + 1;
}

export function applyRowMove<Row>(rows: readonly Row[], { fromIndex, toIndex }: RowMove): Row[] {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
}

/** Renumbers `rows` from 0 in the given order, and updates only those whose `sortOrder` changes. */
export function saveSortOrder(
  database: Database,
  table: typeof clockCities | typeof packingItems,
  rows: readonly SortedRow[],
): void {
  rows.forEach(({ id, sortOrder }, index) => {
    if (sortOrder !== index) database.update(table).set({ sortOrder: index }).where(eq(table.id, id)).run();
  });
}
