import {
  findBoardLeg,
  type FlightKey,
  flightLookupSchema,
  type FlightLookup,
  isFlightNear,
  isLegOver,
  usesHomeAirport,
} from '@airport/domain/flights';
import { useIsFocused } from '@react-navigation/native';
import { useQueries, type UseQueryOptions } from '@tanstack/react-query';

import { useDatabase } from '../database/database-hooks';
import { getCachedResponse, saveCachedResponse } from '../database/response-cache-repository';
import type { SavedFlight } from '../database/saved-flight-repository';
import { useApiClient } from './api-client';
import { FLIGHT_REFRESH_INTERVAL_MS, useBoardQuery } from './use-board-query';
import { type ObservedLeg, selectNewestObservation } from './use-flight-leg-query';
import { getLookupQueryKey } from './use-flight-lookup-query';

function getLookupCacheKey(key: FlightKey): string {
  return getLookupQueryKey(key).join('/');
}

/**
 * Returns the newest observation of each of `savedFlights`, by index. Shares its cache with `useFlightLegQuery`.
 * A flight that the board does not list is looked up, without a failure toast: repeatedly while it is near, and
 * otherwise only if nothing else is known about it.
 */
export function useFlightObservations(
  savedFlights: SavedFlight[],
  nowMs: number,
): (ObservedLeg | undefined)[] {
  const { flights: flightsApi } = useApiClient();
  const database = useDatabase();
  const { data: board, hasFailed: hasBoardFailed } = useBoardQuery();

  function createLookupOptions({ key, tripFlight }: SavedFlight): UseQueryOptions<FlightLookup> {
    const queryKey = getLookupQueryKey(key);
    const cacheKey = getLookupCacheKey(key);
    const isNear = isFlightNear(key, nowMs);
    const canBeOnBoard = board
      ? findBoardLeg(board.flights, key) !== undefined
      : usesHomeAirport(key) && !hasBoardFailed;
    return {
      queryKey,
      queryFn: async () => {
        const lookup = await flightsApi.lookUpFlight(key);
        saveCachedResponse(database, cacheKey, lookup);
        return lookup;
      },
      initialData: () => getCachedResponse(database, cacheKey, flightLookupSchema),
      initialDataUpdatedAt: 0,
      enabled: !canBeOnBoard && (isNear || !tripFlight),
      staleTime: isNear ? FLIGHT_REFRESH_INTERVAL_MS : Infinity,
      refetchInterval: ({ state }) =>
        isNear && !state.data?.legs.every((leg) => isLegOver(leg, nowMs)) && FLIGHT_REFRESH_INTERVAL_MS,
    };
  }

  // The legs of one number and date share a lookup, and `useQueries` takes each query key once.
  const optionsByCacheKey = new Map<string, UseQueryOptions<FlightLookup>>();
  for (const savedFlight of savedFlights) {
    const cacheKey = getLookupCacheKey(savedFlight.key);
    if (!optionsByCacheKey.get(cacheKey)?.enabled)
      optionsByCacheKey.set(cacheKey, createLookupOptions(savedFlight));
  }
  const cacheKeys = [...optionsByCacheKey.keys()];
  const lookupQueries = useQueries({
    queries: [...optionsByCacheKey.values()],
    subscribed: useIsFocused(),
  });

  return savedFlights.map(({ id, key }) => {
    const boardLeg = board && findBoardLeg(board.flights, key);
    const lookup = lookupQueries[cacheKeys.indexOf(getLookupCacheKey(key))]?.data;
    const lookupLeg = lookup?.legs.find((leg) => leg.id === id);
    return selectNewestObservation([
      boardLeg && { leg: boardLeg, fetchedAt: board.fetchedAt },
      lookup && lookupLeg && { leg: lookupLeg, fetchedAt: lookup.fetchedAt },
    ]);
  });
}
