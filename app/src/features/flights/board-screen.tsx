import {
  type FlightDirection,
  isDataRecent,
  parseFlightNumber,
  searchFlights,
  selectBoardFlights,
} from '@airport/domain/flights';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { AdSlot } from '../../components/ad-slot';
import { DataAgeNotice, isQueryCurrent } from '../../components/flights/data-age-notice';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { RefreshControl } from '../../components/refresh-control';
import { screenStyles, ScrollScreen, TabScreen } from '../../components/screen';
import { SearchField } from '../../components/search-field';
import { SegmentedControl } from '../../components/segmented-control';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { BoardEmptyState } from './board-empty-state';
import { BoardList } from './board-list';
import { UpdatedLabel } from './updated-label';

const DIRECTION_OPTIONS = [
  { value: 'arr', label: 'Arrivals', icon: PlaneLanding },
  { value: 'dep', label: 'Departures', icon: PlaneTakeoff },
] as const;

export function BoardScreen({ navigation, route }: ScreenProps<'Board'>): ReactElement {
  const direction = route.params?.direction === 'dep' ? 'dep' : 'arr';
  const [searchText, setSearchText] = useState('');
  const boardQuery = useBoardQuery();
  const nowMs = useNowMs();
  const board = boardQuery.data;
  const flights = board ? searchFlights(selectBoardFlights(board, direction, nowMs), searchText) : [];
  const isSearching = searchText.trim() !== '';
  const isCurrent = isQueryCurrent(boardQuery, nowMs);
  const notice = isCurrent ? undefined : <DataAgeNotice query={boardQuery} nowMs={nowMs} subject="flights" />;
  // With large text, a fixed notice would leave no room for the flights.
  const isNoticeScrolling = useCompactLayout().isStacked;

  const openFlight = useCallback(
    (flightId: string) => navigation.navigate('FlightDetail', { flightId }),
    [navigation],
  );

  function changeDirection(newDirection: FlightDirection): void {
    navigation.setParams({ direction: newDirection });
  }

  function lookUpFlight(flightNumber: string): void {
    navigation.navigate('FlightLookup', { flightNumber, resultScreen: 'FlightDetail' });
  }

  // The keyboard covers the lookup button, so the return key does the same.
  function submitSearch(): void {
    const flightNumber = parseFlightNumber(searchText);
    if (flightNumber && flights.length === 0) lookUpFlight(flightNumber);
  }

  return (
    <TabScreen
      title="Flights"
      accessory={board && isCurrent && <UpdatedLabel fetchedAt={board.fetchedAt} nowMs={nowMs} />}
    >
      <View style={screenStyles.controls}>
        <SegmentedControl options={DIRECTION_OPTIONS} value={direction} onChange={changeDirection} />
        <SearchField
          placeholder="Flight number or city"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={submitSearch}
        />
        {!isNoticeScrolling && notice}
      </View>
      {board && flights.length > 0 ? (
        <BoardList
          key={`${direction}-${isSearching}`}
          flights={flights}
          statusContext={{ nowMs, isRecent: isDataRecent(board.fetchedAt, nowMs) }}
          opensAtNow={!isSearching}
          notice={isNoticeScrolling ? notice : undefined}
          onOpenFlight={openFlight}
          onRefresh={boardQuery.refresh}
        />
      ) : (
        <ScrollScreen refreshControl={<RefreshControl onRefresh={boardQuery.refresh} />}>
          {isNoticeScrolling && notice}
          {board ? (
            <BoardEmptyState
              board={board}
              direction={direction}
              searchText={searchText}
              nowMs={nowMs}
              onChangeDirection={changeDirection}
              onLookUp={lookUpFlight}
            />
          ) : (
            <FlightsPlaceholder query={boardQuery} subject="flights" />
          )}
        </ScrollScreen>
      )}
      <AdSlot />
    </TabScreen>
  );
}
