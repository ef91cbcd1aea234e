import { type FlightLookup, flightLookupSchema } from '@airport/domain/flights';

import { useApiClient } from './api-client';
import type { FlightLookupRequest } from './flights-api';
import { type ApiQuery, useApiQuery } from './use-api-query';
import { FLIGHT_REFRESH_INTERVAL_MS, type FlightQueryOptions } from './use-board-query';

export function useFlightLookupQuery(
  request: FlightLookupRequest,
  { isEnabled, isSilent, isPolling = true }: FlightQueryOptions = {},
): ApiQuery<FlightLookup> {
  const { flights } = useApiClient();
  return useApiQuery({
    queryKey: ['flightLookup', request.flightNumber, request.departureDate],
    fetchData: () => flights.lookUpFlight(request),
    persistenceSchema: flightLookupSchema,
    failureMessage: isSilent ? undefined : 'Couldn’t look up the flight',
    refreshIntervalMs: isPolling ? FLIGHT_REFRESH_INTERVAL_MS : undefined,
    isEnabled,
  });
}
