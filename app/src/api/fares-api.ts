import {
  type FareResults,
  fareResultsSchema,
  type FareSearch,
  type NearbyFares,
  nearbyFaresSchema,
} from '@airport/domain/fares';
import type { FlightKey } from '@airport/domain/flights';

import { createUrl, type SendRequest } from './http-client';

/** The provider takes about 10 s, and the server waits longer than that for it. */
const FARE_SEARCH_TIMEOUT_MS = 30_000;

export interface FaresApi {
  searchFares(search: FareSearch): Promise<FareResults>;
  getNearbyFares(search: FareSearch): Promise<NearbyFares>;
  /** Returns the URL that redirects to a seller of this flight, or to a live search. */
  getFlightBookingUrl(flightKey: FlightKey): string;
}

export function createFaresApi(sendRequest: SendRequest, baseUrl: string): FaresApi {
  const timeoutMs = FARE_SEARCH_TIMEOUT_MS;
  return {
    searchFares: (query) => sendRequest({ path: '/fares', query, schema: fareResultsSchema, timeoutMs }),
    getNearbyFares: (query) =>
      sendRequest({ path: '/fares/nearby-dates', query, schema: nearbyFaresSchema, timeoutMs }),
    getFlightBookingUrl: (flightKey) => createUrl(baseUrl, '/fares/book', { ...flightKey }),
  };
}
