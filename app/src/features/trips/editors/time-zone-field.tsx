import { getLocalZoneAbbreviation } from '@airport/domain/trips';
import { type ReactElement, useState } from 'react';

import { AirportSearchModal } from '../../../components/forms/airport-search-modal';
import { PickerField } from '../../../components/forms/picker-field';

/** Returns "New York time (EDT)". The abbreviation depends on the date. */
function formatTimeZone(timeZone: string, date: string): string {
  const cityName = timeZone
    .slice(timeZone.lastIndexOf('/') + 1)
    .replace('St_', 'St. ')
    .replaceAll('_', ' ');
  if (date === '') return `${cityName} time`;
  return `${cityName} time (${getLocalZoneAbbreviation(`${date}T12:00`, timeZone)})`;
}

interface TimeZoneFieldProps {
  label: string;
  timeZone: string;
  date: string;
  onChange: (timeZone: string) => void;
}

/** A zone is chosen through a nearby airport, which a traveler knows better than a zone's name. */
export function TimeZoneField({ label, timeZone, date, onChange }: TimeZoneFieldProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={formatTimeZone(timeZone, date)}
        placeholder="Choose time zone"
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <AirportSearchModal
          title="Nearest airport"
          onSelect={(airport) => onChange(airport.tz)}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}
