import type { MapProps, StyleSpecification } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { MapViewProps } from '../../platform-components';
import { getBasemapUrl } from './basemap-urls';
import { FALLBACK_BACKGROUND_COLORS } from './map-style';

/** MapLibre reports a failed style, but not a request that never completes. */
const LOAD_TIMEOUT_MS = 20_000;

type BasemapProps = Pick<MapProps, 'mapStyle' | 'onDidFinishLoadingMap' | 'onDidFailLoadingMap'>;

/** Returns the props that load the basemap. After a failure the map keeps a plain local style until it remounts. */
export function useBasemap({ detailLevel, colorScheme, onLoad, onLoadError }: MapViewProps): BasemapProps {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const reportStatus = useEffectEvent(() => (status === 'loaded' ? onLoad() : onLoadError()));

  useEffect(() => {
    if (status !== 'loading') {
      reportStatus();
      return undefined;
    }
    const timeoutId = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  const fallbackStyle = useMemo<StyleSpecification>(
    () => ({
      version: 8,
      sources: {},
      layers: [
        {
          id: 'background',
          type: 'background',
          paint: { 'background-color': FALLBACK_BACKGROUND_COLORS[colorScheme] },
        },
      ],
    }),
    [colorScheme],
  );

  return {
    mapStyle: status === 'failed' ? fallbackStyle : getBasemapUrl(detailLevel, colorScheme),
    // The fallback style also emits this event.
    onDidFinishLoadingMap: () =>
      setStatus((currentStatus) => (currentStatus === 'failed' ? 'failed' : 'loaded')),
    onDidFailLoadingMap: () => setStatus('failed'),
  };
}
