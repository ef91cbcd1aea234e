import { type FlightKey, type FlightLeg, getFlightKey, parseFlightId } from '@airport/domain/flights';
import { addDays, convertToLocalDate, HOUR_MS } from '@airport/domain/time';
import {
  type FlightSegment,
  getArrivalMs,
  getDepartureMs,
  getSegmentFlightId,
  getSegmentFlightKey,
  isConnection,
  type Trip,
} from '@airport/domain/trips';
import { eq, gte } from 'drizzle-orm';

import { getNowMs } from '../api/server-clock';
import { useDatabaseQuery } from './database-hooks';
import type { Database } from './open-database';
import { flightSegments, followedFlights, trips } from './schema';

const MAX_LAYOVER_MS = 6 * HOUR_MS;
/** Covers every flight that has not expired, and the flight that connects to it. */
const RECENT_DAY_COUNT = 4;

/** A flight that the user takes. */
export interface TripFlight {
  trip: Trip;
  segment: FlightSegment;
  /** Made of the saved times alone, so it needs no connection. */
  leg: FlightLeg;
  departureMs: number;
  /** The traveler reaches its origin on an earlier flight of the trip, already checked in. */
  isConnection: boolean;
}

/** A flight that is in a trip, followed on its own, or both. */
export interface SavedFlight {
  id: string;
  key: FlightKey;
  /** Followed on its own or through a trip. */
  isFollowed: boolean;
  tripFlight?: TripFlight;
}

function convertSegmentToLeg(segment: FlightSegment): FlightLeg {
  return {
    id: getSegmentFlightId(segment),
    number: segment.number,
    airline: segment.airline,
    departureDate: getSegmentFlightKey(segment).departureDate,
    rotation: segment.rotation ?? undefined,
    status: 'scheduled',
    hasLiveData: false,
    origin: {
      airportCode: segment.from,
      city: segment.fromCity,
      timeZone: segment.departTimeZone,
      scheduled: new Date(getDepartureMs(segment)).toISOString(),
    },
    destination: {
      airportCode: segment.to,
      city: segment.toCity,
      timeZone: segment.arriveTimeZone,
      scheduled: new Date(getArrivalMs(segment)).toISOString(),
    },
  };
}

/** During a longer layover the traveler leaves the airport, and needs reminders again. */
function isShortConnection(inbound: FlightSegment, outbound: FlightSegment): boolean {
  if (!isConnection(inbound, outbound)) return false;
  const layoverMs = getDepartureMs(outbound) - getArrivalMs(inbound);
  return layoverMs >= 0 && layoverMs <= MAX_LAYOVER_MS;
}

/** Returns the trips' flights from shortly before `referenceDate` on, earliest departure first. */
export function listTripFlights(
  database: Database,
  referenceDate = convertToLocalDate(getNowMs(), 'UTC'),
): TripFlight[] {
  const rows = database
    .select({ segment: flightSegments, trip: trips })
    .from(flightSegments)
    .innerJoin(trips, eq(flightSegments.tripId, trips.id))
    .where(gte(flightSegments.depart, addDays(referenceDate, -RECENT_DAY_COUNT)))
    .all();
  const segmentsByTripId = new Map<string, FlightSegment[]>();
  for (const { segment, trip } of rows) {
    segmentsByTripId.set(trip.id, [...(segmentsByTripId.get(trip.id) ?? []), segment]);
  }
  return rows
    .map(({ segment, trip }) => ({
      trip,
      leg: convertSegmentToLeg(segment),
      departureMs: getDepartureMs(segment),
      segment,
      isConnection: (segmentsByTripId.get(trip.id) ?? []).some((inbound) =>
        isShortConnection(inbound, segment),
      ),
    }))
    .sort((first, second) => first.departureMs - second.departureMs);
}

/** Returns each flight once. A flight that is in several trips belongs to a followed one, if there is any. */
export function listSavedFlights(database: Database, referenceDate?: string): SavedFlight[] {
  const flightsById = new Map<string, SavedFlight>();
  for (const tripFlight of listTripFlights(database, referenceDate)) {
    const { leg, trip } = tripFlight;
    if (flightsById.get(leg.id)?.isFollowed) continue;
    flightsById.set(leg.id, { id: leg.id, key: getFlightKey(leg), isFollowed: trip.isFollowed, tripFlight });
  }
  for (const { flightId } of database.select().from(followedFlights).all()) {
    const key = parseFlightId(flightId);
    if (key) flightsById.set(flightId, { ...flightsById.get(flightId), id: flightId, key, isFollowed: true });
  }
  return [...flightsById.values()];
}

/** `referenceDate` defaults to today, which leaves the flights of past trips unread. */
export function useSavedFlights(referenceDate?: string): SavedFlight[] {
  return useDatabaseQuery(['savedFlights', referenceDate], (database) =>
    listSavedFlights(database, referenceDate),
  );
}
