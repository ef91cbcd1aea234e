import {
  coversDate,
  createDateRange,
  DEFAULT_AIRPORT_TRAVEL_MINUTES,
  type FlightSegment,
  type ItemDetails,
  type Trip,
  type TripItem,
  type TripWithItems,
} from '@airport/domain/trips';
import type { FlightKey } from '@airport/domain/flights';
import { asc, eq, like } from 'drizzle-orm';

import { createId } from './create-id';
import type { Database } from './open-database';
import { carRentals, flightSegments, hotelStays, trips } from './schema';

const ITEM_TABLES = { flight: flightSegments, hotel: hotelStays, car: carRentals };

type TripDetails = Pick<Trip, 'name' | 'startDate' | 'endDate'>;

export interface TripSummary extends Pick<Trip, 'id' | 'name' | 'startDate' | 'endDate'> {
  flightCount: number;
  hotelCount: number;
  carCount: number;
}

/** Returns every trip by start date, in one statement. */
export function listTripSummaries(database: Database): TripSummary[] {
  return database
    .select({
      id: trips.id,
      name: trips.name,
      startDate: trips.startDate,
      endDate: trips.endDate,
      flightCount: database.$count(flightSegments, eq(flightSegments.tripId, trips.id)),
      hotelCount: database.$count(hotelStays, eq(hotelStays.tripId, trips.id)),
      carCount: database.$count(carRentals, eq(carRentals.tripId, trips.id)),
    })
    .from(trips)
    .orderBy(asc(trips.startDate), asc(trips.createdAt))
    .all();
}

/** Items are not in time order; see `sortByDeparture` and `createTimeline`. */
export function findTrip(database: Database, tripId: string): TripWithItems | null {
  function selectItems<Table extends (typeof ITEM_TABLES)[TripItem['kind']]>(table: Table) {
    return database.select().from(table).where(eq(table.tripId, tripId)).orderBy(asc(table.id));
  }

  const trip = database.select().from(trips).where(eq(trips.id, tripId)).get();
  if (!trip) return null;
  return {
    ...trip,
    flights: selectItems(flightSegments).all(),
    hotels: selectItems(hotelStays).all(),
    cars: selectItems(carRentals).all(),
  };
}

/** Creates the trip, or updates its name and dates. */
export function saveTrip(
  database: Database,
  tripId: string,
  { name, startDate, endDate }: TripDetails,
): void {
  database
    .insert(trips)
    .values({
      id: tripId,
      name,
      startDate,
      endDate,
      createdAt: new Date().toISOString(),
      airportTravelMinutes: DEFAULT_AIRPORT_TRAVEL_MINUTES,
    })
    .onConflictDoUpdate({ target: trips.id, set: { name, startDate, endDate } })
    .run();
}

/** Widens the trip until it covers every one of `dates`. */
export function extendTrip(database: Database, trip: Trip, dates: string[]): void {
  saveTrip(database, trip.id, {
    name: trip.name,
    ...createDateRange(trip.startDate, trip.endDate, ...dates),
  });
}

/** Foreign keys delete the trip's items and unlink its packing lists. */
export function deleteTrip(database: Database, tripId: string): void {
  database.delete(trips).where(eq(trips.id, tripId)).run();
}

/** Inserts the item, or replaces the one with its id. */
export function saveTripItem(database: Database, { kind, record }: TripItem): void {
  const table = ITEM_TABLES[kind];
  database.insert(table).values(record).onConflictDoUpdate({ target: table.id, set: record }).run();
}

/** Saves the flight's new schedule, and widens its trip to cover the departure date. */
export function rescheduleFlight(database: Database, record: FlightSegment): void {
  saveTripItem(database, { kind: 'flight', record });
  const trip = findTrip(database, record.tripId);
  if (trip) extendTrip(database, trip, [record.depart.slice(0, 10)]);
}

export function deleteTripItem(database: Database, { kind, record }: TripItem): void {
  const table = ITEM_TABLES[kind];
  database.delete(table).where(eq(table.id, record.id)).run();
}

/** Finds the leg in any trip, under its own number or one of `codeshares`. */
export function findSavedFlight(
  database: Database,
  key: FlightKey,
  codeshares: string[] = [],
): FlightSegment | null {
  const flightNumbers = [key.flightNumber, ...codeshares];
  const savedFlight = database
    .select()
    .from(flightSegments)
    .where(like(flightSegments.depart, `${key.departureDate}T%`))
    .all()
    .find(
      ({ number, from, to, rotation }) =>
        flightNumbers.includes(number) &&
        rotation === (key.rotation ?? null) &&
        // The feed leaves the code of an airport that it does not know empty.
        [from, ''].includes(key.originCode) &&
        [to, ''].includes(key.destinationCode),
    );
  return savedFlight ?? null;
}

/** Returns the id of a trip that covers the flight's departure or arrival date, after creating one if there is none. */
export function findOrCreateTrip(database: Database, flight: ItemDetails<FlightSegment>): string {
  const departureDate = flight.depart.slice(0, 10);
  const arrivalDate = flight.arrive.slice(0, 10);
  const tripRows = database.select().from(trips).orderBy(asc(trips.startDate)).all();
  const coveringTrip =
    tripRows.find((trip) => coversDate(trip, departureDate)) ??
    tripRows.find((trip) => coversDate(trip, arrivalDate));
  if (coveringTrip) return coveringTrip.id;

  const tripId = createId();
  saveTrip(database, tripId, {
    name: `Trip to ${flight.toCity || flight.to}`,
    ...createDateRange(departureDate, arrivalDate),
  });
  return tripId;
}
