import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';

interface StateViewProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty, offline or error state. Its children are the buttons that lead on. */
export function StateView({ icon, title, message, tone = 'accent', children }: StateViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, styles.outerCircle, { backgroundColor: colors[background] }]}>
        <View style={[styles.circle, styles.innerCircle]}>
          <Icon icon={icon} color={foreground} size={38} />
        </View>
      </View>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: 56,
  },
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  outerCircle: { width: 132, height: 132, marginBottom: 20 },
  innerCircle: { width: 88, height: 88, backgroundColor: colors.surface },
  message: { marginTop: spacing.sm, maxWidth: 310, lineHeight: 22 },
  actions: { marginTop: 20, gap: spacing.sm, minWidth: 128 },
}));
