import type { FareResults, FareSearch, NearbyFares } from '@airport/domain/fares';
import { MINUTE_MS } from '@airport/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './api-client';
import { ApiError } from './api-error';

export const FARE_LIFETIME_MS = 15 * MINUTE_MS;

/** Every fare request is billed, so unlike `useApiQuery` these repeat one only when the user asks. */
const METERED_QUERY_OPTIONS = {
  staleTime: FARE_LIFETIME_MS,
  gcTime: FARE_LIFETIME_MS,
  retry: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
} as const;

function ignoreMissingProvider(error: unknown): null {
  if (error instanceof ApiError && error.code === 'provider_not_configured') return null;
  throw error;
}

/** `data` is null when the server has no fare provider, which a retry cannot change. */
export function useFareQuery(search: FareSearch): UseQueryResult<FareResults | null> {
  const { fares } = useApiClient();
  return useQuery({
    queryKey: ['fares', search],
    queryFn: () => fares.searchFares(search).catch(ignoreMissingProvider),
    meta: { failureMessage: 'Couldn’t update fares' },
    ...METERED_QUERY_OPTIONS,
  });
}

export function useNearbyFaresQuery(search: FareSearch): UseQueryResult<NearbyFares> {
  const { fares } = useApiClient();
  return useQuery({
    queryKey: ['nearbyFares', search],
    queryFn: () => fares.getNearbyFares(search),
    ...METERED_QUERY_OPTIONS,
  });
}
