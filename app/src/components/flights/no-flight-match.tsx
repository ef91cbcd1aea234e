import { formatFlightNumber, parseFlightNumber } from '@airport/domain/flights';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '../button';
import { StateView } from '../state-view';

interface NoFlightMatchProps extends PropsWithChildren {
  searchText: string;
  onLookUp: (flightNumber: string) => void;
}

/** The result of a search without matches. A valid flight number can be looked up beyond the board. */
export function NoFlightMatch({ searchText, onLookUp, children }: NoFlightMatchProps): ReactElement {
  const flightNumber = parseFlightNumber(searchText);
  if (!flightNumber) {
    return (
      <StateView
        icon={SearchX}
        title="No matching flights"
        message="Try a city, an airline, or a flight number like AA 943."
      >
        {children}
      </StateView>
    );
  }
  const displayNumber = formatFlightNumber(flightNumber);
  return (
    <StateView
      icon={CalendarSearch}
      title={`${displayNumber} isn’t on this list`}
      message="Look it up by date, wherever it flies."
    >
      {children}
      <Button
        label={`Look up ${displayNumber}`}
        variant={children ? 'secondary' : 'primary'}
        onPress={() => onLookUp(flightNumber)}
      />
    </StateView>
  );
}
