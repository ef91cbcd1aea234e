import { searchRows } from '../text';
import type { City } from './clock-city';

interface CityFile {
  regions: [region: string, tz: string, indexKey: string][];
  /** Larger cities first. */
  cities: [name: string, regionIndex: number, indexKey: string][];
  zones: [timeZone: string, cityIndex: number][];
}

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

function convertRowToCity([name, regionIndex, nameKey]: CityFile['cities'][number]): IndexedCity {
  const regionRow = loadFile().regions[regionIndex];
  if (!regionRow) throw new RangeError(`City row has no region (name=${name}, regionIndex=${regionIndex})`);
  const [region, tz, regionKey] = regionRow;
  return { city: { name, region, tz }, nameKey, nameAndRegionKey: nameKey + regionKey };
}

/**
 * Matches by word prefix, larger cities first. Matches on the name alone come before those that need the region,
 * as "portland maine" and "japan" do.
 */
export function searchCities(searchText: string, limit: number): City[] {
  indexedCities ??= loadFile().cities.map(convertRowToCity);
  const matches = new Set([
    ...searchRows(indexedCities, { searchText, limit, getIndexKey: (row) => row.nameKey }),
    ...searchRows(indexedCities, { searchText, limit, getIndexKey: (row) => row.nameAndRegionKey }),
  ]);
  return [...matches].slice(0, limit).map((row) => row.city);
}

/** Returns the city that stands for `timeZone`, which can be an old alias. A zone such as "UTC" has none. */
export function findZoneCity(timeZone: string): City | undefined {
  const { zones, cities } = loadFile();
  const zoneRow = zones.find(([name]) => name === timeZone);
  const cityRow = zoneRow && cities[zoneRow[1]];
  return cityRow && convertRowToCity(cityRow).city;
}
