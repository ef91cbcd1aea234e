import { createRequiredContext } from '../hooks/create-required-context';
import { createFaresApi, type FaresApi } from './fares-api';
import { createFlightsApi, createPositionSource, type FlightsApi, type PositionSource } from './flights-api';
import { createHttpClient } from './http-client';
import { createSubscriptionsApi, type SubscriptionsApi } from './subscriptions-api';
import { createHotelSearch, createTravelApi, type HotelSearch, type TravelApi } from './travel-api';

export interface ApiClient {
  flights: FlightsApi;
  positionSource: PositionSource;
  hotelSearch: HotelSearch;
  fares: FaresApi;
  travel: TravelApi;
  subscriptions: SubscriptionsApi;
}

export const [ApiClientContext, useApiClient] = createRequiredContext<ApiClient>('ApiClient');

export function createApiClient(baseUrl: string): ApiClient {
  const sendRequest = createHttpClient(baseUrl);
  return {
    flights: createFlightsApi(sendRequest),
    positionSource: createPositionSource(sendRequest),
    hotelSearch: createHotelSearch(sendRequest),
    fares: createFaresApi(sendRequest, baseUrl),
    travel: createTravelApi(sendRequest),
    subscriptions: createSubscriptionsApi(sendRequest),
  };
}
