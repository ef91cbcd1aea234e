import type { FlightLeg } from '@airport/domain/flights';
import { addDays, formatDate } from '@airport/domain/time';
import {
  type FlightSegment,
  formatZonedDateTime,
  getMovedSegment,
  getSegmentFlightKey,
} from '@airport/domain/trips';
import type { ReactElement } from 'react';

import { useFlightLookupQuery } from '../../../api/use-flight-lookup-query';
import { useSettings } from '../../../database/use-settings';
import { ScheduleChangeNotice } from './schedule-change-notice';

function useLegsOnDate(flightNumber: string, departureDate: string): FlightLeg[] {
  const query = useFlightLookupQuery({ flightNumber, departureDate }, { isSilent: true, isPolling: false });
  return query.data?.legs ?? [];
}

/**
 * For a segment that the feed does not list. The same number on an adjacent date can be the moved flight or another
 * day's, so the message states only what is listed.
 */
export function MovedNotice({ segment }: { segment: FlightSegment }): ReactElement | null {
  const { use24h } = useSettings();
  const { flightNumber, departureDate } = getSegmentFlightKey(segment);
  const previousDayLegs = useLegsOnDate(flightNumber, addDays(departureDate, -1));
  const nextDayLegs = useLegsOnDate(flightNumber, addDays(departureDate, 1));
  const movedSegment = getMovedSegment(segment, [...previousDayLegs, ...nextDayLegs]);
  if (!movedSegment) return null;

  const savedDateText = formatDate(departureDate, 'monthDay');
  const listedTimeText = formatZonedDateTime(movedSegment.depart, movedSegment.departTimeZone, use24h);
  return (
    <ScheduleChangeNotice
      message={`Not listed on ${savedDateText}, but on ${listedTimeText}. Ask your airline if it has moved.`}
      updatedSegment={movedSegment}
    />
  );
}
