import type { FlightLeg } from '@airport/domain/flights';
import { addDays, formatDate } from '@airport/domain/time';
import {
  type FlightSegment,
  findNearestLeg,
  formatZonedDateTime,
  getRetimedSegment,
  getSegmentFlightKey,
} from '@airport/domain/trips';
import type { ReactElement } from 'react';

import { useFlightLookupQuery } from '../../../api/use-flight-lookup-query';
import { useSettings } from '../../../database/use-settings';
import { ScheduleChangeNotice } from './schedule-change-notice';

function useOperatingLegs(flightNumber: string, departureDate: string): FlightLeg[] {
  const query = useFlightLookupQuery({ flightNumber, departureDate }, { isSilent: true, isPolling: false });
  return query.data?.legs.filter((leg) => leg.status !== 'cancelled') ?? [];
}

/**
 * For a segment that the feed does not list. The same number on an adjacent date can be the moved flight or another
 * day's, so the message states only what is listed.
 */
export function MovedNotice({ segment }: { segment: FlightSegment }): ReactElement | null {
  const { use24h } = useSettings();
  const { flightNumber, departureDate } = getSegmentFlightKey(segment);
  const previousDayLegs = useOperatingLegs(flightNumber, addDays(departureDate, -1));
  const nextDayLegs = useOperatingLegs(flightNumber, addDays(departureDate, 1));
  const nearestLeg = findNearestLeg(segment, [...previousDayLegs, ...nextDayLegs]);
  const movedSegment = nearestLeg && getRetimedSegment(segment, nearestLeg);
  if (!movedSegment) return null;

  const savedDateText = formatDate(departureDate, 'monthDay');
  const listedTimeText = formatZonedDateTime(movedSegment.depart, movedSegment.departTimeZone, use24h);
  return (
    <ScheduleChangeNotice
      message={`This flight isn’t listed on ${savedDateText}, but is on ${listedTimeText}. Check with your airline.`}
      updatedSegment={movedSegment}
    />
  );
}
