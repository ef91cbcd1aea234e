import { type Airport, findAirport, HOME_AIRPORT, searchAirports } from '@airport/domain/airports';
import type { ReactElement } from 'react';

import { ListRow } from '../list-row';
import { SearchModal } from '../search-modal';
import { Text } from '../text';

const MAX_RESULT_COUNT = 30;
const SUGGESTED_CODES = [
  HOME_AIRPORT.code,
  'MIA',
  'ATL',
  'CLT',
  'JFK',
  'EWR',
  'SJU',
  'MCO',
  'IAD',
  'ORD',
  'STX',
];

function findAirports(searchText: string): Airport[] {
  if (searchText.trim() !== '') return searchAirports(searchText, MAX_RESULT_COUNT);
  return SUGGESTED_CODES.flatMap((code) => findAirport(code) ?? []);
}

interface AirportSearchModalProps {
  title: string;
  onSelect: (airport: Airport) => void;
  onClose: () => void;
}

export function AirportSearchModal({ title, onSelect, onClose }: AirportSearchModalProps): ReactElement {
  function selectAirport(airport: Airport): void {
    onClose();
    onSelect(airport);
  }

  return (
    <SearchModal
      title={title}
      placeholder="City, airport or code"
      searchRows={findAirports}
      getRowKey={(airport) => airport.code}
      getSectionTitle={(_airport, searchText) =>
        searchText.trim() === '' ? 'St. Thomas and its nonstop routes' : undefined
      }
      renderRow={(airport) => (
        <ListRow
          title={airport.city}
          subtitle={`${airport.name} · ${airport.countryCode}`}
          trailing={
            <Text variant="headline" weight="bold" color="accent">
              {airport.code}
            </Text>
          }
          onPress={() => selectAirport(airport)}
        />
      )}
      noMatchMessage="Try the city’s name or the airport’s three-letter code."
      onClose={onClose}
    />
  );
}
