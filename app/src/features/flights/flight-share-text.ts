import { type FlightLeg, formatFlightNumber, isDataRecent } from '@airport/domain/flights';
import { formatAge, formatDate } from '@airport/domain/time';

import type { ObservedLeg } from '../../api/use-flight-leg-query';
import { formatEndpointTimes, getEndpointTimes, type LegSide } from '../../components/flights/endpoint-times';
import { getFlightStatusLabel, getPrimarySide } from '../../components/flights/flight-status-label';

function formatEndpointLine(leg: FlightLeg, side: LegSide, use24h: boolean): string {
  const { city, airportCode, gate, baggageBelt } = leg[side];
  const times = getEndpointTimes(leg, side);
  return [
    `${side === 'origin' ? 'From' : 'To'} ${city}${airportCode && ` (${airportCode})`}`,
    times && formatDate(times.latest.slice(0, 10), 'monthDay'),
    times && formatEndpointTimes(times, use24h),
    gate && `gate ${gate}`,
    baggageBelt && `belt ${baggageBelt}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function createFlightShareText(
  { leg, fetchedAt }: ObservedLeg,
  nowMs: number,
  use24h: boolean,
): string {
  const isRecent = isDataRecent(fetchedAt, nowMs);
  const { label } = getFlightStatusLabel(leg, getPrimarySide(leg), { nowMs, isRecent });
  const ageSuffix = isRecent ? '' : ` (as of ${formatAge(nowMs - Date.parse(fetchedAt))})`;
  return [
    `${leg.airline} ${formatFlightNumber(leg.number)}: ${label}${ageSuffix}`,
    formatEndpointLine(leg, 'origin', use24h),
    formatEndpointLine(leg, 'destination', use24h),
  ].join('\n');
}
