import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useApiClient } from '../api/api-client';
import { useIsOffline } from '../api/use-is-offline';
import { useDatabase, useDatabaseWrite } from '../database/database-hooks';
import { useSavedFlights } from '../database/saved-flight-repository';
import { useSettings } from '../database/use-settings';
import { usePlatformServices } from '../platform/platform-context';
import {
  createSubscriptionSynchronizer,
  type FailuresByFlightId,
  type SynchronizationInput,
} from './subscription-synchronizer';
import { useForegroundEffect } from './use-foreground-effect';
import { useNotificationPermission } from './use-notification-permission';

export interface SubscriptionSynchronization {
  /** From the latest synchronization. Undefined while one is running. */
  failures: FailuresByFlightId | undefined;
  synchronize: () => void;
}

/** Keeps the server's subscriptions equal to the followed flights. */
export function useSubscriptionSynchronization(): SubscriptionSynchronization {
  const { subscriptions: subscriptionsApi } = useApiClient();
  const { notifications } = usePlatformServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const { status: permission } = useNotificationPermission();
  const { use24h } = useSettings();
  const savedFlights = useSavedFlights();
  const isOffline = useIsOffline();

  const [synchronizer] = useState(() =>
    createSubscriptionSynchronizer({ database, writeDatabase, subscriptionsApi, notifications }),
  );
  const { mutate, data: failures } = useMutation({
    mutationFn: (input: SynchronizationInput) => synchronizer.synchronize(input),
    // Mutations of one scope run serially.
    scope: { id: 'subscriptions' },
    networkMode: 'always',
  });

  const synchronize = useCallback(() => {
    if (permission === undefined || isOffline) return;
    mutate({ savedFlights, isPermitted: permission === 'granted', use24h });
  }, [mutate, savedFlights, permission, use24h, isOffline]);

  useForegroundEffect(synchronize);
  useEffect(
    () =>
      notifications.subscribeToPushTokenChanges(() => {
        synchronizer.clearPushToken();
        synchronize();
      }),
    [notifications, synchronizer, synchronize],
  );

  return { failures, synchronize };
}
