import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { RowGroup } from './card';
import { PulsingView } from './pulsing-view';

const TITLE_WIDTHS = ['70%', '52%', '82%', '58%', '76%', '46%', '64%'] as const;

interface SkeletonRowsProps {
  accessibilityLabel: string;
  rowCount?: number;
}

export function SkeletonRows({
  accessibilityLabel,
  rowCount = TITLE_WIDTHS.length,
}: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel}>
      <RowGroup>
        {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
          <PulsingView key={width} style={styles.row}>
            <View style={styles.badge} />
            <View style={styles.labels}>
              <View style={[styles.bar, { width }]} />
              <View style={[styles.bar, styles.subtitle]} />
            </View>
            <View style={styles.trailing}>
              <View style={[styles.bar, styles.time]} />
              <View style={[styles.bar, styles.pill]} />
            </View>
          </PulsingView>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  badge: { width: 40, height: 40, borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  labels: { flex: 1, gap: spacing.sm },
  trailing: { alignItems: 'flex-end', gap: spacing.sm },
  bar: { height: 14, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  subtitle: { width: '85%', height: 10 },
  time: { width: 60 },
  pill: { width: 72, height: 18 },
}));
