import { selectNextFlights } from '@airport/domain/fares';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { GroupedRow } from '../../components/card';
import { Chip, ChipRow } from '../../components/chip';
import { DataAgeNotice } from '../../components/flights/data-age-notice';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { RefreshControl } from '../../components/refresh-control';
import { screenStyles, ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useNowMs } from '../../hooks/use-now-ms';
import { spacing } from '../../theme/metrics';
import { LaterDatesButton } from './later-dates-button';
import { NeedsConnection } from './needs-connection';
import { NextFlightRow } from './next-flight-row';
import { type Destination, groupNextFlights, listDestinations } from './next-flight-sections';
import { NextFlightSummary } from './next-flight-summary';

export function NextFlightScreen(): ReactElement {
  const [destination, setDestination] = useState<Destination>();
  const boardQuery = useBoardQuery();
  const nowMs = useNowMs();

  if (boardQuery.isOffline) return <NeedsConnection subject="flights" />;
  if (!boardQuery.data) {
    return (
      <ScrollScreen>
        <FlightsPlaceholder query={boardQuery} subject="flights" />
      </ScrollScreen>
    );
  }

  const flights = selectNextFlights(boardQuery.data.flights, nowMs);
  const destinations = listDestinations(flights);
  // The selected destination keeps its chip after its last flight has left.
  if (destination && !destinations.some(({ code }) => code === destination.code))
    destinations.unshift(destination);
  const { firstFlight, sections } = groupNextFlights(
    flights.filter((flight) => !destination || flight.otherCode === destination.code),
    nowMs,
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(flight) => flight.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={screenStyles.listContent}
      refreshControl={<RefreshControl onRefresh={boardQuery.refresh} />}
      ListHeaderComponentStyle={!firstFlight && styles.expanded}
      ListHeaderComponent={
        <View style={styles.header}>
          {destinations.length > 0 && (
            <ChipRow>
              <Chip label="Anywhere" isSelected={!destination} onPress={() => setDestination(undefined)} />
              {destinations.map((option) => (
                <Chip
                  key={option.code}
                  label={option.name}
                  isSelected={option.code === destination?.code}
                  onPress={() => setDestination(option)}
                />
              ))}
            </ChipRow>
          )}
          <DataAgeNotice query={boardQuery} nowMs={nowMs} subject="flights" />
          <NextFlightSummary flight={firstFlight} destination={destination} nowMs={nowMs} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <NextFlightRow flight={item} isTooClose={section.isTooClose} />
        </GroupedRow>
      )}
      ListFooterComponent={
        firstFlight && (
          <View style={styles.footer}>
            <LaterDatesButton destinationCode={destination?.code} variant="secondary" />
            <Text variant="caption" color="textSecondary" align="center">
              Timetable only. The seller confirms seats and prices.
            </Text>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flexGrow: 1 },
  header: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
  sectionHeader: { paddingVertical: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});
