import type { Coordinates } from '@airport/domain/geography';
import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection, LineString } from 'geojson';

import type { MapLine } from '../../platform-components';

export const LINE_SOURCE_ID = 'app-lines';

/** The background when the basemap is unavailable. */
export const FALLBACK_BACKGROUND_COLORS = { light: '#DDE2E8', dark: '#20262E' } as const;

export const LINE_LAYERS: LineLayerSpecification[] = [
  {
    id: 'app-dotted-lines',
    type: 'line',
    source: LINE_SOURCE_ID,
    filter: ['get', 'isDotted'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 3, 'line-dasharray': [0.1, 2.4] },
  },
  {
    id: 'app-solid-lines',
    type: 'line',
    source: LINE_SOURCE_ID,
    filter: ['!', ['get', 'isDotted']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 3.5 },
  },
];

export function convertToLngLat({ lat, lon }: Coordinates): [longitude: number, latitude: number] {
  return [lon, lat];
}

/** Omits lines with fewer than 2 points, which are invalid GeoJSON. */
export function convertLinesToGeoJson(lines: MapLine[]): FeatureCollection<LineString> {
  return {
    type: 'FeatureCollection',
    features: lines
      .filter(({ points }) => points.length >= 2)
      .map(({ points, color, isDotted = false }) => ({
        type: 'Feature',
        properties: { color, isDotted },
        geometry: { type: 'LineString', coordinates: points.map(convertToLngLat) },
      })),
  };
}
