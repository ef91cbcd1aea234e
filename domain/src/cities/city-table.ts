import { restoreIndexKey, searchRows, splitColumns } from '../text';
import type { City } from './clock-city';

interface CityFile {
  regions: [region: string, tz: string, indexKey: string][];
  /** Larger cities first. */
  cities: string[];
  zones: [timeZone: string, cityIndex: number][];
}

type CityColumns = [name: string, regionIndex: string, extraWords: string];

interface IndexedCity {
  city: City;
  nameKey: string;
  nameAndRegionKey: string;
}

declare function require(path: './cities.json'): CityFile;

let indexedCities: IndexedCity[] | undefined;

/** Metro evaluates an `import` at startup, and a `require` when it runs. */
function loadFile(): CityFile {
  return require('./cities.json');
}

function convertRowToCity(row: string, regions: CityFile['regions']): IndexedCity {
  const [name, regionIndex, extraWords] = splitColumns<CityColumns>(row);
  const nameKey = restoreIndexKey(name, extraWords);
  const regionRow = regions[Number(regionIndex)];
  if (!regionRow) throw new RangeError(`City row has no region (name=${name}, regionIndex=${regionIndex})`);
  const [region, tz, regionKey] = regionRow;
  return { city: { name, region, tz }, nameKey, nameAndRegionKey: nameKey + regionKey };
}

/**
 * Matches by word prefix, larger cities first. Matches on the name alone come before those that need the region,
 * as "portland maine" and "japan" do.
 */
export function searchCities(searchText: string, limit: number): City[] {
  const { cities, regions } = loadFile();
  indexedCities ??= cities.map((row) => convertRowToCity(row, regions));
  const options = { searchText, limit };
  const allMatches = searchRows(indexedCities, { ...options, getIndexKey: (row) => row.nameAndRegionKey });
  // Below the limit, `allMatches` contains every name match, which saves a second pass over the table.
  const candidates = allMatches.length < limit ? allMatches : indexedCities;
  const nameMatches = searchRows(candidates, { ...options, getIndexKey: (row) => row.nameKey });
  const matches = new Set([...nameMatches, ...allMatches]);
  return [...matches].slice(0, limit).map((row) => row.city);
}

/** Returns the city that stands for `timeZone`, which can be an old alias. A zone such as "UTC" has none. */
export function findZoneCity(timeZone: string): City | undefined {
  const { zones, cities, regions } = loadFile();
  const zoneRow = zones.find(([name]) => name === timeZone);
  const cityRow = zoneRow && cities[zoneRow[1]];
  return cityRow ? convertRowToCity(cityRow, regions).city : undefined;
}
