import { darkColors, lightColors } from '@airport/app/src/theme/colors';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';

import { MapMarker } from './map-marker';

const ISLAND_LABELS = [
  { name: 'Cuba', lat: 21.75, lon: -78.6, minZoom: 3.5 },
  { name: 'Hispaniola', lat: 18.95, lon: -70.9, minZoom: 3.5 },
  { name: 'Puerto Rico', lat: 18.22, lon: -66.45, minZoom: 5 },
  { name: 'St. Croix', lat: 17.58, lon: -64.76, minZoom: 5.5 },
  { name: 'St. Martin', lat: 17.97, lon: -63.2, minZoom: 6.5 },
  { name: 'Vieques', lat: 18.05, lon: -65.43, minZoom: 7.5 },
  { name: 'Culebra', lat: 18.37, lon: -65.29, minZoom: 8 },
  { name: 'Tortola', lat: 18.43, lon: -64.63, minZoom: 8 },
  { name: 'St. John', lat: 18.338, lon: -64.74, minZoom: 8.5 },
  { name: 'St. Thomas', lat: 18.353, lon: -64.93, minZoom: 9.5 },
];

interface IslandLabelsProps {
  map: MapLibreMap;
  colorScheme: 'light' | 'dark';
}

/** Labels are DOM markers, since a symbol layer would need glyph files. */
export function IslandLabels({ map, colorScheme }: IslandLabelsProps): ReactElement[] {
  const subscribeToZoom = useCallback((onChange: () => void) => map.on('zoom', onChange).unsubscribe, [map]);
  const zoom = useSyncExternalStore(subscribeToZoom, () => map.getZoom());
  const { textSecondary } = colorScheme === 'dark' ? darkColors : lightColors;
  const style = { color: textSecondary, font: '12px Inter_500Medium, Inter_400Regular, system-ui' };

  return ISLAND_LABELS.filter(({ minZoom }) => zoom >= minZoom).map(({ name, lat, lon }) => (
    <MapMarker
      key={name}
      map={map}
      zIndex={0}
      marker={{
        id: name,
        coordinates: { lat, lon },
        content: (
          <span aria-hidden style={style}>
            {name}
          </span>
        ),
      }}
    />
  ));
}
