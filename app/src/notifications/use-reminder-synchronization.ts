import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getNowMs, useClockOffsetMs } from '../api/server-clock';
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
  const clockOffsetMs = useClockOffsetMs();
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
    const reminders = isEnabled ? createReminders(tripFlights, { nowMs: getNowMs(), use24h }) : [];
    // The system fires a reminder by the device's clock, which may be wrong.
    mutate(reminders.map((reminder) => ({ ...reminder, triggerAtMs: reminder.triggerAtMs - clockOffsetMs })));
  }, [mutate, savedFlights, permission, areRemindersEnabled, use24h, clockOffsetMs]);

  useForegroundEffect(synchronize);

  return { hasFailed: isError, synchronize };
}
