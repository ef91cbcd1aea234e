import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../hooks/use-compact-layout';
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
  const { isStacked } = useCompactLayout();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      testID="notice"
      aria-live="polite"
      style={[
        styles.notice,
        isStacked ? styles.stacked : styles.inline,
        { backgroundColor: colors[background] },
      ]}
    >
      <View
        style={[
          styles.content,
          !isStacked && styles.inlineContent,
          (isStacked || !action) && styles.fullWidthContent,
        ]}
      >
        <Icon icon={icon} color={foreground} size={18} />
        <Text variant="caption" weight="medium" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <View style={isStacked && styles.stackedAction}>
          <TextButton {...action} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 14, paddingRight: 2, borderRadius: radii.field },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { flexDirection: 'column', justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  inlineContent: { flex: 1 },
  fullWidthContent: { paddingRight: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.sm },
});
