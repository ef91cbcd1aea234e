import type { Coordinates } from '@airport/domain/geography';
import { type DistanceOrigin, getDistanceOrigin } from '@airport/domain/places';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '../../platform/platform-context';
import type { LocationService } from '../../platform/platform-services';

/** Without a signal, the system may never answer. */
const FIX_TIMEOUT_MS = 15_000;
const FIX_STALE_TIME_MS = 60_000;

export type LocationStatus = 'loading' | 'undetermined' | 'denied' | 'noFix' | 'located';

export interface DistanceOriginState {
  status: LocationStatus;
  /** Defined when `status` is "located". */
  origin: DistanceOrigin | undefined;
  requestPermission: () => void;
  retryFix: () => void;
}

function getCoordinatesWithTimeout(location: LocationService): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix after ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    location
      .getCoordinates()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Prompts only through `requestPermission`, and reads the location only while the calling screen is focused. */
export function useDistanceOrigin(): DistanceOriginState {
  const { location } = usePlatformServices();
  const isFocused = useIsFocused();

  // The user can change the permission in the system settings, so it is read on every return to the app.
  const permissionQuery = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    enabled: isFocused,
  });
  const isGranted = permissionQuery.data === 'granted';

  const originQuery = useQuery({
    queryKey: ['distanceOrigin'],
    queryFn: async () => getDistanceOrigin(await getCoordinatesWithTimeout(location)),
    networkMode: 'always',
    enabled: isFocused && isGranted,
    staleTime: FIX_STALE_TIME_MS,
  });

  const permissionRequest = useMutation({
    mutationFn: () => location.requestPermission(),
    networkMode: 'always',
    onSettled: () => permissionQuery.refetch(),
  });

  function getStatus(): LocationStatus {
    if (permissionQuery.data === undefined) return permissionQuery.isError ? 'undetermined' : 'loading';
    if (permissionQuery.data !== 'granted') return permissionQuery.data;
    if (originQuery.data) return 'located';
    return originQuery.isError ? 'noFix' : 'loading';
  }

  return {
    status: getStatus(),
    origin: isGranted ? originQuery.data : undefined,
    requestPermission: () => permissionRequest.mutate(),
    retryFix: () => void originQuery.refetch(),
  };
}
