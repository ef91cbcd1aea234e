import { useEffect, useState } from 'react';

import { useIsOffline } from '../../api/use-is-offline';
import type { MapViewProps } from '../../platform/platform-components';

/** MapLibre may report nothing when tiles fail, so a slow load counts as a failure until it completes. */
const BASEMAP_TIMEOUT_MS = 10_000;

interface BasemapStatus {
  problem: 'Offline' | 'Map unavailable' | undefined;
  /** Pass to `MapView`. */
  loadHandlers: Pick<MapViewProps, 'onLoad' | 'onLoadError'>;
  /** The `key` of `MapView`. It changes when the connection returns after a failure, which loads the map again. */
  mapKey: number;
}

export function useBasemapStatus(): BasemapStatus {
  const isOffline = useIsOffline();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [mapKey, setMapKey] = useState(0);
  const [wasOffline, setWasOffline] = useState(isOffline);

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && loadState === 'failed') {
      setLoadState('loading');
      setMapKey(mapKey + 1);
    }
  }

  useEffect(() => {
    if (loadState !== 'loading') return;
    const timer = setTimeout(() => setLoadState('failed'), BASEMAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadState]);

  const loadProblem = loadState === 'failed' ? 'Map unavailable' : undefined;
  return {
    problem: isOffline ? 'Offline' : loadProblem,
    loadHandlers: { onLoad: () => setLoadState('loaded'), onLoadError: () => setLoadState('failed') },
    mapKey,
  };
}
