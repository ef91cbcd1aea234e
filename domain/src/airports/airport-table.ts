import { searchRows } from '../text';

export interface Airport {
  /** IATA code. */
  code: string;
  icao?: string;
  name: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  lat: number;
  lon: number;
  /** IANA time zone name. */
  tz: string;
}

type AirportRow = [
  code: string,
  icao: string,
  name: string,
  city: string,
  countryCode: string,
  lat: number,
  lon: number,
  tz: string,
  indexKey: string,
];

declare function require(path: './airports.json'): AirportRow[];

let rowsByCode: Map<string, AirportRow> | undefined;

/** Returns the rows, larger airports first. Metro evaluates an `import` at startup, and a `require` when it runs. */
function loadRows(): AirportRow[] {
  return require('./airports.json');
}

function convertRowToAirport([code, icao, name, city, countryCode, lat, lon, tz]: AirportRow): Airport {
  return { code, icao: icao || undefined, name, city, countryCode, lat, lon, tz };
}

export function findAirport(iataCode: string): Airport | undefined {
  rowsByCode ??= new Map(loadRows().map((row) => [row[0], row]));
  const row = rowsByCode.get(iataCode.trim().toUpperCase());
  return row && convertRowToAirport(row);
}

/**
 * Matches codes, city and name by word prefix. The airport whose IATA code is `searchText` comes first, then larger
 * airports. Blank text returns St. Thomas and its main destinations.
 */
export function searchAirports(searchText: string, limit: number): Airport[] {
  const matches = searchRows(loadRows(), { searchText, limit, getIndexKey: (row) => row[8] }).map(
    convertRowToAirport,
  );
  const exactMatch = findAirport(searchText);
  if (!exactMatch) return matches;
  return [exactMatch, ...matches.filter((airport) => airport.code !== exactMatch.code)].slice(0, limit);
}
