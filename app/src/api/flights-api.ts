import {
  type Board,
  boardSchema,
  type FlightKey,
  type FlightLookup,
  flightLookupSchema,
  type Position,
  positionSchema,
} from '@airport/domain/flights';

import { isApiError } from './api-error';
import type { SendRequest } from './http-client';

export type FlightLookupRequest = Pick<FlightKey, 'flightNumber' | 'departureDate'>;

export interface FlightsApi {
  getBoard(): Promise<Board>;
  lookUpFlight(request: FlightLookupRequest): Promise<FlightLookup>;
}

export interface PositionSource {
  /** Resolves to null when no position is known. */
  getPosition(callsign: string): Promise<Position | null>;
}

export function createFlightsApi(sendRequest: SendRequest): FlightsApi {
  return {
    getBoard: () => sendRequest({ path: '/flights', schema: boardSchema }),
    lookUpFlight: ({ flightNumber, departureDate }) =>
      sendRequest({
        path: '/flights/lookup',
        query: { flightNumber, departureDate },
        schema: flightLookupSchema,
      }),
  };
}

export function createPositionSource(sendRequest: SendRequest): PositionSource {
  return {
    async getPosition(callsign) {
      try {
        return await sendRequest({ path: '/positions', query: { callsign }, schema: positionSchema });
      } catch (error) {
        if (isApiError(error, 'notFound')) return null;
        throw error;
      }
    },
  };
}
