import { type City, type ClockReading, describeClockOffset, formatClockOffset } from '@airport/domain/cities';
import { formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockTime } from '../../components/clock-time';
import type { RowInteractionProps } from '../../components/reorderable-row';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';
import { ClockFace } from './clock-face';

interface ClockRowProps extends RowInteractionProps {
  city: City;
  reading: ClockReading;
  /** Shows the region, because another saved city has the same name. */
  hasNamesake: boolean;
}

export function ClockRow({ city, reading, hasNamesake, ...interactionProps }: ClockRowProps): ReactElement {
  const { use24h } = useSettings();
  const { isNarrow, isStacked } = useCompactLayout();
  const accessibilityLabel = [
    hasNamesake ? `${city.name}, ${city.region}` : city.name,
    formatClockTime(reading.localDateTime, use24h),
    reading.dayLabel,
    describeClockOffset(reading.offsetMinutes),
  ].join(', ');

  return (
    <Touchable
      role={undefined}
      aria-label={accessibilityLabel}
      style={[styles.row, isStacked && styles.stackedRow]}
      {...interactionProps}
    >
      {!isNarrow && <ClockFace reading={reading} size={48} />}
      <View style={[styles.labels, !isStacked && styles.fill]}>
        <Text variant="headline">{city.name}</Text>
        {hasNamesake && (
          <Text variant="caption" color="textSecondary">
            {city.region}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {/* Non-breaking spaces keep the offset in one piece when the line wraps. */}
          {reading.dayLabel} · {formatClockOffset(reading.offsetMinutes).replaceAll(' ', '\u00A0')}
        </Text>
      </View>
      <View style={isStacked ? styles.stackedTime : styles.time}>
        {isNarrow && <ClockFace reading={reading} size={22} />}
        <ClockTime localDateTime={reading.localDateTime} variant="title" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 74,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  time: { alignItems: 'flex-end' },
  stackedTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { gap: 1 },
  fill: { flex: 1, paddingLeft: spacing.xs },
});
