/**
 * The rows of the large bundled tables. In Hermes bytecode every array and every string has a fixed cost, so a row is
 * one delimited string, and it stores only the search words that its own text does not supply.
 */
import { createIndexKey } from './search-index';

const COLUMN_SEPARATOR = '|';

export function joinColumns(columns: (string | number)[]): string {
  const invalidColumn = columns.find((column) => String(column).includes(COLUMN_SEPARATOR));
  if (invalidColumn) throw new Error(`Column contains "${COLUMN_SEPARATOR}" (value=${invalidColumn})`);
  return columns.join(COLUMN_SEPARATOR);
}

/** `Columns` names the columns that the table's generator passed to `joinColumns`. */
export function splitColumns<Columns extends string[]>(row: string): Columns {
  return row.split(COLUMN_SEPARATOR) as Columns;
}

/** Returns a key that matches like the `createIndexKey` value of the row, without the cost of normalizing text. */
export function restoreIndexKey(text: string, extraWords: string): string {
  return ` ${text.toLowerCase()} ${extraWords}`;
}

/** Returns the words of `text` and `aliases` that lower-casing `text` does not produce: "sao" for "São Paulo". */
export function getExtraWords(text: string, aliases: string[]): string {
  const plainKey = restoreIndexKey(text, '');
  return createIndexKey([text, ...aliases])
    .split(' ')
    .filter((word) => !plainKey.includes(` ${word}`))
    .join(' ');
}
