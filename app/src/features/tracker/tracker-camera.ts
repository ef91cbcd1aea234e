import { HOME_AIRPORT } from '@airport/domain/airports';
import type { FlightLeg, Position } from '@airport/domain/flights';
import { getDistanceM } from '@airport/domain/geography';

import type { MapCamera } from '../../platform/platform-components';

const AIRPORT_ZOOM = 8.5;
const MIN_ZOOM = 3.5;
const MAX_ZOOM = 11;
/** At the equator, with MapLibre's 512-point tiles. */
const METERS_PER_POINT_AT_ZOOM_0 = 78_272;
/** The nearer airport is kept within this many points of the aircraft, which fits the narrowest phone. */
const AIRPORT_RADIUS = 140;

/** Centers on the aircraft, zoomed to keep the nearer airport in view; without a position, on the airport. */
export function getTrackerCamera(leg: FlightLeg, position: Position | undefined): MapCamera {
  if (!position) {
    const endpoints =
      leg.status === 'landed' || leg.status === 'departed'
        ? [leg.destination, leg.origin]
        : [leg.origin, leg.destination];
    const endpoint = endpoints.find(({ airportCode }) => airportCode === HOME_AIRPORT.code) ?? endpoints[0];
    const { lat, lon } = endpoint?.coordinates ?? HOME_AIRPORT;
    return { center: { lat, lon }, zoom: AIRPORT_ZOOM };
  }

  const airportDistancesM = [leg.origin, leg.destination].map(({ coordinates }) =>
    coordinates ? getDistanceM(position, coordinates) : Infinity,
  );
  const metersPerPoint = Math.min(...airportDistancesM) / AIRPORT_RADIUS;
  const zoom = Math.log2(
    (METERS_PER_POINT_AT_ZOOM_0 * Math.cos((position.lat * Math.PI) / 180)) / metersPerPoint,
  );
  // Quarter steps keep the zoom still between most refreshes.
  return {
    center: { lat: position.lat, lon: position.lon },
    zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, Math.floor(zoom * 4) / 4)),
  };
}
