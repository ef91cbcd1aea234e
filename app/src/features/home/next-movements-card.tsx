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
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBoardQuery } from '../../api/use-board-query';
import { RowGroup } from '../../components/card';
import { isQueryCurrent } from '../../components/flights/data-age-notice';
import { FlightRow } from '../../components/flights/flight-row';
import { getBoardStatusLabel } from '../../components/flights/flight-status-label';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { SkeletonRows } from '../../components/skeleton-rows';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useNowMs } from '../../hooks/use-now-ms';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { CardHeading } from './card-heading';

const HEADINGS = { arr: 'Next arrival', dep: 'Next departure' };

function findNextFlight(board: Board, direction: FlightDirection, nowMs: number): Flight | undefined {
  return selectBoardFlights(board, direction, nowMs)
    .filter(
      (flight) =>
        !isFlightPast(flight, nowMs) && flight.status !== 'cancelled' && flight.status !== 'diverted',
    )
    .sort((first, second) => getLatestTimeMs(first) - getLatestTimeMs(second))[0];
}

/** For a user without a saved flight: the airport's next arrival and departure, and a way to add a flight. */
export function NextMovementsCard(): ReactElement {
  const navigation = useNavigation();
  const boardQuery = useBoardQuery();
  const nowMs = useNowMs();
  const board = boardQuery.data;

  if (!board && !boardQuery.isOffline && !boardQuery.hasFailed) {
    return <SkeletonRows accessibilityLabel="Loading flights" rowCount={3} />;
  }

  function renderMovement(direction: FlightDirection): ReactElement | null {
    const flight = board && findNextFlight(board, direction, nowMs);
    if (!flight) return null;
    const ageSuffix = isQueryCurrent(boardQuery, nowMs)
      ? ''
      : ` · updated ${formatAge(nowMs - Date.parse(board.fetchedAt))}`;
    return (
      <View>
        <CardHeading title={HEADINGS[direction] + ageSuffix} />
        <FlightRow
          flight={flight}
          {...getBoardStatusLabel(flight, { nowMs, isRecent: isDataRecent(board.fetchedAt, nowMs) })}
          onPress={(flightId) => navigation.navigate('FlightDetail', { flightId })}
        />
      </View>
    );
  }

  function openFlightEditor(): void {
    navigation.navigate('FlightEditor');
  }

  const arrival = renderMovement('arr');
  const departure = renderMovement('dep');
  if (!arrival && !departure) {
    return (
      <RowGroup>
        <ListRow
          title="Add a flight"
          subtitle="See when to check in and leave"
          leading={<IconBadge icon={Plus} />}
          onPress={openFlightEditor}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {arrival}
      {departure}
      <Touchable style={styles.addFlight} onPress={openFlightEditor}>
        <Icon icon={Plus} color="accent" size={18} />
        <Text weight="semibold" color="accent" style={styles.addFlightLabel}>
          Add a flight
        </Text>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  addFlight: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
  },
  addFlightLabel: { flexShrink: 1 },
});
