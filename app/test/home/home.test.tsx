import type { Flight } from '@airport/domain/flights';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildFlight, buildLeg } from '../../../domain/test/builders';
import { setFlightFollowed } from '../../src/database/follow-repository';
import { createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { getRowLabels } from '../flights/board-actions';
import { buildDeparture, FUTURE_SEGMENT, INBOUND_SEGMENT, insertTrip } from '../following/saved-flights';
import { advanceTime, pressElement, renderApp } from '../render-app';

const mockLoadAirportTable = jest.fn();
jest.mock('../../../domain/src/airports/airports.json', () => {
  mockLoadAirportTable();
  return jest.requireActual<object>('../../../domain/src/airports/airports.json');
});

const AIRCRAFT = { registration: 'N935NN' };

function renderHomeWithTrip(flights: Flight[], options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ apiClient: createFakeApiClient({ flights }), seedDatabase: insertTrip, ...options });
}

async function openNextFlight() {
  fireEvent.press(screen.getByTestId('next-flight-card'));
  await advanceTime(50);
}

// A module is evaluated once per file, so this test precedes every test that opens a screen with an airport field.
it('does not load the airport table', async () => {
  await renderHomeWithTrip([buildDeparture()]);

  expect(mockLoadAirportTable).not.toHaveBeenCalled();
});

it('prefetches the exchange rates', async () => {
  const { apiClient } = await renderApp();

  expect(apiClient.travel.getRates).toHaveBeenCalledTimes(1);
});

it('offers to add a flight without a trip', async () => {
  await renderApp();

  await pressElement('Add a flight');

  expect(screen.getByLabelText('Flight number')).toBeOnTheScreen();
});

it('reads the card as one sentence, refined by the board', async () => {
  await renderHomeWithTrip([buildDeparture({ gate: '4' })]);

  expect(screen.getByTestId('next-flight-card')).toHaveAccessibleName(
    'Your next flight · AA 1391. On time. Departs in 2 h 53 min. Gate 4. From St. Thomas, 4:05 PM AST. To Miami, 6:14 PM EST',
  );
});

it('opens the user’s own flight to St. Thomas with its departure gate', async () => {
  const otherAirport = { timeZone: 'America/New_York', scheduled: '2027-01-10T14:50:00Z', gate: 'D12' };
  await renderHomeWithTrip([buildFlight({ gate: '3', otherAirport })], {
    now: '2027-01-10T13:50:00Z',
    seedDatabase: (database) => insertTrip(database, [INBOUND_SEGMENT]),
  });

  await openNextFlight();

  expect(screen.getByLabelText('Gate: D12')).toBeOnTheScreen();
});

describe('offline without cached flights', () => {
  async function renderOfflineHome() {
    await renderHomeWithTrip([], {
      device: await createFakeDevice({ isOnline: false }),
      now: '2027-01-10T15:00:00Z',
    });
  }

  it('makes the card from the trip', async () => {
    await renderOfflineHome();

    expect(screen.getByText('Leave by 12:35 PM')).toBeOnTheScreen();
  });

  it('opens the flight with the trip’s times', async () => {
    await renderOfflineHome();

    await openNextFlight();

    expect(screen.getByLabelText('From St. Thomas, 4:05 PM AST')).toBeOnTheScreen();
  });
});

it('does not look up a trip’s flight that is weeks away', async () => {
  const { apiClient } = await renderHomeWithTrip([], {
    seedDatabase: (database) => insertTrip(database, [FUTURE_SEGMENT]),
  });

  await advanceTime(180_000);

  expect(screen.getByText('12 days to go')).toBeOnTheScreen();
  expect(apiClient.flights.lookUpFlight).not.toHaveBeenCalled();
});

it('looks up a followed flight that is weeks away only once', async () => {
  const { apiClient, restartApp } = await renderApp({
    seedDatabase: (database) => setFlightFollowed(database, 'AA943-MIA-STT-2027-01-30', true),
  });

  await advanceTime(180_000);
  await restartApp();

  expect(apiClient.flights.lookUpFlight).toHaveBeenCalledTimes(1);
});

it('refines a near flight between other airports through a lookup', async () => {
  const apiClient = createFakeApiClient();
  const leg = buildLeg({ status: 'cancelled', destination: { airportCode: 'JFK' } });
  apiClient.flights.lookUpFlight.mockResolvedValue({ legs: [leg], fetchedAt: '2027-01-10T17:12:00Z' });

  await renderApp({ apiClient, seedDatabase: (database) => setFlightFollowed(database, leg.id, true) });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('shows no toast when a lookup fails', async () => {
  const apiClient = createFakeApiClient();
  apiClient.flights.lookUpFlight.mockRejectedValue(SERVER_ERROR);

  await renderHomeWithTrip([], { apiClient });
  await advanceTime(50);

  expect(apiClient.flights.lookUpFlight).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Couldn’t/)).toBeNull();
});

it('opens the check-in page while check-in is open', async () => {
  const { services } = await renderHomeWithTrip([], {
    now: '2027-01-09T22:00:00Z',
    seedDatabase: (database) => insertTrip(database, [{ checkInUrl: 'https://example.com/check-in' }]),
  });

  await pressElement('Check in');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/check-in');
});

it('searches fares for the route of a cancelled flight', async () => {
  const { apiClient } = await renderHomeWithTrip([buildDeparture({ status: 'cancelled' })]);

  await pressElement('Find another flight');
  await pressElement(/^Search/);

  expect(apiClient.fares.searchFares.mock.lastCall?.[0]).toMatchObject({
    originCode: 'STT',
    destinationCode: 'MIA',
    departureDate: '2027-01-10',
  });
});

it('lists other followed flights under the card', async () => {
  await renderHomeWithTrip([buildDeparture(), buildFlight()], {
    seedDatabase: (database) => {
      insertTrip(database);
      setFlightFollowed(database, 'AA943-MIA-STT-2027-01-10', true);
    },
  });

  expect(getRowLabels()).toEqual(['American Airlines AA 943 From Miami, 1:30 PM AST, On time']);
});

describe('a late inbound aircraft', () => {
  const EXPLANATION = 'AA 943 from Miami lands at 4:00 PM, too late for this flight to leave on time.';
  const FLIGHTS = [
    buildDeparture({ aircraft: AIRCRAFT }),
    buildFlight({ aircraft: AIRCRAFT, estimated: '2027-01-10T20:00:00Z' }),
  ];

  it('is shown on the card beside the official time', async () => {
    await renderHomeWithTrip(FLIGHTS);

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByText('4:05 PM')).toBeOnTheScreen();
  });

  it('is shown on Flight Detail beside the official time', async () => {
    await renderHomeWithTrip(FLIGHTS);

    await openNextFlight();

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByLabelText('From St. Thomas, 4:05 PM AST')).toBeOnTheScreen();
  });

  it('opens in the tracker', async () => {
    await renderHomeWithTrip(FLIGHTS);

    await pressElement('Track the aircraft');

    expect(screen.getByText('AA 943 from Miami')).toBeOnTheScreen();
  });
});
