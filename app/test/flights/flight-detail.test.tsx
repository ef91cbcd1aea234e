import { screen } from '@testing-library/react-native';

import { buildFlight, buildLeg } from '../../../domain/test/builders';
import { buildBoard } from '../fakes/fake-api-client';
import { advanceTime, pressElement } from '../render-app';
import { openFirstFlight, renderBoard } from './board-actions';

const REFRESH_WAIT_MS = 61_000;

async function renderDetail(flight = buildFlight()) {
  const app = await renderBoard([flight]);
  await openFirstFlight();
  return app;
}

it('shows the times of both airports, each in its own zone', async () => {
  await renderDetail();

  expect(screen.getByLabelText('From Miami, 9:50 AM EST')).toBeOnTheScreen();
  expect(screen.getByLabelText('To St. Thomas, 1:30 PM AST')).toBeOnTheScreen();
});

it('withholds an arrival time that predates a delay of the departure', async () => {
  const otherAirport = {
    timeZone: 'America/New_York',
    scheduled: '2027-01-10T14:50:00Z',
    estimated: '2027-01-10T17:50:00Z',
  };

  await renderDetail(buildFlight({ otherAirport }));

  expect(screen.getByLabelText('To St. Thomas, No new time yet')).toBeOnTheScreen();
});

it('shows the gate, belt, aircraft and codeshares', async () => {
  await renderDetail(
    buildFlight({
      gate: '4',
      baggageBelt: '2',
      aircraft: { model: 'Boeing 737-800' },
      codeshares: ['BA1543'],
    }),
  );

  expect(screen.getByLabelText('Gate: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Baggage: Belt 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Aircraft: Boeing 737-800')).toBeOnTheScreen();
  expect(screen.getByText('Sun, Jan 10 · also BA 1543')).toBeOnTheScreen();
});

it('updates while open', async () => {
  const { apiClient } = await renderDetail();
  apiClient.flights.getBoard.mockImplementation(async () => buildBoard([buildFlight({ gate: '7' })]));

  await advanceTime(REFRESH_WAIT_MS);

  expect(screen.getByLabelText('Gate: 7')).toBeOnTheScreen();
});

it('reads a flight that has left the board through a lookup', async () => {
  const { apiClient } = await renderDetail();
  apiClient.flights.getBoard.mockImplementation(async () => buildBoard([]));
  apiClient.flights.lookUpFlight.mockResolvedValue({
    legs: [buildLeg({ status: 'cancelled' })],
    fetchedAt: '2027-01-10T17:13:00Z',
  });

  await advanceTime(REFRESH_WAIT_MS);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('keeps the last status of a flight that is no longer in the feed', async () => {
  const { apiClient } = await renderDetail();
  apiClient.flights.getBoard.mockImplementation(async () => buildBoard([]));

  await advanceTime(REFRESH_WAIT_MS);

  expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('To St. Thomas, 1:30 PM AST')).toBeOnTheScreen();
});

it('shares the status as text', async () => {
  const { services } = await renderDetail(buildFlight({ estimated: '2027-01-10T18:12:00Z', gate: '4' }));

  await pressElement('Share flight status');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    [
      'American Airlines AA 943: Delayed 42 min',
      'From Miami (MIA), Jan 10, 9:50 AM EST',
      'To St. Thomas (STT), Jan 10, 2:12 PM AST (was 1:30 PM), gate 4',
    ].join('\n'),
  );
});

it('searches fares for the route of a cancelled flight', async () => {
  const { apiClient } = await renderDetail(buildFlight({ status: 'cancelled' }));

  await pressElement('Find another flight');
  await pressElement(/^Search/);

  expect(apiClient.fares.searchFares.mock.lastCall?.[0]).toMatchObject({
    originCode: 'MIA',
    destinationCode: 'STT',
  });
});
