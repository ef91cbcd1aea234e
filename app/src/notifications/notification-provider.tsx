import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { useRotationCorrection } from '../api/segment-rotation';
import { getNowMs } from '../api/server-clock';
import { useDatabaseWrite } from '../database/database-hooks';
import { deleteExpiredFollowedFlights } from '../database/follow-repository';
import { createRequiredContext } from '../hooks/create-required-context';
import { type ReminderSynchronization, useReminderSynchronization } from './use-reminder-synchronization';
import {
  type SubscriptionSynchronization,
  useSubscriptionSynchronization,
} from './use-subscription-synchronization';

interface NotificationState {
  subscriptions: SubscriptionSynchronization;
  reminders: ReminderSynchronization;
}

const [NotificationContext, useNotificationState] = createRequiredContext<NotificationState>('Notifications');

export { useNotificationState };

/** Synchronizes subscriptions and reminders with the database, so screens only have to write to it. */
export function NotificationProvider({ children }: PropsWithChildren): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const subscriptions = useSubscriptionSynchronization();
  const reminders = useReminderSynchronization();
  useRotationCorrection();

  useEffect(() => {
    writeDatabase((database) => deleteExpiredFollowedFlights(database, getNowMs()));
  }, [writeDatabase]);

  return <NotificationContext value={{ subscriptions, reminders }}>{children}</NotificationContext>;
}
