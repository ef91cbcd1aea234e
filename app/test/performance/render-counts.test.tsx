import { MINUTE_MS } from '@airport/domain/time';

import { buildFlight } from '../../../domain/test/builders';
import * as statusPill from '../../src/components/status-pill';
import * as text from '../../src/components/text';
import { buildBoard } from '../fakes/fake-api-client';
import { pullToRefresh, renderBoard } from '../flights/board-actions';
import { insertTrip } from '../following/saved-flights';
import { advanceTime, openTab } from '../render-app';

function buildFlights() {
  return ['AA1', 'AA2', 'AA3', 'AA4', 'AA5'].map((number) => buildFlight({ number }));
}

afterEach(() => jest.restoreAllMocks());

it('renders one row when a refresh changes one flight', async () => {
  // Each row renders one pill.
  const renderPill = jest.spyOn(statusPill, 'StatusPill');
  const { apiClient } = await renderBoard(buildFlights());
  const newFlights = buildFlights();
  newFlights[2] = buildFlight({ number: 'AA3', status: 'cancelled' });
  apiClient.flights.getBoard.mockResolvedValue(buildBoard(newFlights));
  renderPill.mockClear();

  await pullToRefresh();

  expect(renderPill.mock.calls.map(([props]) => props.label)).toEqual(['Cancelled']);
});

it('renders no hidden screen on a minute tick', async () => {
  const renderText = jest.spyOn(text, 'Text');
  await renderBoard(buildFlights(), { seedDatabase: insertTrip });
  await openTab('Trips');
  await openTab('Tools');
  // Explore is the one tab that shows no time.
  await openTab('Explore');
  await advanceTime(MINUTE_MS / 2);
  expect(renderText).toHaveBeenCalled();
  renderText.mockClear();

  await advanceTime(MINUTE_MS);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([]);
});
