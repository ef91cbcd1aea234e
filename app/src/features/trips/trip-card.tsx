import { getDaysBetween } from '@airport/domain/time';
import { formatDateRange } from '@airport/domain/trips';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { IslandScene, type ScenePalette } from '../../components/island-scene';
import { type StatusLabel, StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { TripSummary } from '../../database/trip-repository';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { ITEM_KINDS } from './item-kinds';

/** Neighboring cards take these in turn. Undefined is the theme's own sky. */
const SCENE_PALETTES: (ScenePalette | undefined)[] = [
  undefined,
  { skyColors: ['#47216B', '#B23F68', '#F29B62'], sunColor: '#FFDD9E', seaColor: '#1490A8' },
  { skyColors: ['#14285E', '#3B59B0', '#E9A5B4'], sunColor: '#FFE9C4', seaColor: '#2A6FB0' },
];

function getCountdownLabel(startDate: string, todayDate: string): StatusLabel {
  const dayCount = getDaysBetween(todayDate, startDate);
  if (dayCount <= 0) return { label: 'Happening now', tone: 'success' };
  return dayCount === 1
    ? { label: 'Tomorrow', tone: 'accent' }
    : { label: `In ${dayCount} days`, tone: 'neutral' };
}

interface TripCardProps {
  trip: TripSummary;
  index: number;
  todayDate: string;
  onPress: (tripId: string) => void;
}

export const TripCard = memo(function TripCard({
  trip,
  index,
  todayDate,
  onPress,
}: TripCardProps): ReactElement {
  const styles = useStyles();
  const dateText = formatDateRange(trip, todayDate);
  const countdown = getCountdownLabel(trip.startDate, todayDate);
  const itemCounts = (
    [
      { kind: 'flight', count: trip.flightCount },
      { kind: 'hotel', count: trip.hotelCount },
      { kind: 'car', count: trip.carCount },
    ] as const
  ).filter(({ count }) => count > 0);
  const countTexts = itemCounts.map(({ kind, count }) => `${count} ${kind}${count === 1 ? '' : 's'}`);

  return (
    <Touchable
      aria-label={[trip.name, dateText, countdown.label, ...countTexts].join(', ')}
      onPress={() => onPress(trip.id)}
      style={styles.card}
    >
      <View style={styles.scene}>
        <IslandScene palette={SCENE_PALETTES[index % SCENE_PALETTES.length]} />
        <Text variant="title" color="onHero" numberOfLines={2}>
          {trip.name}
        </Text>
        <Text weight="medium" color="onHero">
          {dateText}
        </Text>
      </View>
      <View style={styles.footer}>
        <View style={styles.counts}>
          {itemCounts.map(({ kind, count }) => (
            <View key={kind} style={styles.count}>
              <Icon icon={ITEM_KINDS[kind].icon} size={18} />
              <Text weight="semibold" color="textSecondary">
                {count}
              </Text>
            </View>
          ))}
          {itemCounts.length === 0 && <Text color="textSecondary">No plans yet</Text>}
        </View>
        <StatusPill {...countdown} />
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    marginBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // The bottom padding keeps the text above the sun and the hills.
  scene: { padding: spacing.lg, paddingBottom: 76 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  counts: { flexDirection: 'row', gap: spacing.lg },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
