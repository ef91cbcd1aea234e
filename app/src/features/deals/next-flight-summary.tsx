import { HOME_AIRPORT } from '@airport/domain/airports';
import type { Flight } from '@airport/domain/flights';
import { convertToLocalDateTime, formatClockTime } from '@airport/domain/time';
import Moon from 'lucide-react-native/icons/moon';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { ReactElement } from 'react';

import { Notice } from '../../components/notice';
import { StateView } from '../../components/state-view';
import { useSettings } from '../../database/use-settings';
import { LaterDatesButton } from './later-dates-button';
import { NextFlightHero } from './next-flight-hero';
import { type Destination, getLocalDepartureDate, getLocalDepartureTime } from './next-flight-sections';

const EVENING_START_TIME = '17:00';

interface NextFlightSummaryProps {
  /** The first flight that can still be caught. */
  flight?: Flight;
  destination?: Destination;
  nowMs: number;
}

export function NextFlightSummary({ flight, destination, nowMs }: NextFlightSummaryProps): ReactElement {
  const { use24h } = useSettings();
  const flightsText = destination ? `flights to ${destination.name}` : 'flights';
  if (!flight) {
    return (
      <StateView
        icon={PlaneTakeoff}
        title={`No ${flightsText} to catch`}
        message="The timetable covers less than a day. Try a later date or a connection."
      >
        <LaterDatesButton destinationCode={destination?.code} variant="primary" />
      </StateView>
    );
  }

  const [todayDate, localTime = ''] = convertToLocalDateTime(nowMs, HOME_AIRPORT.tz).split('T');
  const dayPeriod = localTime >= EVENING_START_TIME ? 'tonight' : 'today';
  const departureTime = formatClockTime(getLocalDepartureTime(flight), use24h);
  return (
    <>
      {getLocalDepartureDate(flight) !== todayDate && (
        <Notice
          icon={Moon}
          tone="info"
          message={`No more ${flightsText} to catch ${dayPeriod}. The first leaves tomorrow at ${departureTime}.`}
        />
      )}
      <NextFlightHero flight={flight} nowMs={nowMs} />
    </>
  );
}
