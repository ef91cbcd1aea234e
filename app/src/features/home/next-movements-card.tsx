import {
  type Board,
  type Flight,
  type FlightDirection,
  getLatestTimeMs,
  isDataRecent,
  isFlightPast,
  selectBoardFlights,
} from '@airport/domain/flights';
import { formatAge } from '@airport/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { RowGroup } from '../../components/card';
import { isQueryCurrent } from '../../components/flights/data-age-notice';
import { FlightRow, getBoardStatusLabel } from '../../components/flights/flight-row';
import { SkeletonRows } from '../../components/skeleton-rows';
import { Text } from '../../components/text';
import { useNowMs } from '../../hooks/use-now-ms';
import { spacing } from '../../theme/metrics';

const HEADINGS = { arr: 'Next arrival', dep: 'Next departure' };

function findNextFlight(board: Board, direction: FlightDirection, nowMs: number): Flight | undefined {
  return selectBoardFlights(board, direction, nowMs)
    .filter(
      (flight) =>
        !isFlightPast(flight, nowMs) && flight.status !== 'cancelled' && flight.status !== 'diverted',
    )
    .sort((first, second) => getLatestTimeMs(first) - getLatestTimeMs(second))[0];
}

/** The airport's next arrival and next departure. Renders nothing when the board has neither. */
export function NextMovementsCard(): ReactElement | null {
  const navigation = useNavigation();
  const boardQuery = useBoardQuery();
  const nowMs = useNowMs();
  const board = boardQuery.data;

  if (!board) {
    return boardQuery.isOffline || boardQuery.hasFailed ? null : (
      <SkeletonRows accessibilityLabel="Loading flights" rowCount={2} />
    );
  }

  const flights = [findNextFlight(board, 'arr', nowMs), findNextFlight(board, 'dep', nowMs)].filter(
    (flight) => flight !== undefined,
  );
  if (flights.length === 0) return null;

  const statusContext = { nowMs, isRecent: isDataRecent(board.fetchedAt, nowMs) };
  const ageSuffix = isQueryCurrent(boardQuery, nowMs)
    ? ''
    : ` · updated ${formatAge(nowMs - Date.parse(board.fetchedAt))}`;
  return (
    <RowGroup>
      {flights.map((flight) => (
        <View key={flight.id}>
          <Text variant="overline" color="textSecondary" style={styles.heading}>
            {HEADINGS[flight.direction] + ageSuffix}
          </Text>
          <FlightRow
            flight={flight}
            {...getBoardStatusLabel(flight, statusContext)}
            onPress={(flightId) => navigation.navigate('FlightDetail', { flightId })}
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: -6 },
});
