import type { TripWithItems } from '@airport/domain/trips';
import { screen } from '@testing-library/react-native';

import { buildSegment, buildTrip } from '../../../domain/test/trip-builders';
import { createFakeDevice } from '../fakes/fake-device';
import { renderTripDetail, renderTrips } from '../trips/trip-actions';

type RenderScreen = (options: Parameters<typeof renderTrips>[1]) => Promise<unknown>;

/** Counts the `select` statements from the app's start until the screen is shown. */
async function countQueries(renderScreen: RenderScreen) {
  const device = await createFakeDevice();
  const prepareStatement = jest.spyOn(device.sqlDatabase, 'prepare');
  // `seedDatabase` runs after the trips are inserted.
  await renderScreen({ device, seedDatabase: () => prepareStatement.mockClear() });
  screen.unmount();
  return prepareStatement.mock.calls.filter(([source]) => source.startsWith('select')).length;
}

function buildTripWithFlights(id: string, flightCount: number): TripWithItems {
  const flights = Array.from({ length: flightCount }, (_value, index) =>
    buildSegment({ id: `${id}-${index}`, tripId: id, number: `AA${100 + index}` }),
  );
  return buildTrip({ id, flights });
}

function countListQueries(tripCount: number) {
  const trips = Array.from({ length: tripCount }, (_value, index) =>
    buildTripWithFlights(`trip-${index}`, 2),
  );
  return countQueries((options) => renderTrips(trips, options));
}

function countDetailQueries(flightCount: number) {
  return countQueries((options) => renderTripDetail(buildTripWithFlights('summer', flightCount), options));
}

it('lists 500 trips with as many queries as 1 trip', async () => {
  expect(await countListQueries(500)).toBe(await countListQueries(1));
});

// Each rendered flight reads its cached status, so the smaller trip has to fill the list's first batch.
it('opens a trip of 100 flights with as many queries as a trip of 25', async () => {
  expect(await countDetailQueries(100)).toBe(await countDetailQueries(25));
});
