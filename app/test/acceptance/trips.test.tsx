import { screen } from '@testing-library/react-native';

import { buildRental, buildSegment, buildStay, buildTrip } from '../../../domain/test/trip-builders';
import { packingLists } from '../../src/database/schema';
import { advanceTime, pressElement } from '../render-app';
import {
  pickValue,
  readStoredTrips,
  renderTripDetail,
  renderTrips,
  saveEditor,
  typeText,
} from '../trips/trip-actions';

it('check 1, new trip on a fresh install: "Summer", June 1 to 7, appears under Upcoming', async () => {
  await renderTrips();
  await pressElement('Add');
  await typeText('Trip name', 'Summer');
  await pickValue('Start date', '2027-06-01');
  await pickValue('End date', '2027-06-07');

  await saveEditor();

  expect(
    screen.getAllByText(/^(Upcoming|Past|Summer|Jun 1 – 7)$/).map((text) => text.props.children),
  ).toEqual(['Upcoming', 'Summer', 'Jun 1 – 7']);
});

it('check 2, invalid hotel dates: a check-out before the check-in blocks saving with an inline error', async () => {
  const { device } = await renderTripDetail(buildTrip());
  await pressElement('Add hotel');
  await typeText('Name', 'Harbour View Inn');
  await pickValue('Check-in', '2027-06-05');
  await pickValue('Check-out', '2027-06-03');

  await saveEditor();

  expect(screen.getByText('Check-out must be after check-in.')).toBeOnTheScreen();
  expect(await readStoredTrips(device)).toMatchObject([{ hotels: [] }]);
});

it('check 3, share a trip: the share sheet opens with a flight and a car in time order', async () => {
  const { services } = await renderTripDetail(
    buildTrip({ cars: [buildRental()], flights: [buildSegment()] }),
  );

  await pressElement('Share');

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'Summer.txt',
    mimeType: 'text/plain',
    contents: expect.stringMatching(
      /Flight AA 943.*Pick up car: Island Rentals.*Return car: Island Rentals/s,
    ),
  });
});

it('check 11, delete a trip: its items are gone, and its packing list remains unlinked', async () => {
  const trip = buildTrip({ flights: [buildSegment()], hotels: [buildStay()], cars: [buildRental()] });
  const list = { id: 'list', name: 'Beach', tripId: trip.id, createdAt: trip.createdAt };
  const { device } = await renderTripDetail(trip, {
    seedDatabase: (database) => database.insert(packingLists).values(list).run(),
  });
  await pressElement('Edit trip');

  await pressElement('Delete trip');
  await advanceTime(50);

  const itemQuery =
    'select id from flight_segments union select id from hotel_stays union select id from car_rentals';
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  expect(device.sqlDatabase.exec(itemQuery)).toEqual([]);
  expect(device.sqlDatabase.exec('select name, trip_id from packing_lists')[0]?.values).toEqual([
    ['Beach', null],
  ]);
});
