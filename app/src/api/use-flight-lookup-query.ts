import { type FlightLookup, flightLookupSchema } from '@airport/domain/flights';
import { HOUR_MS } from '@airport/domain/time';

import { useApiClient } from './api-client';
import type { FlightLookupRequest } from './flights-api';
import { type ApiQuery, useApiQuery } from './use-api-query';
import { FLIGHT_REFRESH_INTERVAL_MS, type FlightQueryOptions } from './use-board-query';

export const LOOKUP_QUERY_NAME = 'flightLookup';

export function getLookupQueryKey({ flightNumber, departureDate }: FlightLookupRequest): string[] {
  return [LOOKUP_QUERY_NAME, flightNumber, departureDate];
}

export function useFlightLookupQuery(
  request: FlightLookupRequest,
  { isEnabled, isSilent, isPolling = true }: FlightQueryOptions = {},
): ApiQuery<FlightLookup> {
  const { flights } = useApiClient();
  return useApiQuery({
    queryKey: getLookupQueryKey(request),
    fetchData: () => flights.lookUpFlight(request),
    persistenceSchema: flightLookupSchema,
    failureMessage: isSilent ? undefined : 'Couldn’t look up the flight',
    refreshIntervalMs: isPolling ? FLIGHT_REFRESH_INTERVAL_MS : undefined,
    staleTimeMs: isPolling ? undefined : HOUR_MS,
    isEnabled,
  });
}
