import { type Airport, findAirport, HOME_AIRPORT, searchAirports } from '@airport/domain/airports';
import { type ReactElement, useState } from 'react';

import { ListRow } from '../list-row';
import { SearchModal } from '../search-modal';
import { Text } from '../text';
import { PickerField } from './picker-field';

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

interface AirportFieldProps {
  label: string;
  /** An empty `code` means that nothing is chosen. */
  value: { code: string; city: string };
  hasError?: boolean;
  onChange: (airport: Airport) => void;
}

export function AirportField({ label, value, hasError, onChange }: AirportFieldProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function selectAirport(airport: Airport): void {
    setIsSearchOpen(false);
    onChange(airport);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value.code ? `${value.code} · ${value.city}` : undefined}
        placeholder="Choose airport"
        hasError={hasError}
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <SearchModal
          title={label}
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
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
