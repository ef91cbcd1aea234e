import { HOME_AIRPORT } from '@airport/domain/airports';
import { getDistanceM } from '@airport/domain/geography';
import type { Place } from '@airport/domain/places';

import type { MapCamera } from '../../platform/platform-components';

/** With MapLibre's 512-point tiles, at the latitude of St. Thomas. */
const METERS_PER_POINT_AT_ZOOM_0 = 78_272 * Math.cos((HOME_AIRPORT.lat * Math.PI) / 180);
const MARKER_SPACING = 48;
const HORIZONTAL_PADDING = 32;
/** Keeps markers below the "Offline" label. */
const VERTICAL_PADDING = 58;
const PLACE_ZOOM = 12.5;
const MAX_ZOOM = 17;

export interface Viewport {
  width: number;
  height: number;
}

/** Returns the zoom at which `distanceM` spans `pointCount` points. */
function getZoom(distanceM: number, pointCount: number): number {
  return Math.log2((METERS_PER_POINT_AT_ZOOM_0 * Math.max(pointCount, 1)) / distanceM);
}

/** Fits `places` into `viewport`. St. John is omitted unless it has them all, since it doubles the width to fit. */
export function getOverviewCamera(places: Place[], viewport: Viewport): MapCamera | null {
  if (places.length === 0) return null;
  const nearPlaces = places.filter(({ island }) => island !== 'St. John');
  const fittedPlaces = nearPlaces.length > 0 ? nearPlaces : places;
  const latitudes = fittedPlaces.map(({ lat }) => lat);
  const longitudes = fittedPlaces.map(({ lon }) => lon);
  const southwest = { lat: Math.min(...latitudes), lon: Math.min(...longitudes) };
  const northeast = { lat: Math.max(...latitudes), lon: Math.max(...longitudes) };
  const southeast = { lat: southwest.lat, lon: northeast.lon };
  return {
    center: { lat: (southwest.lat + northeast.lat) / 2, lon: (southwest.lon + northeast.lon) / 2 },
    zoom: Math.min(
      PLACE_ZOOM,
      getZoom(getDistanceM(southwest, southeast), viewport.width - 2 * HORIZONTAL_PADDING),
      getZoom(getDistanceM(northeast, southeast), viewport.height - 2 * VERTICAL_PADDING),
    ),
  };
}

/** Centers on `place`, zoomed in until its marker is apart from those of `visiblePlaces`. */
export function getPlaceCamera(place: Place, visiblePlaces: Place[] = []): MapCamera {
  const neighborDistancesM = visiblePlaces
    .filter(({ id }) => id !== place.id)
    .map((other) => getDistanceM(place, other));
  const separatingZoom = getZoom(Math.min(...neighborDistancesM), MARKER_SPACING);
  return {
    center: { lat: place.lat, lon: place.lon },
    zoom: Math.min(MAX_ZOOM, Math.max(PLACE_ZOOM, separatingZoom)),
  };
}
