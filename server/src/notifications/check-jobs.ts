import { findBoardLeg, parseFlightId } from '@airport/domain/flights';
import { MINUTE_MS } from '@airport/domain/time';
import { eq, inArray, lte } from 'drizzle-orm';
import type PgBoss from 'pg-boss';

import { createInternalCaller } from '../cache/cache-types';
import { watchedFlights } from '../database/schema';
import { QUEUE_NAMES } from './job-queue';
import type { NotificationContext } from './notification-context';
import { type Observation, recordObservation, type WatchedFlight } from './record-observation';
import { getRetryCheckMs, isFlightDistant } from './watch-schedule';

/** A flight whose check is lost becomes due again after this long. */
const CHECK_LEASE_MS = MINUTE_MS;

export interface CheckJob {
  flightIds: string[];
}

/** The board's flights have a queue of their own, so that slow lookups do not delay them. */
function createCheckJobs(flights: WatchedFlight[], nowMs: number): PgBoss.JobInsert<CheckJob>[] {
  const boardFlightIds = flights.filter(({ isOnBoard }) => isOnBoard).map(({ id }) => id);
  const otherJobs = flights
    .filter(({ isOnBoard }) => !isOnBoard)
    .map((flight) => ({
      name: QUEUE_NAMES.checkOtherFlights,
      data: { flightIds: [flight.id] },
      singletonKey: flight.id,
      priority: isFlightDistant(flight, nowMs) ? 0 : 1,
    }));
  if (boardFlightIds.length === 0) return otherJobs;
  return [{ name: QUEUE_NAMES.checkBoardFlights, data: { flightIds: boardFlightIds } }, ...otherJobs];
}

/** Deletes the expired flights with their subscriptions, and enqueues a check of each flight that is due. */
export async function enqueueDueChecks({ database, jobQueue, clock }: NotificationContext): Promise<void> {
  const nowMs = clock.getNowMs();
  await database.delete(watchedFlights).where(lte(watchedFlights.expiresAt, new Date(nowMs)));

  const dueFlightIds = database
    .select({ id: watchedFlights.id })
    .from(watchedFlights)
    .where(lte(watchedFlights.nextCheckAt, new Date(nowMs)))
    .for('no key update', { skipLocked: true });
  const flights = await database
    .update(watchedFlights)
    .set({ nextCheckAt: new Date(nowMs + CHECK_LEASE_MS) })
    .where(inArray(watchedFlights.id, dueFlightIds))
    .returning();
  if (flights.length > 0) await jobQueue.insert(createCheckJobs(flights, nowMs));
}

/** Returns undefined when the provider is unavailable, which its quota has already logged. */
async function observeFlight(
  { services, clock }: NotificationContext,
  flight: WatchedFlight,
): Promise<Observation | undefined> {
  // The reserved share is for the flights of today and tomorrow.
  const caller = createInternalCaller(
    isFlightDistant(flight, clock.getNowMs()) ? 'general' : 'notifications',
  );
  // Only the id holds the rotation.
  const flightKey = parseFlightId(flight.id) ?? flight;
  const entry = await services.lookup.lookUpFlight(flightKey, caller).catch(() => undefined);
  if (!entry) return undefined;
  return {
    leg: entry.value.legs.find(({ id }) => id === flight.id),
    isOnBoard: findBoardLeg(services.board.peekBoard()?.flights ?? [], flightKey) !== undefined,
    fetchedAt: entry.value.fetchedAt,
    expiresAtMs: entry.expiresAtMs,
  };
}

export async function checkFlights(context: NotificationContext, jobs: CheckJob[]): Promise<void> {
  const { database, clock } = context;
  const flightIds = jobs.flatMap((job) => job.flightIds);
  const flights = await database.select().from(watchedFlights).where(inArray(watchedFlights.id, flightIds));
  const observations = await Promise.all(flights.map((flight) => observeFlight(context, flight)));

  // In sequence, so that the connection pool stays available to requests.
  for (const [index, flight] of flights.entries()) {
    const observation = observations[index];
    if (observation) {
      await recordObservation(context, flight.id, observation);
    } else {
      const nextCheckAt = new Date(getRetryCheckMs(flight, clock.getNowMs()));
      await database.update(watchedFlights).set({ nextCheckAt }).where(eq(watchedFlights.id, flight.id));
    }
  }
}
