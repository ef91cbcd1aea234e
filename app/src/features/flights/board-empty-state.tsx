import { type Board, type FlightDirection, searchFlights, selectBoardFlights } from '@airport/domain/flights';
import Moon from 'lucide-react-native/icons/moon';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { NoFlightMatch } from '../../components/flights/no-flight-match';
import { StateView } from '../../components/state-view';

const DIRECTION_NAMES = { arr: 'arrivals', dep: 'departures' };

interface BoardEmptyStateProps {
  board: Board;
  direction: FlightDirection;
  searchText: string;
  nowMs: number;
  onChangeDirection: (direction: FlightDirection) => void;
  onLookUp: (flightNumber: string) => void;
}

export function BoardEmptyState({
  board,
  direction,
  searchText,
  nowMs,
  onChangeDirection,
  onLookUp,
}: BoardEmptyStateProps): ReactElement {
  const name = DIRECTION_NAMES[direction];
  if (searchText.trim() === '') {
    return (
      <StateView
        icon={Moon}
        title={`No ${name} right now`}
        message="None in the next 12 hours. For another day, search a flight number."
      />
    );
  }

  const otherDirection = direction === 'arr' ? 'dep' : 'arr';
  const otherName = DIRECTION_NAMES[otherDirection];
  if (searchFlights(selectBoardFlights(board, otherDirection, nowMs), searchText).length > 0) {
    return (
      <StateView icon={Search} title={`No matching ${name}`} message={`There’s a match under ${otherName}.`}>
        <Button label={`Show ${otherName}`} onPress={() => onChangeDirection(otherDirection)} />
      </StateView>
    );
  }
  return <NoFlightMatch searchText={searchText} onLookUp={onLookUp} />;
}
