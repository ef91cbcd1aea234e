import { getDistanceM } from '@airport/domain/geography';
import type { Place } from '@airport/domain/places';

import type { MapCamera } from '../../platform/platform-components';
import { getZoom, MARKER_SPACING, MAX_ZOOM } from './map-scale';

const HORIZONTAL_PADDING = 32;
/** Keeps markers below the "Offline" label. */
const VERTICAL_PADDING = 58;
/** On a short screen the padding is reduced to leave this, so that fitting a cluster always splits it. */
const MIN_FIT_HEIGHT = 2 * MARKER_SPACING + 1;
/** Keeps the nearest marker clear of the selected marker's label. */
const LABELED_MARKER_SPACING = 80;
const PLACE_ZOOM = 12.5;

interface Viewport {
  width: number;
  height: number;
}

/** Centers on `place`, zoomed in until its marker is apart from those of `visiblePlaces`. */
export function getPlaceCamera(place: Place, visiblePlaces: Place[] = []): MapCamera {
  const neighborDistancesM = visiblePlaces
    .filter(({ id }) => id !== place.id)
    .map((other) => getDistanceM(place, other));
  const separatingZoom = getZoom(Math.min(...neighborDistancesM), LABELED_MARKER_SPACING);
  return {
    center: { lat: place.lat, lon: place.lon },
    zoom: Math.min(MAX_ZOOM, Math.max(PLACE_ZOOM, separatingZoom)),
  };
}

/** Fits `places` into `viewport`. */
export function getOverviewCamera(places: Place[], viewport: Viewport): MapCamera | null {
  if (places.length === 0) return null;
  const latitudes = places.map(({ lat }) => lat);
  const longitudes = places.map(({ lon }) => lon);
  const southwest = { lat: Math.min(...latitudes), lon: Math.min(...longitudes) };
  const northeast = { lat: Math.max(...latitudes), lon: Math.max(...longitudes) };
  const southeast = { lat: southwest.lat, lon: northeast.lon };
  const fitHeight = Math.max(MIN_FIT_HEIGHT, viewport.height - 2 * VERTICAL_PADDING);
  return {
    center: { lat: (southwest.lat + northeast.lat) / 2, lon: (southwest.lon + northeast.lon) / 2 },
    zoom: Math.min(
      places.length === 1 ? PLACE_ZOOM : MAX_ZOOM,
      getZoom(getDistanceM(southwest, southeast), viewport.width - 2 * HORIZONTAL_PADDING),
      getZoom(getDistanceM(northeast, southeast), fitHeight),
    ),
  };
}
