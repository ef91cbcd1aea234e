import { fireEvent, screen } from '@testing-library/react-native';

import { buildFlight, buildLeg } from '../../../domain/test/builders';
import { buildSegment, buildTrip } from '../../../domain/test/trip-builders';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { openFirstFlight } from '../flights/board-actions';
import { advanceTime, openTab, pressElement } from '../render-app';
import {
  createLookupApiClient,
  pickAirport,
  pickValue,
  readStoredTrips,
  renderTripDetail,
  renderTrips,
  saveEditor,
  typeText,
} from './trip-actions';

const { origin: MIAMI, destination: ST_THOMAS } = buildLeg();
const SAVED_AA943 = {
  number: 'AA943',
  airline: 'American Airlines',
  from: 'MIA',
  depart: '2027-01-10T09:50',
  departTimeZone: 'America/New_York',
  to: 'STT',
  arrive: '2027-01-10T13:30',
  arriveTimeZone: 'America/St_Thomas',
};

function buildReturnLeg(number: string, departureDate: string) {
  return buildLeg({
    number,
    departureDate,
    origin: { ...ST_THOMAS, scheduled: `${departureDate}T19:00:00Z` },
    destination: { ...MIAMI, scheduled: `${departureDate}T22:10:00Z` },
  });
}

async function enterFlight(flightNumber: string, date: string) {
  await typeText('Flight number', flightNumber);
  await pickValue('Departure date', date);
}

async function startWithAa943(legs = [buildLeg()]) {
  const app = await renderTrips([], { apiClient: createLookupApiClient(legs) });
  await pressElement('Start with a flight');
  await enterFlight('aa 943', '2027-01-10');
  return app;
}

it('fills in a flight from its number and date, and creates a trip for it', async () => {
  const { device } = await startWithAa943();

  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([
    { name: 'Trip to St. Thomas', flights: [SAVED_AA943] },
  ]);
});

it('saves the leg that the user chooses among several', async () => {
  const { device } = await startWithAa943([buildLeg(), buildReturnLeg('AA943', '2027-01-10')]);

  await pressElement('St. Thomas to Miami');
  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([
    { flights: [{ from: 'STT', depart: '2027-01-10T15:00' }] },
  ]);
});

it('clears the looked-up times when the number changes to an unknown flight', async () => {
  await startWithAa943();

  await typeText('Flight number', 'AA9431');

  expect(screen.getByLabelText('Departure time')).toHaveAccessibilityValue({ text: 'Choose time' });
});

it('clears the airline when the number changes to an unknown carrier’s', async () => {
  await startWithAa943();

  await typeText('Flight number', 'QQQ12');

  expect(screen.getByLabelText('Airline')).toHaveDisplayValue('');
});

it('extends a trip that began as a flight to cover the return', async () => {
  const { device } = await startWithAa943([buildLeg(), buildReturnLeg('AA1391', '2027-01-17')]);
  await saveEditor();

  await pressElement('Add return');
  await enterFlight('AA1391', '2027-01-17');
  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([{ startDate: '2027-01-10', endDate: '2027-01-17' }]);
});

it('offers no return after a flight on the trip’s last day', async () => {
  const trip = buildTrip({ startDate: '2027-01-03', endDate: '2027-01-10' });
  await renderTripDetail(trip, { apiClient: createLookupApiClient([buildLeg()]) });
  await pressElement('Add flight');
  await enterFlight('AA943', '2027-01-10');

  await saveEditor();

  expect(screen.getByText('Flight added')).toBeOnTheScreen();
  expect(screen.queryByText('Add return')).not.toBeOnTheScreen();
});

it('prefills a connecting flight with the airport and the day of the landing', async () => {
  await startWithAa943();
  await saveEditor();

  await pressElement('Add connecting flight');

  expect(screen.getByLabelText('From')).toHaveAccessibilityValue({ text: 'STT · St. Thomas' });
  expect(screen.getByLabelText('Departure date')).toHaveAccessibilityValue({ text: 'Sun, Jan 10' });
});

it('saves a flight typed offline, with the arrival entered first', async () => {
  const { device } = await renderTrips([], { device: await createFakeDevice({ isOnline: false }) });
  await pressElement('Start with a flight');
  await pickValue('Arrival date', '2027-06-02');
  await pickValue('Arrival time', '00:10');
  await pickAirport('To', 'JFK');
  await pickAirport('From', 'LAX');
  await pickValue('Departure time', '12:40');
  await enterFlight('B6 24', '2027-06-01');

  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([
    { flights: [{ number: 'B624', depart: '2027-06-01T12:40', arrive: '2027-06-02T00:10' }] },
  ]);
});

it('does not overwrite a typed time when the lookup answers later', async () => {
  const device = await createFakeDevice({ isOnline: false });
  const { setOnline } = await renderTrips([], { device, apiClient: createLookupApiClient([buildLeg()]) });
  await pressElement('Start with a flight');
  await enterFlight('AA943', '2027-01-10');
  await pickValue('Departure time', '08:00');

  await setOnline(true);

  expect(await screen.findByText('Miami to St. Thomas')).toBeOnTheScreen();
  expect(screen.getByLabelText('Departure time')).toHaveAccessibilityValue({ text: '8:00 AM' });
});

it('refuses a flight that is already saved', async () => {
  await renderTrips([buildTrip({ flights: [buildSegment(SAVED_AA943)] })], {
    apiClient: createLookupApiClient([buildLeg()]),
  });
  await pressElement('Add a flight');
  await enterFlight('AA943', '2027-01-10');

  await saveEditor();

  expect(screen.getByText('This flight is already in your trip.')).toBeOnTheScreen();
});

describe('Add to My Trips', () => {
  async function openFlightDetail(flight = buildFlight()) {
    const trip = buildTrip({ name: 'Winter', startDate: '2027-01-09', endDate: '2027-01-16' });
    const app = await renderTrips([trip], { apiClient: createFakeApiClient({ flights: [flight] }) });
    await openTab('Flights');
    await openFirstFlight();
    return app;
  }

  it('adds one complete segment to the trip that covers the date, even on a double tap', async () => {
    const { device } = await openFlightDetail();

    fireEvent.press(screen.getByLabelText('Add to My Trips'));
    await pressElement('Add to My Trips');

    expect(await readStoredTrips(device)).toMatchObject([{ name: 'Winter', flights: [SAVED_AA943] }]);
  });

  it('opens the trip once the flight is in it', async () => {
    await openFlightDetail();
    await pressElement('Add to My Trips');
    await advanceTime(50);

    await pressElement('In My Trips');

    expect(screen.getByText('Jan 9 – 16 · 7 nights')).toBeOnTheScreen();
  });

  it('opens the prefilled editor when the feed lacks a time', async () => {
    await openFlightDetail(buildFlight({ otherAirport: undefined }));

    await pressElement('Add to My Trips');

    expect(screen.getByLabelText('Arrival time')).toHaveAccessibilityValue({ text: '1:30 PM' });
  });
});
