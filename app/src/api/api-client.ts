import { createRequiredContext } from '../hooks/create-required-context';
import { createFlightsApi, createPositionSource, type FlightsApi, type PositionSource } from './flights-api';
import { createHttpClient } from './http-client';

export interface ApiClient {
  flights: FlightsApi;
  positionSource: PositionSource;
}

export const [ApiClientContext, useApiClient] = createRequiredContext<ApiClient>('ApiClient');

export function createApiClient(baseUrl: string): ApiClient {
  const sendRequest = createHttpClient(baseUrl);
  return {
    flights: createFlightsApi(sendRequest),
    positionSource: createPositionSource(sendRequest),
  };
}
