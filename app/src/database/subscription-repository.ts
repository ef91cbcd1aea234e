import { and, eq } from 'drizzle-orm';

import type { Database } from './open-database';
import { confirmedSubscriptions } from './schema';

/** A subscription that the server may hold: it was sent, and has been neither refused nor deleted. */
export type StoredSubscription = typeof confirmedSubscriptions.$inferSelect;

export function listSentSubscriptions(database: Database): StoredSubscription[] {
  return database.select().from(confirmedSubscriptions).all();
}

export function saveSentSubscription(database: Database, subscription: StoredSubscription): void {
  database
    .insert(confirmedSubscriptions)
    .values(subscription)
    .onConflictDoUpdate({
      target: [confirmedSubscriptions.flightId, confirmedSubscriptions.pushToken],
      set: { use24h: subscription.use24h },
    })
    .run();
}

export function deleteSentSubscription(
  database: Database,
  { flightId, pushToken }: StoredSubscription,
): void {
  database
    .delete(confirmedSubscriptions)
    .where(
      and(eq(confirmedSubscriptions.flightId, flightId), eq(confirmedSubscriptions.pushToken, pushToken)),
    )
    .run();
}
