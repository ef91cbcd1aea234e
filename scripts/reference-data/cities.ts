import { countries, type TCountryCode } from 'countries-list';

import { createIndexKey, createSearchKey, getExtraWords, joinColumns } from '../../domain/src/text';
import {
  ADDED_CITIES,
  ALIASES,
  COUNTRY_ALIASES,
  NAMES,
  PROVINCE_TIME_ZONES,
  TIME_ZONES,
  ZONE_CITY_NAMES,
} from './city-overrides';
import {
  ALL_ZONES,
  CURRENT_ZONES,
  findCurrentZone,
  findZoneCountryCode,
  getZoneLocationName,
} from './city-zones';
import { readPackageJson, serializeTables, writeJsonFile } from './json-files';

interface CityRecord {
  city: string;
  province: string;
  country: string;
  iso2: string | number;
  pop: number;
  timezone: string | null;
}

interface ZoneRecord {
  name: string;
  countryCode: string;
  mainCities: string[];
}

interface SourceCity {
  name: string;
  alias?: string;
  province?: string;
  countryCode: string;
  tz: string;
  population: number;
}

/** Countries whose cities are commonly named with their state or province. */
const PROVINCE_COUNTRY_CODES = new Set(['AU', 'CA', 'US']);
/** The source has no ISO code for these. */
const COUNTRY_CODES: Record<string, string> = { Kosovo: 'XK', Somaliland: 'SO' };

function loadSourceCities(): SourceCity[] {
  const records = readPackageJson<CityRecord[]>('city-timezones/data/cityMap.json');
  const unusedKeys = new Set(Object.keys({ ...NAMES, ...ALIASES, ...TIME_ZONES }));

  const cities = records.flatMap(({ city, province, country, iso2, pop, timezone }) => {
    if (!timezone) return [];
    const countryCode = COUNTRY_CODES[country] ?? String(iso2);
    const key = `${countryCode}/${city}`;
    unusedKeys.delete(key);
    const tz = TIME_ZONES[key] ?? PROVINCE_TIME_ZONES[province] ?? findCurrentZone(timezone);
    if (!tz) throw new Error(`City has no current zone (key=${key}, timezone=${timezone})`);
    const name = NAMES[key] ?? city.replaceAll("'", '’');
    return { name, alias: ALIASES[key] ?? city, province, countryCode, tz, population: pop };
  });

  if (unusedKeys.size > 0) throw new Error(`Overrides match no city (keys=${[...unusedKeys].join('|')})`);
  return cities;
}

/** Returns one city for each zone that has none, which covers the small territories. */
function loadZoneCities(cities: SourceCity[]): SourceCity[] {
  const coveredZones = new Set(cities.map((city) => city.tz));
  const records = readPackageJson<ZoneRecord[]>('@vvo/tzdb/raw-time-zones.json');
  return CURRENT_ZONES.filter((tz) => !coveredZones.has(tz)).map((tz) => {
    const record = records.find(({ name }) => name === tz);
    const countryCode = record?.countryCode ?? findZoneCountryCode(tz);
    if (!countryCode) throw new Error(`Zone has no country (tz=${tz})`);
    const alias = getZoneLocationName(tz);
    return {
      name: ZONE_CITY_NAMES[tz] ?? (record?.mainCities[0] || alias),
      alias,
      countryCode,
      tz,
      population: 0,
    };
  });
}

function getNameKey({ countryCode, name }: SourceCity): string {
  return `${countryCode}/${createSearchKey(name)}`;
}

/** Returns the cities, larger first, each with its region. A repeated name and region keeps the larger city. */
function rankCities(cities: SourceCity[]): (SourceCity & { region: string })[] {
  const provincesByName = new Map<string, Set<string>>();
  for (const city of cities) {
    const provinces = provincesByName.get(getNameKey(city)) ?? new Set();
    provincesByName.set(getNameKey(city), city.province ? provinces.add(city.province) : provinces);
  }

  const seenKeys = new Set<string>();
  return [...cities]
    .sort((first, second) => second.population - first.population)
    .flatMap((city) => {
      const isAmbiguous = provincesByName.get(getNameKey(city))?.size !== 1;
      const hasProvince = isAmbiguous || PROVINCE_COUNTRY_CODES.has(city.countryCode);
      const countryName = countries[city.countryCode as TCountryCode].name;
      const region = hasProvince && city.province ? `${city.province}, ${countryName}` : countryName;
      const key = `${getNameKey(city)}/${region}`;
      if (seenKeys.has(key)) return [];
      seenKeys.add(key);
      return { ...city, region };
    });
}

/** Maps each zone name, old ones included, to the index of the city it is named for, or else of its largest city. */
function createZoneIndex(cities: SourceCity[]): [zone: string, cityIndex: number][] {
  return ALL_ZONES.flatMap((zone) => {
    const tz = findCurrentZone(zone);
    if (!tz) return [];
    const locationKey = createSearchKey(getZoneLocationName(tz));
    const namesakeIndex = cities.findIndex(
      (city) => city.tz === tz && createSearchKey(city.name) === locationKey,
    );
    const cityIndex = namesakeIndex >= 0 ? namesakeIndex : cities.findIndex((city) => city.tz === tz);
    if (cityIndex < 0) throw new Error(`Zone has no city (tz=${tz})`);
    return [[zone, cityIndex]];
  });
}

export function generateCities(): void {
  const namedCities = [...loadSourceCities(), ...ADDED_CITIES];
  const cities = rankCities([...namedCities, ...loadZoneCities(namedCities)]);

  const regionRows: [region: string, tz: string, indexKey: string][] = [];
  const cityRows = cities.map(({ name, alias = '', region, countryCode, tz }) => {
    let regionIndex = regionRows.findIndex((row) => row[0] === region && row[1] === tz);
    if (regionIndex < 0) {
      regionIndex = regionRows.length;
      regionRows.push([region, tz, createIndexKey([region, COUNTRY_ALIASES[countryCode] ?? ''])]);
    }
    // The column order is that of `CityColumns` in domain/src/cities/city-table.ts.
    return joinColumns([name, regionIndex, getExtraWords(name, [alias])]);
  });

  const json = serializeTables({ regions: regionRows, cities: cityRows, zones: createZoneIndex(cities) });
  writeJsonFile('domain/src/cities/cities.json', json);
}
