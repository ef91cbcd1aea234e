import type { Flight } from '@airport/domain/flights';

import { createApiClient } from '../../src/api/api-client';
import { ApiError } from '../../src/api/api-error';

export const SERVER_ERROR = new ApiError('unavailable', 'Provider request failed (status=503)');

export function buildBoard(flights: Flight[], fetchedAt = new Date().toISOString()) {
  return { flights, fetchedAt };
}

/** Every request is a Jest mock. Apart from the given board and two rates, it has no data. */
export function createFakeApiClient({ flights = [] }: { flights?: Flight[] } = {}) {
  return {
    flights: {
      getBoard: jest.fn(async () => buildBoard(flights)),
      lookUpFlight: jest
        .fn()
        .mockImplementation(async () => ({ legs: [], fetchedAt: new Date().toISOString() })),
    },
    hotelSearch: { searchHotels: jest.fn().mockResolvedValue([]) },
    fares: {
      searchFares: jest.fn().mockRejectedValue(SERVER_ERROR),
      getNearbyFares: jest.fn().mockRejectedValue(SERVER_ERROR),
      getFlightBookingUrl: createApiClient('http://127.0.0.1:9').fares.getFlightBookingUrl,
    },
    travel: {
      getRates: jest.fn().mockImplementation(async () => ({
        base: 'USD',
        rates: { USD: 1, EUR: 0.9 },
        fetchedAt: new Date().toISOString(),
      })),
      getWeather: jest.fn().mockImplementation(async () => ({
        observation: null,
        warnings: [],
        fetchedAt: new Date().toISOString(),
      })),
    },
    subscriptions: {
      putSubscription: jest.fn().mockResolvedValue(undefined),
      deleteSubscription: jest.fn().mockResolvedValue(undefined),
    },
    positionSource: { getPosition: jest.fn().mockResolvedValue(null) },
  };
}
