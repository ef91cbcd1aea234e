import type { FareResults, FareSearch, NearbyFares } from '@airport/domain/fares';
import { MINUTE_MS } from '@airport/domain/time';

import { useApiClient } from './api-client';
import { ApiError } from './api-error';
import { type ApiQuery, useApiQuery } from './use-api-query';

export const FARE_LIFETIME_MS = 15 * MINUTE_MS;

function getSearchKey(search: FareSearch): (string | number | undefined)[] {
  const { originCode, destinationCode, departureDate, returnDate, passengerCount } = search;
  return [originCode, destinationCode, departureDate, returnDate, passengerCount];
}

function ignoreMissingProvider(error: unknown): null {
  if (error instanceof ApiError && error.code === 'provider_not_configured') return null;
  throw error;
}

/** `data` is null when the server has no fare provider, which a retry cannot change. */
export function useFareQuery(search: FareSearch): ApiQuery<FareResults | null> {
  const { fares } = useApiClient();
  return useApiQuery({
    queryKey: ['fares', ...getSearchKey(search)],
    fetchData: () => fares.searchFares(search).catch(ignoreMissingProvider),
    failureMessage: 'Couldn’t update fares',
    staleTimeMs: FARE_LIFETIME_MS,
    isMetered: true,
  });
}

export function useNearbyFaresQuery(search: FareSearch): ApiQuery<NearbyFares> {
  const { fares } = useApiClient();
  return useApiQuery({
    queryKey: ['nearbyFares', ...getSearchKey(search)],
    fetchData: () => fares.getNearbyFares(search),
    staleTimeMs: FARE_LIFETIME_MS,
    isMetered: true,
  });
}
