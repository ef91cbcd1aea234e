import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useNotificationState } from '../../notifications/notification-provider';
import { useNotificationPermission } from '../../notifications/use-notification-permission';
import { type SubscriptionStatus, useSubscriptionStatus } from '../../notifications/use-subscription-status';
import { playHaptic } from '../../platform/haptics';
import { spacing } from '../../theme/metrics';
import { IconBadge } from '../icon-badge';
import { Notice } from '../notice';
import { SwitchRow } from '../switch-row';

const DEFAULT_SUBTITLE = 'Delays, gate changes, landing';

const FAILURE_MESSAGES = {
  permissionMissing: 'Notifications are off, so you won’t get alerts.',
  offline: 'Alerts will start when you’re back online.',
  failed: 'Couldn’t turn on alerts.',
  limitReached: 'Alert limit reached. Stop following another flight, or try again later.',
  rejected: 'Alerts aren’t available. Check the flight’s number, airports and date.',
} satisfies Partial<Record<SubscriptionStatus, string>>;

function FailureNotice({ status }: { status: keyof typeof FAILURE_MESSAGES }): ReactElement {
  const { enableAction } = useNotificationPermission();
  const { synchronize } = useNotificationState().subscriptions;
  const retryAction = { label: 'Retry', onPress: synchronize };
  const actions = {
    permissionMissing: enableAction,
    failed: retryAction,
    limitReached: retryAction,
    offline: undefined,
    rejected: undefined,
  };
  return (
    <View style={styles.notice}>
      <Notice
        icon={status === 'offline' ? WifiOff : BellOff}
        message={FAILURE_MESSAGES[status]}
        action={actions[status]}
      />
    </View>
  );
}

interface FollowSwitchProps {
  title: string;
  flightIds: string[];
  isFollowed: boolean;
  onChange: (isFollowed: boolean) => void;
}

/** Requests the notification permission when it is turned on, and says so whenever alerts cannot arrive. */
export function FollowSwitch({ title, flightIds, isFollowed, onChange }: FollowSwitchProps): ReactElement {
  const status = useSubscriptionStatus(flightIds);
  const { requestPermission } = useNotificationPermission();
  const { isNarrow } = useCompactLayout();

  function changeFollowing(shouldFollow: boolean): void {
    playHaptic('selection');
    onChange(shouldFollow);
    if (shouldFollow) requestPermission();
  }

  return (
    <View>
      <SwitchRow
        title={title}
        subtitle={isFollowed && status === 'pending' ? 'Turning on alerts…' : DEFAULT_SUBTITLE}
        leading={!isNarrow && <IconBadge icon={isFollowed && status === 'active' ? BellRing : Bell} />}
        value={isFollowed}
        onChange={changeFollowing}
      />
      {isFollowed && status !== 'active' && status !== 'pending' && <FailureNotice status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.md, marginBottom: spacing.md } });
