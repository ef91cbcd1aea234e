import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { AircraftGlyph } from './aircraft-glyph';

interface RouteProgressProps {
  /** From 0 at the origin to 1 at the destination. */
  progress: number;
  /** Draws the route in grey, for a flight that will not complete it. */
  isInactive?: boolean;
}

/** The line between two airport codes. It fills the free width of a row. */
export function RouteProgress({ progress, isInactive }: RouteProgressProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isInactive ? colors.textSecondary : colors.accent;
  return (
    <View aria-hidden style={styles.route}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={[styles.line, { flexGrow: progress * 100, backgroundColor: color }]} />
      <AircraftGlyph size={24} headingDeg={90} color={color} />
      <View style={[styles.line, { flexGrow: (1 - progress) * 100 }]} />
      <View style={[styles.dot, progress === 1 ? { backgroundColor: color } : styles.hollowDot]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  route: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minWidth: 56 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  hollowDot: { borderWidth: 2, borderColor: colors.textSecondary },
  line: { height: 3, borderRadius: 2, backgroundColor: colors.border },
}));
