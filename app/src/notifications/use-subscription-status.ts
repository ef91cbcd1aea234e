import { useIsOffline } from '../api/use-is-offline';
import { useDatabaseQuery } from '../database/database-hooks';
import { listSentSubscriptions } from '../database/subscription-repository';
import { useNotificationState } from './notification-provider';
import type { SubscriptionFailure } from './subscription-synchronizer';
import { useNotificationPermission } from './use-notification-permission';

export type SubscriptionStatus = 'active' | 'pending' | 'offline' | 'permissionMissing' | SubscriptionFailure;

/** Returns `active` when all of the followed `flightIds` are subscribed, and otherwise the reason why one is not. */
export function useSubscriptionStatus(flightIds: string[]): SubscriptionStatus {
  const { status: permission } = useNotificationPermission();
  const { failures } = useNotificationState().subscriptions;
  const sentSubscriptions = useDatabaseQuery(['sentSubscriptions'], listSentSubscriptions);
  const isOffline = useIsOffline();

  if (permission === undefined) return 'pending';
  if (permission !== 'granted') return 'permissionMissing';
  const failure = flightIds.map((flightId) => failures?.[flightId]).find(Boolean);
  if (failure) return failure === 'failed' && isOffline ? 'offline' : failure;
  if (failures === undefined && !isOffline) return 'pending';
  const sentFlightIds = sentSubscriptions.map(({ flightId }) => flightId);
  if (flightIds.every((flightId) => sentFlightIds.includes(flightId))) return 'active';
  return isOffline ? 'offline' : 'pending';
}
