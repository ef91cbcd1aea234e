/** Search over bundled tables. Hermes has no JIT, so keys and row order are computed when a table is generated. */
import { createSearchKey } from './search-key';

/** Returns the distinct words of `texts`, each after a space, so that one `includes` call matches a word prefix. */
export function createIndexKey(texts: string[]): string {
  const words = new Set(createSearchKey(texts.join(' ')).match(/\S+/g));
  // A partly typed "sain" is not normalized to "st".
  if (words.has('st')) words.add('saint');
  return [...words].map((word) => ` ${word}`).join('');
}

interface SearchOptions<Row> {
  searchText: string;
  limit: number;
  /** Returns the row's precomputed `createIndexKey` value. */
  getIndexKey: (row: Row) => string;
}

/** Returns the first `limit` rows in which each word of `searchText` starts a word. Blank text matches every row. */
export function searchRows<Row>(
  rows: readonly Row[],
  { searchText, limit, getIndexKey }: SearchOptions<Row>,
): Row[] {
  const words = createSearchKey(searchText).match(/\S+/g) ?? [];
  const [firstPrefix = '', ...otherPrefixes] = words.map((word) => ` ${word}`);
  const matches: Row[] = [];
  for (const row of rows) {
    if (matches.length >= limit) break;
    const indexKey = getIndexKey(row);
    // Most rows fail on the first word, which spares them the callback.
    if (!indexKey.includes(firstPrefix)) continue;
    if (otherPrefixes.every((prefix) => indexKey.includes(prefix))) matches.push(row);
  }
  return matches;
}
