import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline banner that qualifies the content below it. */
export function Notice({ icon, message, tone = 'warning', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, action && styles.withAction, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={18} />
      <Text variant="caption" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  withAction: { paddingRight: 2 },
  message: { flex: 1, paddingVertical: spacing.sm },
});
