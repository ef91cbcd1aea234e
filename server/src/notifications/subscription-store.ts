import { HOME_AIRPORT } from '@airport/domain/airports';
import { createFlightId, type FlightKey, usesHomeAirport } from '@airport/domain/flights';
import type { Subscription } from '@airport/domain/subscriptions';
import { and, eq, inArray, not, notExists, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/connect-database';
import { runTransaction, type Transaction } from '../database/run-transaction';
import { subscriptions, watchedFlights } from '../database/schema';
import { getExpiryMs } from './watch-schedule';

const SUBSCRIPTION_LOCK_ID = 7_884_002;

export interface SubscriptionUsage {
  /** The token's subscriptions to other flights. */
  tokenSubscriptionCount: number;
  /** Watched flights of the same date and kind (using the home airport or not); 0 if this one is watched. */
  competingFlightCount: number;
}

/** Serializes writes across instances, so that a cap holds and a flight is not deleted under a new subscriber. */
function runLocked(database: Database, write: (transaction: Transaction) => Promise<void>): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${SUBSCRIPTION_LOCK_ID})`);
    await write(transaction);
  });
}

export async function isFlightWatched(
  database: Database | Transaction,
  flightKey: FlightKey,
): Promise<boolean> {
  return (await database.$count(watchedFlights, eq(watchedFlights.id, createFlightId(flightKey)))) > 0;
}

async function readUsage(transaction: Transaction, subscription: Subscription): Promise<SubscriptionUsage> {
  const isHomeFlight = sql`(${HOME_AIRPORT.code} in (${watchedFlights.originCode}, ${watchedFlights.destinationCode}))`;
  const isCompetingFlight = and(
    eq(watchedFlights.departureDate, subscription.departureDate),
    usesHomeAirport(subscription) ? isHomeFlight : not(isHomeFlight),
  );
  return {
    tokenSubscriptionCount: await transaction.$count(
      subscriptions,
      and(
        eq(subscriptions.pushToken, subscription.pushToken),
        not(eq(subscriptions.flightId, createFlightId(subscription))),
      ),
    ),
    competingFlightCount: (await isFlightWatched(transaction, subscription))
      ? 0
      : await transaction.$count(watchedFlights, isCompetingFlight),
  };
}

/** Inserts or updates the subscription, unless `assertWithinCaps` throws. A new flight is due for a check. */
export function saveSubscription(
  database: Database,
  subscription: Subscription,
  nowMs: number,
  assertWithinCaps: (usage: SubscriptionUsage) => void,
): Promise<void> {
  const { pushToken, use24h, ...flightKey } = subscription;
  const flightId = createFlightId(flightKey);
  return runLocked(database, async (transaction) => {
    assertWithinCaps(await readUsage(transaction, subscription));
    await transaction
      .insert(watchedFlights)
      .values({
        id: flightId,
        ...flightKey,
        nextCheckAt: new Date(nowMs),
        expiresAt: new Date(getExpiryMs(flightKey)),
      })
      .onConflictDoNothing();
    await transaction
      .insert(subscriptions)
      .values({ flightId, pushToken, use24h })
      .onConflictDoUpdate({ target: [subscriptions.pushToken, subscriptions.flightId], set: { use24h } });
  });
}

/** Also deletes the flights that are left without a subscriber, so that they are no longer fetched. */
function deleteSubscriptions(database: Database, condition: SQL | undefined): Promise<void> {
  return runLocked(database, async (transaction) => {
    const deletedRows = await transaction
      .delete(subscriptions)
      .where(condition)
      .returning({ flightId: subscriptions.flightId });
    const flightIds = deletedRows.map(({ flightId }) => flightId);
    const subscribers = transaction
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.flightId, watchedFlights.id));
    await transaction
      .delete(watchedFlights)
      .where(and(inArray(watchedFlights.id, flightIds), notExists(subscribers)));
  });
}

export function deleteSubscription(
  database: Database,
  pushToken: string,
  flightKey: FlightKey,
): Promise<void> {
  return deleteSubscriptions(
    database,
    and(eq(subscriptions.pushToken, pushToken), eq(subscriptions.flightId, createFlightId(flightKey))),
  );
}

/** Deletes every subscription that has the token of one of `subscriptionIds`. */
export async function deletePushTokens(database: Database, subscriptionIds: string[]): Promise<void> {
  if (subscriptionIds.length === 0) return;
  const pushTokens = database
    .select({ pushToken: subscriptions.pushToken })
    .from(subscriptions)
    .where(inArray(subscriptions.id, subscriptionIds));
  await deleteSubscriptions(database, inArray(subscriptions.pushToken, pushTokens));
}
