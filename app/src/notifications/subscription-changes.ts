import type { StoredSubscription } from '../database/subscription-repository';

interface SubscriptionState {
  followedFlightIds: string[];
  confirmedSubscriptions: StoredSubscription[];
  /** Undefined without the permission or after a failed token request. Then nothing can be subscribed. */
  pushToken: string | undefined;
  use24h: boolean;
  /** Also sends confirmed subscriptions, which the server may have lost. */
  shouldResend: boolean;
}

interface SubscriptionChanges {
  deletions: StoredSubscription[];
  upserts: StoredSubscription[];
}

/** Returns the requests that make the server's subscriptions equal to the followed flights. */
export function getSubscriptionChanges(state: SubscriptionState): SubscriptionChanges {
  const { followedFlightIds, confirmedSubscriptions, pushToken, use24h, shouldResend } = state;

  const deletions = confirmedSubscriptions.filter(
    (confirmed) =>
      !followedFlightIds.includes(confirmed.flightId) ||
      (pushToken !== undefined && confirmed.pushToken !== pushToken),
  );
  if (pushToken === undefined) return { deletions, upserts: [] };

  const currentFlightIds = confirmedSubscriptions
    .filter((confirmed) => confirmed.pushToken === pushToken && confirmed.use24h === use24h)
    .map((confirmed) => confirmed.flightId);
  const upserts = followedFlightIds
    .filter((flightId) => shouldResend || !currentFlightIds.includes(flightId))
    .map((flightId) => ({ flightId, pushToken, use24h }));
  return { deletions, upserts };
}
