import {
  type Board,
  boardSchema,
  type FlightKey,
  type FlightLookup,
  flightLegSchema,
  flightLookupSchema,
  flightSchema,
  flightStatusSchema,
  type Position,
  positionSchema,
} from '@airport/domain/flights';
import { z } from 'zod';

import { isApiError } from './api-error';
import type { SendRequest } from './http-client';
import { synchronizeClock } from './server-clock';

export type FlightLookupRequest = Pick<FlightKey, 'flightNumber' | 'departureDate'>;

export interface FlightsApi {
  getBoard(): Promise<Board>;
  lookUpFlight(request: FlightLookupRequest): Promise<FlightLookup>;
}

export interface PositionSource {
  /** Resolves to null when no position is known. */
  getPosition(callsign: string): Promise<Position | null>;
}

/** A newer server can send a status that this release does not know. That flight is listed without a live status. */
function replaceUnknownStatus(row: unknown): unknown {
  const hasUnknownStatus =
    typeof row === 'object' &&
    row !== null &&
    'status' in row &&
    !flightStatusSchema.safeParse(row.status).success;
  return hasUnknownStatus ? { ...row, status: 'scheduled', hasLiveData: false } : row;
}

const boardResponseSchema = boardSchema.extend({
  flights: z.array(z.preprocess(replaceUnknownStatus, flightSchema)),
});
const lookupResponseSchema = flightLookupSchema.extend({
  legs: z.array(z.preprocess(replaceUnknownStatus, flightLegSchema)),
});

export function createFlightsApi(sendRequest: SendRequest): FlightsApi {
  return {
    getBoard: () =>
      sendRequest({ path: '/flights', schema: boardResponseSchema, onHeaders: synchronizeClock }),
    lookUpFlight: ({ flightNumber, departureDate }) =>
      sendRequest({
        path: '/flights/lookup',
        query: { flightNumber, departureDate },
        schema: lookupResponseSchema,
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
