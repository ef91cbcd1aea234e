import {
  convertLinesToGeoJson,
  FALLBACK_BACKGROUND_COLORS,
  LINE_LAYERS,
  LINE_SOURCE_ID,
} from '@airport/app/src/platform/device/map/map-style';
import type { MapLine } from '@airport/app/src/platform/platform-components';
import { darkColors, lightColors } from '@airport/app/src/theme/colors';
import type { GeoJSON, LineString } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { LandState } from './use-land';

const EMPTY_COLLECTION: GeoJSON = { type: 'FeatureCollection', features: [] };

/** The ends of runway 10/28, from OurAirports. */
const RUNWAY: LineString = {
  type: 'LineString',
  coordinates: [
    [-64.983398, 18.336901],
    [-64.963303, 18.3377],
  ],
};

/** Returns a style that requests no tiles, glyphs or sprites. */
export function createMapStyle(
  colorScheme: 'light' | 'dark',
  land: LandState,
  lines: MapLine[],
): StyleSpecification {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  const backgroundColor =
    land.status === 'failed' ? FALLBACK_BACKGROUND_COLORS[colorScheme] : colors.mapWater;

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      land: { type: 'geojson', data: land.status === 'loaded' ? land.polygons : EMPTY_COLLECTION },
      runway: { type: 'geojson', data: land.status === 'loaded' ? RUNWAY : EMPTY_COLLECTION },
      [LINE_SOURCE_ID]: { type: 'geojson', data: convertLinesToGeoJson(lines) },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': backgroundColor } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.mapLand } },
      {
        id: 'runway',
        type: 'line',
        source: 'runway',
        minzoom: 9,
        paint: {
          'line-color': colors.textSecondary,
          'line-opacity': 0.6,
          'line-width': ['interpolate', ['exponential', 2], ['zoom'], 9, 1.5, 15, 20],
        },
      },
      ...(LINE_LAYERS as LayerSpecification[]),
    ],
  };
}
