import { z } from 'zod';

import { HOME_AIRPORT } from '../airports/home-airport';
import { timeZoneSchema } from '../time';

export const MAX_CLOCK_CITY_COUNT = 20;

export const clockCitySchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** Distinguishes cities of one name: "Oregon, United States". */
  region: z.string(),
  tz: timeZoneSchema,
  sortOrder: z.int(),
});

export type ClockCity = z.infer<typeof clockCitySchema>;
export type City = Pick<ClockCity, 'name' | 'region' | 'tz'>;

export const HOME_CITY: City = { name: 'St. Thomas', region: 'U.S. Virgin Islands', tz: HOME_AIRPORT.tz };

export function getCityKey({ name, region, tz }: City): string {
  return `${name}|${region}|${tz}`;
}

export type CityConflict = 'deviceCity' | 'alreadyAdded' | 'limitReached';

/** Returns why `city` cannot be added to the world clock, or undefined if it can. */
export function findCityConflict(
  city: City,
  { savedCities, deviceCity }: { savedCities: readonly City[]; deviceCity?: City },
): CityConflict | undefined {
  const cityKey = getCityKey(city);
  if (deviceCity && getCityKey(deviceCity) === cityKey) return 'deviceCity';
  if (savedCities.some((savedCity) => getCityKey(savedCity) === cityKey)) return 'alreadyAdded';
  return savedCities.length >= MAX_CLOCK_CITY_COUNT ? 'limitReached' : undefined;
}
