import { type City, type CityConflict, getCityKey, HOME_CITY, searchCities } from '@airport/domain/cities';
import { convertToLocalDateTime, formatClockTime } from '@airport/domain/time';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { SearchModal } from '../../components/search-modal';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';

const MAX_RESULT_COUNT = 30;
const SUGGESTED_NAMES = [
  HOME_CITY.name,
  'New York',
  'Miami',
  'Atlanta',
  'Chicago',
  'Los Angeles',
  'Toronto',
  'London',
  'Copenhagen',
  'Tokyo',
];

const CONFLICT_LABELS: Record<CityConflict, string> = {
  deviceCity: 'Your time',
  alreadyAdded: 'Added',
  limitReached: 'List full',
};

interface CitySearchModalProps {
  nowMs: number;
  findConflict: (city: City) => CityConflict | undefined;
  onSelect: (city: City) => void;
  onClose: () => void;
}

export function CitySearchModal({
  nowMs,
  findConflict,
  onSelect,
  onClose,
}: CitySearchModalProps): ReactElement {
  const { use24h } = useSettings();

  function findCities(searchText: string): City[] {
    if (searchText.trim() !== '') return searchCities(searchText, MAX_RESULT_COUNT);
    return SUGGESTED_NAMES.flatMap((name) => searchCities(name, 1)).filter((city) => !findConflict(city));
  }

  function renderCity(city: City): ReactElement {
    const conflict = findConflict(city);
    return (
      <ListRow
        title={city.name}
        subtitle={city.region}
        trailing={
          <Text
            weight="medium"
            color={conflict ? 'accent' : 'textSecondary'}
            hasTabularDigits
            maxFontSizeMultiplier={1.3}
          >
            {conflict
              ? CONFLICT_LABELS[conflict]
              : formatClockTime(convertToLocalDateTime(nowMs, city.tz), use24h)}
          </Text>
        }
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <SearchModal
      title="Add a city"
      placeholder="City or country"
      searchRows={findCities}
      getRowKey={getCityKey}
      getSectionTitle={(_city, searchText) => (searchText.trim() === '' ? 'Suggestions' : undefined)}
      renderRow={renderCity}
      noMatchMessage="Check the spelling, or try a larger city in the same time zone."
      onClose={onClose}
    />
  );
}
