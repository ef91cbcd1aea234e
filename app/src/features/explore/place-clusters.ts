import { getDistanceM } from '@airport/domain/geography';
import type { Place } from '@airport/domain/places';

import { getZoom, MARKER_SPACING, MAX_ZOOM } from './map-scale';

/** Its marker is drawn at the first place, so no two clusters overlap. */
export type PlaceCluster = [Place, ...Place[]];

/** Groups the places whose markers would overlap at `zoom`. From `MAX_ZOOM`, each place has its own cluster. */
export function clusterPlaces(places: Place[], zoom: number): PlaceCluster[] {
  const clusters: PlaceCluster[] = [];
  for (const place of places) {
    const overlappingCluster = clusters.find(
      ([firstPlace]) => zoom < Math.min(MAX_ZOOM, getZoom(getDistanceM(firstPlace, place), MARKER_SPACING)),
    );
    if (overlappingCluster) overlappingCluster.push(place);
    else clusters.push([place]);
  }
  return clusters;
}
