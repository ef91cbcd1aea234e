import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactElement } from 'react';

import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useNotificationState } from '../../notifications/notification-provider';
import { useNotificationPermission } from '../../notifications/use-notification-permission';
import { Button } from '../button';
import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';

interface RemindersRowProps {
  hasLeaveByReminder: boolean;
}

interface ReminderBlocker {
  reason: string;
  action: { label: string; onPress: () => void };
}

function useReminderBlocker(): ReminderBlocker | undefined {
  const navigation = useNavigation();
  const { areRemindersEnabled } = useSettings();
  const { status: permission, enableAction } = useNotificationPermission();
  const { hasFailed, synchronize } = useNotificationState().reminders;

  if (!areRemindersEnabled) {
    return {
      reason: 'You turned them off',
      action: { label: 'Change', onPress: () => navigation.navigate('Settings') },
    };
  }
  if (permission === 'undetermined' || permission === 'denied') {
    return { reason: 'They need notifications', action: enableAction };
  }
  return hasFailed
    ? { reason: 'Couldn’t set them', action: { label: 'Retry', onPress: synchronize } }
    : undefined;
}

/** Says whether a trip's reminders are scheduled, and if not, how to get them. */
export function RemindersRow({ hasLeaveByReminder }: RemindersRowProps): ReactElement {
  const blocker = useReminderBlocker();
  const { isNarrow } = useCompactLayout();
  if (!blocker) {
    return (
      <ListRow
        accessible
        title="Reminders are on"
        subtitle={hasLeaveByReminder ? 'When check-in opens and when to leave' : 'When check-in opens'}
        leading={!isNarrow && <IconBadge icon={AlarmClock} tone="success" />}
      />
    );
  }
  return (
    <ListRow
      title="Reminders are off"
      subtitle={blocker.reason}
      leading={!isNarrow && <IconBadge icon={AlarmClockOff} tone="neutral" />}
      trailing={
        <Button
          {...blocker.action}
          accessibilityLabel={`Reminders: ${blocker.action.label}`}
          variant="secondary"
          size="small"
        />
      }
    />
  );
}
