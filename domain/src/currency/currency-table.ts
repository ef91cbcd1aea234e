import { searchRows } from '../text';

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  /** Present only where it is unambiguous: "€", "CA$". */
  symbol?: string;
  /** 0 or 2. */
  decimalCount: number;
}

export interface CurrencyMatch {
  currency: Currency;
  /** The country that matched, if the currency's own code and name did not. */
  countryName?: string;
}

interface CurrencyRow extends Currency {
  indexKey: string;
  countries: { name: string; indexKey: string }[];
}

declare function require(path: './currencies.json'): CurrencyRow[];

/** Returns the rows, common currencies first. They load on first use, not at startup. */
function loadRows(): CurrencyRow[] {
  return require('./currencies.json');
}

export function findCurrency(code: string): Currency | undefined {
  return loadRows().find((row) => row.code === code);
}

export function getDecimalCount(currencyCode: string): number {
  return findCurrency(currencyCode)?.decimalCount ?? 2;
}

/** Returns every country's currency, by name. */
export function listCurrencies(): Currency[] {
  return [...loadRows()].sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
}

/** Matches by word prefix. An exact code comes first, then matches of code or name, then matches of a country. */
export function searchCurrencies(searchText: string): CurrencyMatch[] {
  const rows = loadRows();
  const options = { searchText, limit: Infinity, getIndexKey: (row: { indexKey: string }) => row.indexKey };
  const exactRows = rows.filter((row) => row.code === searchText.trim().toUpperCase());
  const namedRows = new Set([...exactRows, ...searchRows(rows, options)]);
  const countryMatches = rows.flatMap((row) => {
    const [country] = namedRows.has(row) ? [] : searchRows(row.countries, options);
    return country ? [{ currency: row, countryName: country.name }] : [];
  });
  return [...[...namedRows].map((currency) => ({ currency })), ...countryMatches];
}
