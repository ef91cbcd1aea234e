import { and, eq } from 'drizzle-orm';

import type { Database } from './open-database';
import { sentSubscriptions } from './schema';

/** A subscription that the server may hold: it was sent, and has been neither refused nor deleted. */
export type StoredSubscription = typeof sentSubscriptions.$inferSelect;

export function listSentSubscriptions(database: Database): StoredSubscription[] {
  return database.select().from(sentSubscriptions).all();
}

export function saveSentSubscription(database: Database, subscription: StoredSubscription): void {
  database
    .insert(sentSubscriptions)
    .values(subscription)
    .onConflictDoUpdate({
      target: [sentSubscriptions.flightId, sentSubscriptions.pushToken],
      set: { use24h: subscription.use24h },
    })
    .run();
}

export function deleteSentSubscription(
  database: Database,
  { flightId, pushToken }: StoredSubscription,
): void {
  database
    .delete(sentSubscriptions)
    .where(and(eq(sentSubscriptions.flightId, flightId), eq(sentSubscriptions.pushToken, pushToken)))
    .run();
}
