import { useAnimatedCoordinates } from '@airport/app/src/platform/device/map/use-animated-coordinates';
import type { MapMarker as MapMarkerModel } from '@airport/app/src/platform/platform-components';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface MapMarkerProps {
  map: MapLibreMap;
  marker: MapMarkerModel;
  zIndex: number;
}

/** The portal keeps the app's contexts, such as the theme, available to the marker's content. */
export function MapMarker({ map, marker, zIndex }: MapMarkerProps): ReactElement {
  const { lat, lon } = useAnimatedCoordinates(marker.coordinates, marker.transitionDurationMs ?? 0);
  const [mapLibreMarker] = useState(
    () => new Marker({ element: document.createElement('div'), subpixelPositioning: true }),
  );

  useEffect(() => {
    mapLibreMarker.setLngLat([lon, lat]);
  }, [mapLibreMarker, lat, lon]);

  useEffect(() => {
    mapLibreMarker.getElement().style.setProperty('z-index', String(zIndex));
  }, [mapLibreMarker, zIndex]);

  useEffect(() => {
    mapLibreMarker.addTo(map);
    // The content supplies its own role and label.
    mapLibreMarker.getElement().removeAttribute('role');
    mapLibreMarker.getElement().removeAttribute('aria-label');
    return () => {
      mapLibreMarker.remove();
    };
  }, [mapLibreMarker, map]);

  return createPortal(
    <div data-testid={`map-marker-${marker.id}`} data-coordinates={`${lat},${lon}`} onClick={marker.onPress}>
      {marker.content}
    </div>,
    mapLibreMarker.getElement(),
  );
}
