import { formatDayHeading } from '@airport/domain/time';
import {
  createTimeline,
  formatDateRange,
  formatNightCount,
  getSegmentPhase,
  getTripPhase,
  type TimelineEvent,
  type TripWithItems,
} from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/action-sheet';
import { Button } from '../../components/button';
import { TripAlertsCard } from '../../components/following/trip-alerts-card';
import { TripPackingCard } from '../../components/packing/trip-packing-card';
import { screenStyles } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { spacing } from '../../theme/metrics';
import { AddItemRows } from './add-item-rows';
import { GoBack } from './go-back';
import { ITEM_KINDS, type ItemEditorRoute } from './item-kinds';
import { TimelineRow } from './timeline/timeline-row';
import { TripHeaderActions } from './trip-header-actions';
import { useTodayDate, useTrip } from './trip-hooks';

/** Returns the keys of the events before the first one that is still relevant, or none if no such event remains. */
function findEarlierEventKeys(events: TimelineEvent[], todayDate: string, nowMs: number): string[] {
  const firstRelevantIndex = events.findIndex(
    (event) =>
      event.date >= todayDate || (event.kind === 'flight' && getSegmentPhase(event.record, nowMs) !== 'past'),
  );
  return events.slice(0, Math.max(0, firstRelevantIndex)).map((event) => event.key);
}

function TripDetail({ trip }: { trip: TripWithItems }): ReactElement {
  const navigation = useNavigation();
  const todayDate = useTodayDate();
  const nowMs = useNowMs();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const events = useMemo(() => createTimeline(trip), [trip]);
  // A current trip opens at today. The keys are fixed on opening, so that an item added later is always visible.
  const [collapsedKeys, setCollapsedKeys] = useState(() =>
    getTripPhase(trip, todayDate) === 'current' ? findEarlierEventKeys(events, todayDate, nowMs) : [],
  );
  const visibleEvents = events.filter((event) => !collapsedKeys.includes(event.key));

  function addItem(editorRoute: ItemEditorRoute): void {
    navigation.navigate(editorRoute, { tripId: trip.id });
  }

  const dateText = formatDateRange(trip, todayDate);
  const header = (
    <View style={styles.header}>
      <View>
        <Text variant="largeTitle" role="heading" style={styles.title}>
          {trip.name}
        </Text>
        <Text color="textSecondary">
          {trip.startDate === trip.endDate ? dateText : `${dateText} · ${formatNightCount(trip)}`}
        </Text>
      </View>
      {getTripPhase(trip, todayDate) !== 'past' && <TripPackingCard tripId={trip.id} />}
      {visibleEvents.length < events.length && (
        <View style={styles.earlierButton}>
          <TextButton label="Show earlier days" onPress={() => setCollapsedKeys([])} />
        </View>
      )}
    </View>
  );

  const footer =
    events.length === 0 ? (
      <View style={styles.footer}>
        <SectionHeader title="No plans yet" />
        <AddItemRows onAdd={addItem} />
      </View>
    ) : (
      <View style={styles.footer}>
        <Button
          label="Add flight, hotel or car"
          icon={Plus}
          variant="secondary"
          onPress={() => setIsAddMenuOpen(true)}
        />
        <TripAlertsCard tripId={trip.id} />
      </View>
    );

  return (
    <>
      <TripHeaderActions trip={trip} />
      <FlatList
        testID="trip-timeline"
        data={visibleEvents}
        keyExtractor={(event) => event.key}
        renderItem={({ item, index }) => (
          <TimelineRow
            event={item}
            dayHeading={
              item.date === visibleEvents[index - 1]?.date
                ? undefined
                : formatDayHeading(item.date, todayDate)
            }
            isLastOfDay={item.date !== visibleEvents[index + 1]?.date}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={screenStyles.listContent}
      />
      <ActionSheet
        isVisible={isAddMenuOpen}
        title="Add to this trip"
        actions={Object.values(ITEM_KINDS).map(({ label, hint, icon, tone, editorRoute }) => ({
          label,
          description: hint,
          icon,
          tone,
          onPress: () => addItem(editorRoute),
        }))}
        onClose={() => setIsAddMenuOpen(false)}
      />
    </>
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  return trip ? <TripDetail key={trip.id} trip={trip} /> : <GoBack />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  title: { fontSize: 28, lineHeight: 34 },
  earlierButton: { marginVertical: -spacing.sm },
  footer: { gap: spacing.md },
});
