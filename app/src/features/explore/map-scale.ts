import { HOME_AIRPORT } from '@airport/domain/airports';

/** With MapLibre's 512-point tiles, at the latitude of St. Thomas. */
const METERS_PER_POINT_AT_ZOOM_0 = 78_272 * Math.cos((HOME_AIRPORT.lat * Math.PI) / 180);

/** Markers whose centers are fewer points apart overlap. */
export const MARKER_SPACING = 32;
export const MAX_ZOOM = 17;

/** Returns the zoom at which `distanceM` spans `pointCount` points. */
export function getZoom(distanceM: number, pointCount: number): number {
  return Math.log2((METERS_PER_POINT_AT_ZOOM_0 * pointCount) / distanceM);
}
