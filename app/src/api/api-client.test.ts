import { buildFlight } from '../../../domain/test/builders';
import { createApiClient } from './api-client';

const apiClient = createApiClient('http://127.0.0.1:9/');

function stubResponse(status: number, body: string) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status, headers: new Headers(), text: async () => body } as Response);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('encodes query parameters', async () => {
  const fetchMock = stubResponse(200, '{"legs":[],"fetchedAt":"2027-01-10T17:12:00Z"}');

  await apiClient.flights.lookUpFlight({ flightNumber: 'A&B#1', departureDate: '2027-01-10' });

  expect(fetchMock.mock.calls[0][0]).toBe(
    'http://127.0.0.1:9/flights/lookup?flightNumber=A%26B%231&departureDate=2027-01-10',
  );
});

it('ignores fields that a newer server adds', async () => {
  stubResponse(
    200,
    JSON.stringify({
      flights: [{ ...buildFlight(), wifi: true }],
      fetchedAt: '2027-01-10T17:12:00Z',
      notice: 'x',
    }),
  );

  await expect(apiClient.flights.getBoard()).resolves.toEqual({
    flights: [buildFlight()],
    fetchedAt: '2027-01-10T17:12:00Z',
  });
});

it('lists a flight with an unknown status as scheduled, without live data', async () => {
  stubResponse(
    200,
    JSON.stringify({
      flights: [{ ...buildFlight(), status: 'returnedToGate' }],
      fetchedAt: '2027-01-10T17:12:00Z',
    }),
  );

  const { flights } = await apiClient.flights.getBoard();

  expect(flights).toMatchObject([{ number: 'AA943', status: 'scheduled', hasLiveData: false }]);
});

it('resolves to null when the server knows no position', async () => {
  stubResponse(404, '{"error":{"code":"not_found","message":"No position"}}');

  await expect(apiClient.positionSource.getPosition('AAL943')).resolves.toBeNull();
});

it.each([
  [429, '{"error":{"code":"rate_limited","message":"Too many requests"}}', 'rateLimited'],
  [503, '{"error":{"code":"unavailable","message":"Provider failed"}}', 'unavailable'],
  [200, '<html>Accept the Wi-Fi terms</html>', 'invalidResponse'],
  [404, '<html>Not found</html>', 'invalidResponse'],
  [200, '{"callsign":"AAL943"}', 'invalidResponse'],
])('rejects status %i with body %s as %s', async (status, body, kind) => {
  stubResponse(status, body);

  await expect(apiClient.positionSource.getPosition('AAL943')).rejects.toMatchObject({ kind });
});

it('times out after 10 s', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
    );

  const boardPromise = apiClient.flights.getBoard();
  jest.advanceTimersByTime(10_000);

  await expect(boardPromise).rejects.toMatchObject({ kind: 'timeout' });
});
