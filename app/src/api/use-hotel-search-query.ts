import type { Hotel, HotelSearchRequest } from '@airport/domain/hotels';
import { MINUTE_MS } from '@airport/domain/time';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

const HOTEL_STALE_TIME_MS = 15 * MINUTE_MS;

export function useHotelSearchQuery(
  request: HotelSearchRequest,
  { isEnabled }: { isEnabled: boolean },
): ApiQuery<Hotel[]> {
  const { hotelSearch } = useApiClient();
  return useApiQuery({
    queryKey: ['hotels', request.q, request.airportCode, request.checkIn, request.checkOut],
    fetchData: () => hotelSearch.searchHotels(request),
    staleTimeMs: HOTEL_STALE_TIME_MS,
    isEnabled,
  });
}
