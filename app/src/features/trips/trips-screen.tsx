import { formatDateRange, groupTrips } from '@airport/domain/trips';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { GroupedRow } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { screenStyles, ScrollScreen, TabScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { useDatabaseQuery } from '../../database/database-hooks';
import { listTripSummaries, type TripSummary } from '../../database/trip-repository';
import type { ScreenProps } from '../../navigation/route-types';
import { spacing } from '../../theme/metrics';
import { TripCard } from './trip-card';
import { useTodayDate } from './trip-hooks';

interface PastTripRowProps {
  trip: TripSummary;
  isFirst: boolean;
  isLast: boolean;
  onPress: (tripId: string) => void;
}

const PastTripRow = memo(function PastTripRow({
  trip,
  onPress,
  ...position
}: PastTripRowProps): ReactElement {
  return (
    <GroupedRow {...position}>
      <ListRow
        title={trip.name}
        subtitle={formatDateRange(trip)}
        leading={<IconBadge icon={Luggage} tone="neutral" />}
        onPress={() => onPress(trip.id)}
      />
    </GroupedRow>
  );
});

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const trips = useDatabaseQuery(['trips'], listTripSummaries);
  const todayDate = useTodayDate();
  const { upcomingTrips, pastTrips } = useMemo(() => groupTrips(trips, todayDate), [trips, todayDate]);
  const openTrip = useCallback(
    (tripId: string) => navigation.navigate('TripDetail', { tripId }),
    [navigation],
  );
  const addTrip = () => navigation.navigate('TripEditor');
  const addFlight = () => navigation.navigate('FlightEditor');

  if (trips.length === 0) {
    return (
      <TabScreen title="My Trips">
        <ScrollScreen>
          <StateView
            icon={Luggage}
            title="No trips yet"
            message="Keep your flights, hotel and car in one place, even offline."
          >
            <Button label="Add" icon={Plus} onPress={addTrip} style={styles.emptyStateButton} />
            <TextButton label="Start with a flight" onPress={addFlight} />
          </StateView>
        </ScrollScreen>
      </TabScreen>
    );
  }

  const upcomingSection = { key: 'Upcoming', data: upcomingTrips };
  const pastSection = { key: 'Past', data: pastTrips };
  return (
    <TabScreen title="My Trips" accessory={<Button label="Add" icon={Plus} size="small" onPress={addTrip} />}>
      <SectionList<TripSummary, { key: string }>
        testID="trip-list"
        sections={pastTrips.length > 0 ? [upcomingSection, pastSection] : [upcomingSection]}
        keyExtractor={(trip) => trip.id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={section.key} />
          </View>
        )}
        renderItem={({ item, index, section }) =>
          section.key === 'Upcoming' ? (
            <TripCard trip={item} index={index} todayDate={todayDate} onPress={openTrip} />
          ) : (
            <PastTripRow
              trip={item}
              isFirst={index === 0}
              isLast={index === pastTrips.length - 1}
              onPress={openTrip}
            />
          )
        }
        renderSectionFooter={({ section }) =>
          section.key === 'Upcoming' ? (
            <View style={styles.upcomingFooter}>
              {upcomingTrips.length === 0 && (
                <Text color="textSecondary" style={styles.emptySection}>
                  Nothing planned. Where to next?
                </Text>
              )}
              <Button label="Add a flight" icon={Plane} variant="secondary" onPress={addFlight} />
            </View>
          ) : null
        }
        contentContainerStyle={screenStyles.listContent}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  emptyStateButton: { alignSelf: 'center', minWidth: 128 },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  upcomingFooter: { gap: spacing.md, paddingBottom: spacing.sm },
  emptySection: { marginHorizontal: spacing.xs },
});
