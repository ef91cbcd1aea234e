import { createIndexKey } from '../../domain/src/text';
import { readPackageJson, serializeRows, writeJsonFile } from './json-files';

interface SourceCurrency {
  name: string;
  decimals: number;
}

interface SourceCountry {
  name: string;
  currency: string[];
}

/** The source lists these units of account among a country's currencies. Nobody pays with them. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'USN', 'UYI'];

/** These rank first in a search, in this order. The others follow by code. */
const TOP_RANKED_CODES = ['USD', 'EUR', 'CAD', 'GBP', 'XCD', 'DOP', 'MXN', 'AUD', 'CHF', 'JPY', 'DKK'];

/** The source gives "$" to over 20 currencies. Only unambiguous symbols are kept; the code stands in for the rest. */
const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  DOP: 'RD$',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JMD: 'J$',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  TTD: 'TT$',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
  XCD: 'EC$',
};

/** Everyday search words that a country's name lacks, by ISO 3166-1 alpha-2 code. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE Dubai',
  BL: 'St. Barts',
  CI: 'Côte d’Ivoire Ivory Coast',
  CZ: 'Czechia Czech Republic',
  GB: 'UK Great Britain England Scotland Wales',
  NL: 'Holland',
  SX: 'St. Maarten',
  TR: 'Türkiye Turkey',
  US: 'USA America',
  VG: 'BVI Tortola',
  VI: 'US USVI St. Thomas St. John St. Croix',
};

function getRank(code: string): number {
  const index = TOP_RANKED_CODES.indexOf(code);
  return index === -1 ? TOP_RANKED_CODES.length : index;
}

export function generateCurrencies(): void {
  const currencies = readPackageJson<Record<string, SourceCurrency>>(
    'countries-list/currencies.all.min.json',
  );
  const countries = readPackageJson<Record<string, SourceCountry>>('countries-list/countries.min.json');

  const rows = Object.entries(currencies)
    .map(([code, { name, decimals }]) => ({
      code,
      name,
      symbol: SYMBOLS[code],
      // Currencies with three decimals in ISO 4217 are rounded to two.
      decimalCount: Math.min(decimals, 2),
      indexKey: createIndexKey([code, name]),
      countries: Object.entries(countries)
        .filter(([, country]) => country.currency.includes(code))
        .map(([countryCode, country]) => ({
          name: country.name,
          indexKey: createIndexKey([country.name, COUNTRY_ALIASES[countryCode] ?? '', name]),
        })),
    }))
    // Withdrawn currencies and metals belong to no country.
    .filter((row) => row.countries.length > 0 && !FUND_CODES.includes(row.code))
    .sort(
      (first, second) => getRank(first.code) - getRank(second.code) || (first.code < second.code ? -1 : 1),
    );
  writeJsonFile('domain/src/currency/currencies.json', serializeRows(rows));
}
