import { buildFlight } from '../../../domain/test/builders';
import { saveCachedResponse } from '../../src/database/response-cache-repository';
import { MapView } from '../../src/platform/device/map/map-view';
import { buildBoard, createFakeApiClient } from '../fakes/fake-api-client';
import { getRowLabels } from '../flights/board-actions';
import { openTab, renderApp } from '../render-app';

// Every test in this file fails if the app evaluates one of these modules.
jest.mock('../../../domain/src/airports/airports.json', () => {
  throw new Error('The airport table was loaded at cold start');
});
jest.mock('../../../domain/src/cities/cities.json', () => {
  throw new Error('The city table was loaded at cold start');
});
jest.mock('@maplibre/maplibre-react-native', () => {
  throw new Error('MapLibre was loaded at cold start');
});

async function startWithCachedBoard() {
  const apiClient = createFakeApiClient();
  const pendingResponse = new Promise<never>(() => {});
  apiClient.flights.getBoard.mockReturnValue(pendingResponse);
  apiClient.travel.getRates.mockReturnValue(pendingResponse);
  apiClient.travel.getWeather.mockReturnValue(pendingResponse);
  await renderApp({
    apiClient,
    components: { MapView },
    seedDatabase: (database) => saveCachedResponse(database, 'board', buildBoard([buildFlight()])),
  });
}

it('shows the cached flights on Home before any response', async () => {
  await startWithCachedBoard();

  expect(getRowLabels()).toEqual([expect.stringContaining('AA 943')]);
});

it('shows the cached board before any response', async () => {
  await startWithCachedBoard();

  await openTab('Flights');

  expect(getRowLabels()).toEqual([expect.stringContaining('AA 943')]);
});
