import { type FlightKey, type FlightLeg, getFlightKey, parseFlightId } from '@airport/domain/flights';
import { HOUR_MS } from '@airport/domain/time';
import {
  type FlightSegment,
  getArrivalMs,
  getDepartureMs,
  getSegmentFlightId,
  getSegmentFlightKey,
  isConnection,
  type Trip,
} from '@airport/domain/trips';
import { eq } from 'drizzle-orm';

import { useDatabaseQuery } from './database-hooks';
import type { Database } from './open-database';
import { flightSegments, followedFlights, trips } from './schema';

const MAX_LAYOVER_MS = 6 * HOUR_MS;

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

/** Returns the flights of every trip, earliest departure first. */
export function listTripFlights(database: Database): TripFlight[] {
  const rows = database
    .select({ segment: flightSegments, trip: trips })
    .from(flightSegments)
    .innerJoin(trips, eq(flightSegments.tripId, trips.id))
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
export function listSavedFlights(database: Database): SavedFlight[] {
  const flightsById = new Map<string, SavedFlight>();
  for (const tripFlight of listTripFlights(database)) {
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

export function useSavedFlights(): SavedFlight[] {
  return useDatabaseQuery(['savedFlights'], listSavedFlights);
}
