import {
  type FlightEndpoint,
  type FlightLeg,
  getDelayMinutes,
  getLatestTimeMs,
  isDelayed,
  isDepartureDelayed,
} from '@airport/domain/flights';
import {
  convertToLocalDateTime,
  formatClockTime,
  getDaysBetween,
  getTimeZoneAbbreviation,
} from '@airport/domain/time';

import type { ColorName } from '../../theme/colors';

/** Smaller differences from the schedule are not worth a second time on screen. */
const RETIMED_THRESHOLD_MINUTES = 5;

export type LegSide = 'origin' | 'destination';

export interface EndpointTimes {
  /** Local to the airport, like `replacedSchedule`. */
  latest: string;
  /** The scheduled time, when it differs enough from `latest` to show it struck through. */
  replacedSchedule?: string;
  zoneAbbreviation: string;
  color: ColorName;
}

/** Returns undefined when the feed has no time, or no zone to state it in. */
export function getEndpointTimes(leg: FlightLeg, side: LegSide): EndpointTimes | undefined {
  const endpoint: FlightEndpoint =
    leg.status === 'cancelled' ? { ...leg[side], estimated: undefined } : leg[side];
  const { timeZone, scheduled } = endpoint;
  const latestMs = getLatestTimeMs(endpoint);
  if (latestMs === undefined || timeZone === undefined) return undefined;

  const isLate = side === 'origin' ? isDepartureDelayed(endpoint) : isDelayed(endpoint);
  const isTakeoffTime = side === 'origin' && endpoint.actualTime !== undefined;
  const isRetimed =
    isLate || (!isTakeoffTime && Math.abs(getDelayMinutes(endpoint)) >= RETIMED_THRESHOLD_MINUTES);

  function getColor(): ColorName {
    if (leg.status === 'cancelled' || leg.status === 'diverted') return 'textSecondary';
    if (isLate) return 'warning';
    return isRetimed && getDelayMinutes(endpoint) < 0 ? 'success' : 'text';
  }

  return {
    latest: convertToLocalDateTime(latestMs, timeZone),
    replacedSchedule:
      isRetimed && scheduled ? convertToLocalDateTime(Date.parse(scheduled), timeZone) : undefined,
    zoneAbbreviation: getTimeZoneAbbreviation(timeZone, latestMs),
    color: getColor(),
  };
}

/** Returns "2:12 PM AST (was 1:30 PM)", for shared text and screen readers. */
export function formatEndpointTimes(times: EndpointTimes, use24h: boolean): string {
  const latestText = `${formatClockTime(times.latest, use24h)} ${times.zoneAbbreviation}`;
  return times.replacedSchedule
    ? `${latestText} (was ${formatClockTime(times.replacedSchedule, use24h)})`
    : latestText;
}

/** Returns "+1" or "−1" when `localDateTime` is not on `referenceDate`. */
export function formatDayOffset(localDateTime: string, referenceDate: string): string | undefined {
  const dayCount = getDaysBetween(referenceDate, localDateTime.slice(0, 10));
  if (dayCount === 0) return undefined;
  return dayCount > 0 ? `+${dayCount}` : `−${-dayCount}`;
}
