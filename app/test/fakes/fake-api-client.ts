import type { Flight } from '@airport/domain/flights';

import { ApiError } from '../../src/api/api-error';

export const SERVER_ERROR = new ApiError('unavailable', 'Provider request failed (status=503)');

export function buildBoard(flights: Flight[], fetchedAt = new Date().toISOString()) {
  return { flights, fetchedAt };
}

/** Every method is a Jest mock that answers with no data, except for the given board. */
export function createFakeApiClient({ flights = [] }: { flights?: Flight[] } = {}) {
  return {
    flights: {
      getBoard: jest.fn(async () => buildBoard(flights)),
      lookUpFlight: jest
        .fn()
        .mockImplementation(async () => ({ legs: [], fetchedAt: new Date().toISOString() })),
    },
    positionSource: { getPosition: jest.fn().mockResolvedValue(null) },
  };
}
