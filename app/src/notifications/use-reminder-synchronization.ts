import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSavedFlights } from '../database/saved-flight-repository';
import { useSettings } from '../database/use-settings';
import { usePlatformServices } from '../platform/platform-context';
import type { Reminder } from '../platform/platform-services';
import { createReminders } from './reminders';
import { useForegroundEffect } from './use-foreground-effect';
import { useNotificationPermission } from './use-notification-permission';

export interface ReminderSynchronization {
  hasFailed: boolean;
  synchronize: () => void;
}

/** Keeps the reminders that are scheduled on the phone equal to those of the saved trips. */
export function useReminderSynchronization(): ReminderSynchronization {
  const { notifications } = usePlatformServices();
  const { status: permission } = useNotificationPermission();
  const { use24h, areRemindersEnabled } = useSettings();
  const savedFlights = useSavedFlights();
  const { mutate, isError } = useMutation({
    mutationFn: (reminders: Reminder[]) => notifications.replaceReminders(reminders),
    onError: (error) => console.warn('Reminders could not be scheduled', error),
    // Mutations of one scope run serially.
    scope: { id: 'reminders' },
    networkMode: 'always',
  });

  const synchronize = useCallback(() => {
    if (permission === undefined) return;
    const tripFlights = savedFlights.flatMap(({ tripFlight }) => tripFlight ?? []);
    const isEnabled = areRemindersEnabled && permission === 'granted';
    mutate(isEnabled ? createReminders(tripFlights, { nowMs: Date.now(), use24h }) : []);
  }, [mutate, savedFlights, permission, areRemindersEnabled, use24h]);

  useForegroundEffect(synchronize);

  return { hasFailed: isError, synchronize };
}
