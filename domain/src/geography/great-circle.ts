import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from './coordinates';

const PATH_SEGMENT_COUNT = 32;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function getDistanceM(start: Coordinates, end: Coordinates): number {
  return getDistance(start, end);
}

export function getBearingDeg(start: Coordinates, end: Coordinates): number {
  return getGreatCircleBearing(start, end);
}

export function getCompassPoint(headingDeg: number): string {
  return COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length] ?? '';
}

/** Returns the point at `fraction` (0 to 1) of the shortest route from `start` to `end`. */
export function interpolateGreatCircle(start: Coordinates, end: Coordinates, fraction: number): Coordinates {
  const point = computeDestinationPoint(
    start,
    getDistanceM(start, end) * fraction,
    getBearingDeg(start, end),
  );
  return { lat: point.latitude, lon: point.longitude };
}

/** Longitudes continue past ±180, so that a map draws the path across the antimeridian and not around the world. */
export function createGreatCirclePath(start: Coordinates, end: Coordinates): Coordinates[] {
  return Array.from({ length: PATH_SEGMENT_COUNT + 1 }, (_value, index) => {
    const { lat, lon } = interpolateGreatCircle(start, end, index / PATH_SEGMENT_COUNT);
    return { lat, lon: lon - 360 * Math.round((lon - start.lon) / 360) };
  });
}
