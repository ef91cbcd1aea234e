import {
  type Flight,
  getLatestTimeMs,
  isDataRecent,
  parseFlightNumber,
  searchFlights,
  canLegBeMoving,
  convertFlightToLeg,
} from '@airport/domain/flights';
import Radar from 'lucide-react-native/icons/radar';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { RowGroup } from '../../components/card';
import { DataAgeNotice } from '../../components/flights/data-age-notice';
import { FlightRow } from '../../components/flights/flight-row';
import { getBoardStatusLabel } from '../../components/flights/flight-status-label';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { NoFlightMatch } from '../../components/flights/no-flight-match';
import { RefreshControl } from '../../components/refresh-control';
import { screenStyles, ScrollScreen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { SectionHeader } from '../../components/section-header';
import { StateView } from '../../components/state-view';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';

const SECTIONS = [
  { direction: 'arr', title: 'In the air to St. Thomas' },
  { direction: 'dep', title: 'In the air from St. Thomas' },
] as const;

function selectAirborneFlights(flights: Flight[], nowMs: number): Flight[] {
  return flights
    .filter((flight) => flight.status === 'departed' && canLegBeMoving(convertFlightToLeg(flight), nowMs))
    .sort((first, second) => getLatestTimeMs(first) - getLatestTimeMs(second));
}

export function TrackerListScreen({ navigation }: ScreenProps<'TrackerList'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const boardQuery = useBoardQuery();
  const nowMs = useNowMs();
  const board = boardQuery.data;
  const flights = searchFlights(selectAirborneFlights(board?.flights ?? [], nowMs), searchText);
  const statusContext = { nowMs, isRecent: board !== undefined && isDataRecent(board.fetchedAt, nowMs) };

  function lookUpFlight(flightNumber: string): void {
    navigation.navigate('FlightLookup', { flightNumber, resultScreen: 'Tracker' });
  }

  function openTracker(flightId: string): void {
    navigation.navigate('Tracker', { flightId });
  }

  function submitSearch(): void {
    const flightNumber = parseFlightNumber(searchText);
    if (!flightNumber) return;
    const airborneFlight = flights.find((flight) => flight.number === flightNumber);
    if (airborneFlight) openTracker(airborneFlight.id);
    else lookUpFlight(flightNumber);
  }

  function renderEmptyState(): ReactElement {
    if (searchText.trim() !== '') return <NoFlightMatch searchText={searchText} onLookUp={lookUpFlight} />;
    if (!board) return <FlightsPlaceholder query={boardQuery} subject="flights" />;
    return (
      <StateView
        icon={Radar}
        title="Nothing in the air"
        message="No St. Thomas flights are reported in the air. Enter any flight number to track it."
      />
    );
  }

  return (
    <>
      <View style={screenStyles.controls}>
        <SearchField
          placeholder="Any flight number"
          autoCapitalize="characters"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={submitSearch}
        />
        <DataAgeNotice query={boardQuery} nowMs={nowMs} subject="flights" />
      </View>
      <ScrollScreen
        contentContainerStyle={{ paddingTop: 0 }}
        refreshControl={<RefreshControl onRefresh={boardQuery.refresh} />}
      >
        {flights.length === 0 && renderEmptyState()}
        {SECTIONS.map(({ direction, title }) => {
          const sectionFlights = flights.filter((flight) => flight.direction === direction);
          if (sectionFlights.length === 0) return null;
          return (
            <Fragment key={direction}>
              <SectionHeader title={title} />
              <RowGroup>
                {sectionFlights.map((flight) => (
                  <FlightRow
                    key={flight.id}
                    flight={flight}
                    {...getBoardStatusLabel(flight, statusContext)}
                    onPress={openTracker}
                  />
                ))}
              </RowGroup>
            </Fragment>
          );
        })}
      </ScrollScreen>
    </>
  );
}
