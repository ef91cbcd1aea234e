import { HOME_AIRPORT } from '@airport/domain/airports';
import { formatFlightNumber, isDataRecent } from '@airport/domain/flights';
import { addDays, convertToLocalDate, formatDate, getRelativeDayName } from '@airport/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';

import { useFlightLookupQuery } from '../../api/use-flight-lookup-query';
import { RowGroup } from '../../components/card';
import { Chip, ChipRow } from '../../components/chip';
import { LegRow } from '../../components/flights/flight-row';
import { getFlightStatusLabel } from '../../components/flights/flight-status-label';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { usePlatformComponents } from '../../platform/platform-context';

export function FlightLookupScreen({ navigation, route }: ScreenProps<'FlightLookup'>): ReactElement {
  const { flightNumber, resultScreen } = route.params;
  const { DateTimePicker } = usePlatformComponents();
  const { use24h } = useSettings();
  const nowMs = useNowMs();
  const todayDate = convertToLocalDate(nowMs, HOME_AIRPORT.tz);
  const [departureDate, setDepartureDate] = useState(todayDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lookupQuery = useFlightLookupQuery({ flightNumber, departureDate });
  const lookup = lookupQuery.data;
  const nearbyDates = [0, 1].map((dayCount) => addDays(todayDate, dayCount));
  const isOtherDate = !nearbyDates.includes(departureDate);

  return (
    <ScrollScreen>
      <Text variant="largeTitle" role="heading">
        {formatFlightNumber(flightNumber)}
      </Text>
      <ChipRow>
        {nearbyDates.map((date) => (
          <Chip
            key={date}
            label={getRelativeDayName(date, todayDate) ?? date}
            isSelected={date === departureDate}
            onPress={() => setDepartureDate(date)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isOtherDate ? formatDate(departureDate, 'monthDay') : 'Other date'}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {!lookup && <FlightsPlaceholder query={lookupQuery} subject="this flight" />}
      {lookup?.legs.length === 0 && (
        <StateView
          icon={CalendarX}
          tone="neutral"
          title="No flight that day"
          message={`Nothing is listed for ${formatDate(departureDate)}. Check the number or try another date.`}
        />
      )}
      {lookup && lookup.legs.length > 0 && (
        <>
          <SectionHeader title={`Leaves ${formatDate(departureDate)}`} />
          <RowGroup>
            {lookup.legs.map((leg) => (
              <LegRow
                key={leg.id}
                leg={leg}
                side="origin"
                title={`${leg.origin.airportCode || leg.origin.city} to ${leg.destination.city}`}
                {...getFlightStatusLabel(leg, 'origin', {
                  nowMs,
                  isRecent: isDataRecent(lookup.fetchedAt, nowMs),
                })}
                onPress={(flightId) => navigation.navigate(resultScreen, { flightId })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Departure date"
          value={departureDate}
          use24h={use24h}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            setDepartureDate(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
