import { type Board, boardSchema } from '@airport/domain/flights';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

export const BOARD_QUERY_KEY = ['board'];
export const FLIGHT_REFRESH_INTERVAL_MS = 60_000;

export interface FlightQueryOptions {
  isEnabled?: boolean;
  /** A failure shows no toast. Defaults to false. */
  isSilent?: boolean;
  /** When false, the data is requested only on focus and on reconnect. Defaults to true. */
  isPolling?: boolean;
}

export function useBoardQuery({
  isEnabled,
  isSilent,
  isPolling = true,
}: FlightQueryOptions = {}): ApiQuery<Board> {
  const { flights } = useApiClient();
  return useApiQuery({
    queryKey: BOARD_QUERY_KEY,
    fetchData: () => flights.getBoard(),
    persistenceSchema: boardSchema,
    failureMessage: isSilent ? undefined : 'Couldn’t update flights',
    refreshIntervalMs: isPolling ? FLIGHT_REFRESH_INTERVAL_MS : undefined,
    isEnabled,
  });
}
