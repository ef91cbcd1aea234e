import { HOME_AIRPORT } from '@airport/domain/airports';
import { convertToLocalDateTime, formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

export function NowMarker({ nowMs, isFirst }: { nowMs: number; isFirst: boolean }): ReactElement {
  const styles = useStyles();
  const { use24h } = useSettings();
  return (
    <View style={[styles.marker, isFirst && styles.firstMarker]}>
      <Text variant="overline" color="accent" role="heading">
        {`Now · ${formatClockTime(convertToLocalDateTime(nowMs, HOME_AIRPORT.tz), use24h)}`}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  firstMarker: { paddingTop: spacing.xs },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.accent, opacity: 0.35 },
}));
