import { isFlightExpired, parseFlightId } from '@airport/domain/flights';
import { eq } from 'drizzle-orm';

import type { Database } from './open-database';
import { followedFlights, trips } from './schema';

export function setFlightFollowed(database: Database, flightId: string, isFollowed: boolean): void {
  if (isFollowed) {
    const createdAt = new Date().toISOString();
    database.insert(followedFlights).values({ flightId, createdAt }).onConflictDoNothing().run();
  } else {
    database.delete(followedFlights).where(eq(followedFlights.flightId, flightId)).run();
  }
}

export function setTripFollowed(database: Database, tripId: string, isFollowed: boolean): void {
  database.update(trips).set({ isFollowed }).where(eq(trips.id, tripId)).run();
}

export function setAirportTravelMinutes(
  database: Database,
  tripId: string,
  airportTravelMinutes: number,
): void {
  database.update(trips).set({ airportTravelMinutes }).where(eq(trips.id, tripId)).run();
}

export function deleteExpiredFollowedFlights(database: Database, nowMs: number): void {
  for (const { flightId } of database.select().from(followedFlights).all()) {
    const key = parseFlightId(flightId);
    if (!key || isFlightExpired(key, nowMs)) setFlightFollowed(database, flightId, false);
  }
}
