import { type FlightSegment, formatZonedTime } from '@airport/domain/trips';
import type { ReactElement } from 'react';

import { useSettings } from '../../../database/use-settings';
import { ScheduleChangeNotice } from './schedule-change-notice';

export function RetimedNotice({ retimedSegment }: { retimedSegment: FlightSegment }): ReactElement {
  const { use24h } = useSettings();
  const departureText = formatZonedTime(retimedSegment.depart, retimedSegment.departTimeZone, use24h);
  const arrivalText = formatZonedTime(retimedSegment.arrive, retimedSegment.arriveTimeZone, use24h);
  return (
    <ScheduleChangeNotice
      message={`The airline changed this flight. It now leaves at ${departureText} and lands at ${arrivalText}.`}
      updatedSegment={retimedSegment}
    />
  );
}
