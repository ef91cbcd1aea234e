import { restoreIndexKey, searchRows, splitColumns } from '../text';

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

interface AirportFile {
  timeZones: string[];
  /** Larger airports first. */
  airports: string[];
}

type AirportColumns = [
  code: string,
  icao: string,
  name: string,
  city: string,
  countryCode: string,
  lat: string,
  lon: string,
  timeZoneIndex: string,
  extraWords: string,
];

interface AirportRow {
  columns: AirportColumns;
  indexKey: string;
}

declare function require(path: './airports.json'): AirportFile;

let table: { rows: AirportRow[]; rowsByCode: Map<string, AirportRow> } | undefined;

/** Metro evaluates an `import` at startup, and a `require` when it runs. */
function loadFile(): AirportFile {
  return require('./airports.json');
}

function parseRow(row: string): AirportRow {
  const columns = splitColumns<AirportColumns>(row);
  return {
    columns,
    indexKey: restoreIndexKey(`${columns[0]} ${columns[1]} ${columns[2]} ${columns[3]}`, columns[8]),
  };
}

/** A lookup builds the search index too, so that it is ready once the picker has listed its suggestions. */
function loadTable(): NonNullable<typeof table> {
  if (!table) {
    const rows = loadFile().airports.map(parseRow);
    table = { rows, rowsByCode: new Map(rows.map((row) => [row.columns[0], row])) };
  }
  return table;
}

function convertRowToAirport({ columns }: AirportRow): Airport {
  const [code, icao, name, city, countryCode, lat, lon, timeZoneIndex] = columns;
  const tz = loadFile().timeZones[Number(timeZoneIndex)];
  if (!tz)
    throw new RangeError(`Airport row has no time zone (code=${code}, timeZoneIndex=${timeZoneIndex})`);
  return { code, icao: icao || undefined, name, city, countryCode, lat: Number(lat), lon: Number(lon), tz };
}

export function findAirport(iataCode: string): Airport | undefined {
  const row = loadTable().rowsByCode.get(iataCode.trim().toUpperCase());
  return row && convertRowToAirport(row);
}

/**
 * Matches codes, city and name by word prefix. The airport whose IATA code is `searchText` comes first, then larger
 * airports. Blank text returns St. Thomas and its main destinations.
 */
export function searchAirports(searchText: string, limit: number): Airport[] {
  const matches = searchRows(loadTable().rows, { searchText, limit, getIndexKey: (row) => row.indexKey }).map(
    convertRowToAirport,
  );
  const exactMatch = findAirport(searchText);
  if (!exactMatch) return matches;
  return [exactMatch, ...matches.filter((airport) => airport.code !== exactMatch.code)].slice(0, limit);
}
