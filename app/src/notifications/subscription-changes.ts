import type { StoredSubscription } from '../database/subscription-repository';

interface SubscriptionState {
  followedFlightIds: string[];
  sentSubscriptions: StoredSubscription[];
  /** Undefined without the permission or after a failed token request. Then nothing can be subscribed. */
  pushToken: string | undefined;
  use24h: boolean;
  /** Also repeats sent subscriptions, which the server may have lost or never received. */
  shouldResend: boolean;
}

interface SubscriptionChanges {
  deletions: StoredSubscription[];
  upserts: StoredSubscription[];
}

/** Returns the requests that make the server's subscriptions equal to the followed flights. */
export function getSubscriptionChanges(state: SubscriptionState): SubscriptionChanges {
  const { followedFlightIds, sentSubscriptions, pushToken, use24h, shouldResend } = state;

  const deletions = sentSubscriptions.filter(
    (sent) =>
      !followedFlightIds.includes(sent.flightId) || (pushToken !== undefined && sent.pushToken !== pushToken),
  );
  if (pushToken === undefined) return { deletions, upserts: [] };

  const currentFlightIds = sentSubscriptions
    .filter((sent) => sent.pushToken === pushToken && sent.use24h === use24h)
    .map((sent) => sent.flightId);
  const upserts = followedFlightIds
    .filter((flightId) => shouldResend || !currentFlightIds.includes(flightId))
    .map((flightId) => ({ flightId, pushToken, use24h }));
  return { deletions, upserts };
}
