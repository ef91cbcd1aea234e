import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { MapMarker, MapViewProps } from '../../platform-components';
import { convertLinesToGeoJson, convertToLngLat, LINE_LAYERS, LINE_SOURCE_ID } from './map-style';
import { useAnimatedCoordinates } from './use-animated-coordinates';
import { useBasemap } from './use-basemap';

const DEFAULT_CAMERA = { center: HOME_AIRPORT, zoom: 9 };
const ATTRIBUTION_MARGIN = 8;

/** On Android, `userInteraction` is also true for the app's own camera animations. */
function isUserGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

function AnimatedMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactElement {
  const coordinates = useAnimatedCoordinates(marker.coordinates, marker.transitionDurationMs ?? 0);
  return (
    <Marker id={marker.id} lngLat={convertToLngLat(coordinates)} style={{ zIndex }} onPress={marker.onPress}>
      {marker.content}
    </Marker>
  );
}

export function MapLibreMapView(props: MapViewProps): ReactElement {
  const { camera, insets, markers, lines, isInteractive, onUserGesture } = props;
  const basemapProps = useBasemap(props);
  const lineData = useMemo(() => convertLinesToGeoJson(lines), [lines]);
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [initialViewState] = useState(() => {
    const { center, zoom } = camera ?? DEFAULT_CAMERA;
    return { center: convertToLngLat(center), zoom, padding: insets };
  });

  // The camera moves imperatively, because clearing its props would send an empty stop during the user's gesture.
  const getTransitionDurationMs = useEffectEvent(() => props.cameraTransitionDurationMs);
  const { lat, lon } = camera?.center ?? {};
  const zoom = camera?.zoom;
  useEffect(() => {
    if (isStyleLoaded && lat !== undefined && lon !== undefined) {
      const padding = { top: insets.top, bottom: insets.bottom };
      cameraRef.current?.easeTo({ center: [lon, lat], zoom, padding, duration: getTransitionDurationMs() });
    }
  }, [isStyleLoaded, lat, lon, zoom, insets.top, insets.bottom]);

  return (
    <Map
      {...basemapProps}
      testID="map"
      style={StyleSheet.absoluteFill}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution
      attributionPosition={{
        bottom: Math.round(insets.bottom) + ATTRIBUTION_MARGIN,
        right: ATTRIBUTION_MARGIN,
      }}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionDidChange={({ nativeEvent }) => props.onZoomChange?.(nativeEvent.zoom)}
      onRegionWillChange={({ nativeEvent }) => {
        if (isUserGesture(nativeEvent)) {
          onUserGesture?.();
        }
      }}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      <GeoJSONSource id={LINE_SOURCE_ID} data={lineData}>
        {LINE_LAYERS.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map((marker, index) => (
        <AnimatedMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </Map>
  );
}
