import { type Board, boardSchema } from '@airport/domain/flights';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

export const FLIGHT_REFRESH_INTERVAL_MS = 60_000;

export function useBoardQuery({ isEnabled }: { isEnabled?: boolean } = {}): ApiQuery<Board> {
  const { flights } = useApiClient();
  return useApiQuery({
    queryKey: ['board'],
    fetchData: () => flights.getBoard(),
    persistenceSchema: boardSchema,
    failureMessage: 'Couldn’t update flights',
    refreshIntervalMs: FLIGHT_REFRESH_INTERVAL_MS,
    isEnabled,
  });
}
