import type { TripWithItems } from '@airport/domain/trips';

import type { Database } from '../../src/database/open-database';
import { saveTrip, saveTripItem } from '../../src/database/trip-repository';

export function seedTrip(database: Database, trip: TripWithItems) {
  saveTrip(database, trip.id, trip);
  trip.flights.forEach((record) => saveTripItem(database, { kind: 'flight', record }));
  trip.hotels.forEach((record) => saveTripItem(database, { kind: 'hotel', record }));
  trip.cars.forEach((record) => saveTripItem(database, { kind: 'car', record }));
}
