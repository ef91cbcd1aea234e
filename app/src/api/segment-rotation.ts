import { type Board, findBoardLegs, type FlightLookup } from '@airport/domain/flights';
import {
  type FlightSegment,
  getSegmentFlightKey,
  type ItemDetails,
  resolveRotation,
} from '@airport/domain/trips';
import {
  matchQuery,
  type QueryCacheNotifyEvent,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase, useDatabaseWrite } from '../database/database-hooks';
import { listTripFlights } from '../database/saved-flight-repository';
import { saveTripItem } from '../database/trip-repository';
import { BOARD_QUERY_KEY } from './use-board-query';
import { getLookupQueryKey, LOOKUP_QUERY_NAME } from './use-flight-lookup-query';

/** Resolves the segment's rotation against the cached board and lookup. Sends no request. */
export function resolveCachedRotation(
  queryClient: QueryClient,
  segment: ItemDetails<FlightSegment>,
): number | null {
  const key = getSegmentFlightKey(segment);
  const boardFlights = queryClient.getQueryData<Board>(BOARD_QUERY_KEY)?.flights ?? [];
  const lookupLegs = queryClient.getQueryData<FlightLookup>(getLookupQueryKey(key))?.legs ?? [];
  const boardLegs = findBoardLegs(boardFlights, key.flightNumber, key.departureDate);
  return resolveRotation(segment, [...boardLegs, ...lookupLegs]);
}

function isFeedResponse(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || event.action.type !== 'success') return false;
  return [BOARD_QUERY_KEY, [LOOKUP_QUERY_NAME]].some((queryKey) => matchQuery({ queryKey }, event.query));
}

/** Corrects the stored rotations after each board or lookup response, for flights that were saved without the feed. */
export function useRotationCorrection(): void {
  const queryClient = useQueryClient();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (!isFeedResponse(event)) return;
        for (const { segment } of listTripFlights(database)) {
          const rotation = resolveCachedRotation(queryClient, segment);
          if (rotation === segment.rotation) continue;
          const record = { ...segment, rotation };
          writeDatabase((transaction) => saveTripItem(transaction, { kind: 'flight', record }));
        }
      }),
    [queryClient, database, writeDatabase],
  );
}
