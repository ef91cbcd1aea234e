import { lazy, type ReactElement, Suspense } from 'react';

import type { MapViewProps } from '../../platform-components';

// MapLibre is evaluated when the first map mounts, not at app start.
const MapLibreMapView = lazy(async () => ({
  default: (await import('./maplibre-map-view')).MapLibreMapView,
}));

export function MapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapLibreMapView {...props} />
    </Suspense>
  );
}
