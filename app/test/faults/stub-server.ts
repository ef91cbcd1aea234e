import { createApiClient } from '../../src/api/api-client';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { DEFAULT_NOW } from '../render-app';

interface StubResponse {
  body: string;
  headers?: Record<string, string>;
}

export function createBoardResponse(flights: object[], addedFields: object = {}): StubResponse {
  return {
    body: JSON.stringify({ flights, fetchedAt: DEFAULT_NOW, ...addedFields }),
    headers: { date: new Date(DEFAULT_NOW).toUTCString() },
  };
}

/** Requests the board with the app's own HTTP client, whose `fetch` answers 200 with the result of `respond`. */
export function createStubServer(initialResponse: StubResponse) {
  const respond = jest.fn(async () => initialResponse);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => {
    const { body, headers } = await respond();
    return { status: 200, headers: new Headers(headers), text: async () => body } as Response;
  });
  const apiClient = createFakeApiClient();
  apiClient.flights.getBoard.mockImplementation(createApiClient('http://127.0.0.1:9').flights.getBoard);
  return { apiClient, respond };
}
