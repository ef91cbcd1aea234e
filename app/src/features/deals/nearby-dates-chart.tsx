import type { NearbyFares } from '@airport/domain/fares';
import { formatDate } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { playHaptic } from '../../platform/haptics';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';
import { useFarePriceFormat } from './use-fare-price-format';

const CHART_HEIGHT = 120;
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 10;

export type NearbyDate = NearbyFares['dates'][number];

interface NearbyDatesChartProps {
  nearbyFares: NearbyFares;
  selectedDate: string;
  /** The lowest offer of `selectedDate`, or null if it has none. It replaces the estimate, so chart and list agree. */
  selectedPrice?: number | null;
  onSelect: (date: NearbyDate) => void;
}

export function NearbyDatesChart(props: NearbyDatesChartProps): ReactElement | null {
  const { nearbyFares, selectedDate, selectedPrice, onSelect } = props;
  const styles = useStyles();
  const { isStacked } = useCompactLayout();
  const { formatPrice } = useFarePriceFormat(nearbyFares.currency);
  const dates = nearbyFares.dates.map((date) =>
    date.departureDate === selectedDate && selectedPrice !== undefined
      ? { ...date, price: selectedPrice }
      : date,
  );
  const prices = dates.flatMap((date) => date.price ?? []);
  if (prices.length === 0) return null;

  function selectDate(date: NearbyDate): void {
    playHaptic('selection');
    onSelect(date);
  }

  function renderColumn(date: NearbyDate): ReactElement {
    const { departureDate, price } = date;
    const isSelected = departureDate === selectedDate;
    const isLowest = price === Math.min(...prices);
    const dateColor: ColorName = isSelected ? 'text' : 'textSecondary';
    const barHeight = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (price ?? 0)) / Math.max(...prices));
    const priceLabel = price === null ? 'no fare known' : `from ${formatPrice(price)}`;
    return (
      <Touchable
        key={departureDate}
        aria-label={`${formatDate(departureDate, 'long')}, ${priceLabel}${isLowest ? ', lowest' : ''}`}
        aria-selected={isSelected}
        onPress={() => selectDate(date)}
        style={[styles.column, isStacked && styles.wideColumn]}
      >
        <Text variant="label" color={isLowest ? 'success' : dateColor} align="center" style={styles.label}>
          {price === null ? '–' : formatPrice(price)}
        </Text>
        <View
          style={[
            styles.bar,
            { height: barHeight },
            price === null && styles.missingBar,
            isLowest && styles.lowestBar,
            isSelected && styles.selectedBar,
          ]}
        />
        <Text variant="label" color={dateColor} align="center" style={styles.label}>
          {formatDate(departureDate, 'weekdayDay')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.columns}>
        {dates.map(renderColumn)}
      </ScrollView>
    </Card>
  );
}

/** Reserves the chart's height, so that a late chart does not move the Book buttons. */
export function NearbyDatesPlaceholder(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.placeholder}>
      <ActivityIndicator color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        Checking nearby dates
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  placeholder: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  card: { minHeight: CHART_HEIGHT, paddingHorizontal: 0, paddingVertical: spacing.md },
  columns: { flexGrow: 1, paddingHorizontal: spacing.sm },
  column: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
  },
  wideColumn: { paddingHorizontal: spacing.sm },
  label: { fontSize: 11 },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.surfaceMuted },
  missingBar: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.switchTrack,
    backgroundColor: colors.surface,
  },
  lowestBar: { backgroundColor: colors.successSoft },
  selectedBar: { borderWidth: 0, backgroundColor: colors.accent },
}));
