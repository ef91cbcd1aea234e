import { HOME_AIRPORT } from '../airports';
import { type Coordinates, getDistanceM } from '../geography';
import { convertDistance, formatMeasurement } from '../units';
import type { Place } from './place-schema';

/** From the airport. It includes St. John and Tortola, and excludes St. Croix and Puerto Rico's main island. */
const LOCAL_RADIUS_M = 50_000;

export interface DistanceOrigin {
  kind: 'device' | 'airport';
  coordinates: Coordinates;
}

/** Far from the island, every place is about equally distant from the device, so the airport is the origin. */
export function getDistanceOrigin(deviceCoordinates: Coordinates): DistanceOrigin {
  return getDistanceM(deviceCoordinates, HOME_AIRPORT) <= LOCAL_RADIUS_M
    ? { kind: 'device', coordinates: deviceCoordinates }
    : { kind: 'airport', coordinates: HOME_AIRPORT };
}

export function sortPlacesByDistance(places: Place[], origin: Coordinates): Place[] {
  return places
    .map((place) => ({ place, distanceM: getDistanceM(origin, place) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place);
}

/** Formats the straight-line distance. The minimum is 0.1, which is about the precision of the coordinates. */
export function formatPlaceDistance(place: Place, origin: Coordinates, useMetricUnits: boolean): string {
  const { amount, unit } = convertDistance(getDistanceM(origin, place), useMetricUnits);
  return formatMeasurement({ amount: amount === '0' ? '0.1' : amount, unit });
}
