import type { FlightLeg } from '@airport/domain/flights';
import type { TripWithItems } from '@airport/domain/trips';
import { fireEvent, screen } from '@testing-library/react-native';

import { openDatabase } from '../../src/database/open-database';
import { findTrip, listTripSummaries } from '../../src/database/trip-repository';
import { createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import type { FakeDevice } from '../fakes/fake-device';
import { advanceTime, confirmPicker, openTab, pressElement, renderApp } from '../render-app';
import { seedTrip } from './seed-trip';

type RenderOptions = Parameters<typeof renderApp>[0];

const DEBOUNCE_DELAY_MS = 400;

export function createFailingApiClient() {
  const apiClient = createFakeApiClient();
  apiClient.flights.getBoard.mockRejectedValue(SERVER_ERROR);
  apiClient.flights.lookUpFlight.mockRejectedValue(SERVER_ERROR);
  apiClient.hotelSearch.searchHotels.mockRejectedValue(SERVER_ERROR);
  return apiClient;
}

/** Answers each lookup with those of `legs` that have its flight number and date. */
export function createLookupApiClient(legs: FlightLeg[]) {
  const apiClient = createFakeApiClient();
  apiClient.flights.lookUpFlight.mockImplementation(async ({ flightNumber, departureDate }) => ({
    legs: legs.filter((leg) => leg.number === flightNumber && leg.departureDate === departureDate),
    fetchedAt: new Date().toISOString(),
  }));
  return apiClient;
}

/** Opens the Trips tab. Unless `options` has an API client, flight and hotel requests fail. */
export async function renderTrips(trips: TripWithItems[] = [], options: RenderOptions = {}) {
  const app = await renderApp({
    apiClient: createFailingApiClient(),
    ...options,
    seedDatabase: (database) => {
      trips.forEach((trip) => seedTrip(database, trip));
      options.seedDatabase?.(database);
    },
  });
  await openTab('Trips');
  return app;
}

export async function renderTripDetail(trip: TripWithItems, options?: RenderOptions) {
  const app = await renderTrips([trip], options);
  await pressElement(trip.name);
  await advanceTime(50);
  return app;
}

/** Types `text`, and waits until a debounced search for it has answered. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await advanceTime(50);
}

export async function pickValue(label: string, value: string) {
  await pressElement(label);
  await confirmPicker(value);
  await advanceTime(50);
}

export async function pickAirport(label: string, airportCode: string) {
  await pressElement(label);
  await typeText('City, airport or code', airportCode);
  await pressElement(airportCode);
}

export async function saveEditor() {
  await pressElement('Save');
  await advanceTime(50);
}

export async function readStoredTrips(device: FakeDevice) {
  const database = await openDatabase(device.services.sqlite);
  return listTripSummaries(database).flatMap(({ id }) => findTrip(database, id) ?? []);
}
