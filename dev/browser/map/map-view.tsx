import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapViewProps } from '@airport/app/src/platform/platform-components';
import { HOME_AIRPORT } from '@airport/domain/airports';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { createMapStyle } from './create-map-style';
import { IslandLabels } from './island-labels';
import { MapMarker } from './map-marker';
import { useLand } from './use-land';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

const DEFAULT_CAMERA = { center: HOME_AIRPORT, zoom: 9 };

export function MapView(props: MapViewProps): ReactElement {
  const { camera, insets, colorScheme, markers, lines, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isRendering, setIsRendering] = useState(true);
  const land = useLand();

  const createMap = useEffectEvent((container: HTMLElement) => {
    const { center, zoom } = camera ?? DEFAULT_CAMERA;
    const createdMap = new MapLibreMap({
      container,
      style: createMapStyle(colorScheme, land, lines),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    return createdMap.jumpTo({
      center: [center.lon, center.lat],
      zoom,
      padding: { ...insets, left: 0, right: 0 },
    });
  });
  const reportUserGesture = useEffectEvent(() => props.onUserGesture?.());
  const reportZoom = useEffectEvent((zoom: number) => props.onZoomChange?.(zoom));
  const reportLoadResult = useEffectEvent(() =>
    land.status === 'loaded' ? props.onLoad() : props.onLoadError(),
  );
  const getTransitionDurationMs = useEffectEvent(() => props.cameraTransitionDurationMs);

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const createdMap = createMap(containerRef.current);
    createdMap.on('load', () => setMap(createdMap));
    createdMap.on('moveend', () => reportZoom(createdMap.getZoom()));
    createdMap.on('dataloading', () => setIsRendering(true));
    createdMap.on('idle', () => setIsRendering(false));
    createdMap.on('movestart', ({ originalEvent }) => {
      setIsRendering(true);
      if (originalEvent) {
        reportUserGesture();
      }
    });
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(createMapStyle(colorScheme, land, lines));
  }, [map, colorScheme, land, lines]);

  useEffect(() => {
    if (map && land.status !== 'loading') {
      reportLoadResult();
    }
  }, [map, land.status]);

  const { lat, lon } = camera?.center ?? {};
  const zoom = camera?.zoom;
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) {
      const padding = { top: insets.top, bottom: insets.bottom, left: 0, right: 0 };
      map?.easeTo({ center: [lon, lat], zoom, padding, duration: getTransitionDurationMs() });
    }
  }, [map, lat, lon, zoom, insets.top, insets.bottom]);

  return (
    <div
      data-testid="map"
      data-rendering={isRendering || land.status === 'loading'}
      style={{ position: 'absolute', inset: 0, zIndex: 0, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      {/* Without a rotation, headless Chromium omits a strip of the canvas when an opaque view overlaps it. */}
      <div ref={containerRef} style={{ height: '100%', rotate: '0.001deg' }} />
      {map && land.status === 'loaded' && <IslandLabels map={map} colorScheme={colorScheme} />}
      {map &&
        markers.map((marker, index) => (
          <MapMarker key={marker.id} map={map} marker={marker} zIndex={index + 1} />
        ))}
    </div>
  );
}
