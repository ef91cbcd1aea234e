import { type FlightLeg, isDataRecent } from '@airport/domain/flights';
import { eq } from 'drizzle-orm';
import type PgBoss from 'pg-boss';

import { runTransaction, type Transaction } from '../database/run-transaction';
import { subscriptions, watchedFlights } from '../database/schema';
import { announcedStateSchema, isPhaseFinal } from './announced-state';
import { detectChanges } from './detect-changes';
import type { NotificationContext } from './notification-context';
import { createPushJobs } from './push-jobs';
import { getExpiryMs, getNextCheckMs } from './watch-schedule';

export type WatchedFlight = typeof watchedFlights.$inferSelect;

export interface Observation {
  /** Absent when the feed does not list the flight. */
  leg: FlightLeg | undefined;
  isOnBoard: boolean;
  fetchedAt: string;
  expiresAtMs: number;
}

/** An unexpired value of any age can be the silent first observation. Only recent data can announce a change. */
function isObservationUsable(
  flight: WatchedFlight,
  { fetchedAt, expiresAtMs }: Observation,
  nowMs: number,
): boolean {
  if (!flight.observedAt) return expiresAtMs > nowMs || isDataRecent(fetchedAt, nowMs);
  return isDataRecent(fetchedAt, nowMs) && Date.parse(fetchedAt) >= flight.observedAt.getTime();
}

/** Stores the new state of the flight, and returns the jobs that announce its changes. */
async function updateFlight(
  transaction: Transaction,
  flightId: string,
  observation: Observation,
  nowMs: number,
): Promise<PgBoss.JobInsert[]> {
  const hasFlightId = eq(watchedFlights.id, flightId);
  // The row lock makes a second instance compare with the state that the first one stored.
  const [flight] = await transaction.select().from(watchedFlights).where(hasFlightId).for('no key update');
  if (!flight) return [];

  const { leg, isOnBoard } = observation;
  const nextCheckAt = new Date(getNextCheckMs({ ...flight, isOnBoard }, observation.expiresAtMs, nowMs));
  if (!leg || !isObservationUsable(flight, observation, nowMs)) {
    await transaction.update(watchedFlights).set({ isOnBoard, nextCheckAt }).where(hasFlightId);
    return [];
  }

  const detection = detectChanges(announcedStateSchema.safeParse(flight.announcedState).data, leg);
  const expiresAt = new Date(getExpiryMs(flight, leg));
  await transaction
    .update(watchedFlights)
    .set({
      announcedState: detection.state,
      observedAt: new Date(observation.fetchedAt),
      isOnBoard,
      nextCheckAt: isPhaseFinal(detection.state.phase) ? expiresAt : nextCheckAt,
      expiresAt,
    })
    .where(hasFlightId);
  if (detection.changes.length === 0) return [];

  const subscribers = await transaction
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(eq(subscriptions.flightId, flightId));
  return createPushJobs(
    leg,
    detection,
    subscribers.map(({ id }) => id),
    nowMs,
  );
}

/** Stores the state and its push jobs in one transaction, so a change is announced once and a crash loses none. */
export async function recordObservation(
  { database, jobQueue, clock }: NotificationContext,
  flightId: string,
  observation: Observation,
): Promise<void> {
  await runTransaction(database, async (transaction, client) => {
    const jobs = await updateFlight(transaction, flightId, observation, clock.getNowMs());
    if (jobs.length === 0) return;
    await jobQueue.insert(jobs, { db: { executeSql: (text, values) => client.query(text, values) } });
  });
}
