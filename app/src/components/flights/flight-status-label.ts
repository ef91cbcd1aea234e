import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  DELAY_THRESHOLD_MINUTES,
  type FlightLeg,
  getDelayMinutes,
  getDisplayStatus,
  getLatestTimeMs,
  isDelayed,
  isDepartureDelayed,
} from '@airport/domain/flights';
import { formatDuration, getMinutesBetween } from '@airport/domain/time';

import type { StatusLabel } from '../status-pill';
import type { LegSide } from './endpoint-times';

const LANDING_COUNTDOWN_MINUTES = 60;

export interface StatusContext {
  nowMs: number;
  /** See `isDataRecent`. Old data yields no "On time" and no countdown. */
  isRecent: boolean;
}

/** Returns the end of the leg that matters at the home airport: the arrival there, otherwise the departure. */
export function getPrimarySide(leg: FlightLeg): LegSide {
  return leg.destination.airportCode === HOME_AIRPORT.code ? 'destination' : 'origin';
}

/** Returns minutes until the latest time of one side; negative once it has passed. */
export function getMinutesUntil(leg: FlightLeg, side: LegSide, nowMs: number): number | undefined {
  const latestMs = getLatestTimeMs(leg[side]);
  return latestMs === undefined ? undefined : getMinutesBetween(nowMs, latestMs);
}

/** The departure is late and the feed has not revised the arrival, so the scheduled arrival cannot be trusted. */
export function isArrivalTimeOutdated(leg: FlightLeg): boolean {
  const { estimated, actualTime } = leg.destination;
  return isDepartureDelayed(leg.origin) && estimated === undefined && actualTime === undefined;
}

export function formatDelay(leg: FlightLeg, side: LegSide): string {
  return isDelayed(leg[side]) ? `Delayed ${formatDuration(getDelayMinutes(leg[side]))}` : 'Delayed';
}

function getAirborneLabel(leg: FlightLeg, { nowMs, isRecent }: StatusContext): StatusLabel {
  if (isDelayed(leg.destination)) return { label: formatDelay(leg, 'destination'), tone: 'warning' };
  if (isArrivalTimeOutdated(leg)) return { label: 'Left late', tone: 'warning' };
  if (!isRecent) return { label: 'Departed', tone: 'neutral' };
  const minutesLeft = getMinutesUntil(leg, 'destination', nowMs) ?? Infinity;
  const hasCountdown = leg.hasLiveData && minutesLeft > 0 && minutesLeft < LANDING_COUNTDOWN_MINUTES;
  return { label: hasCountdown ? `Lands in ${minutesLeft} min` : 'In the air', tone: 'info' };
}

function getScheduledLabel(leg: FlightLeg, side: LegSide, { nowMs, isRecent }: StatusContext): StatusLabel {
  if (side === 'destination' && isArrivalTimeOutdated(leg)) return { label: 'Leaving late', tone: 'warning' };
  const isOverdue = (getMinutesUntil(leg, side, nowMs) ?? 0) < -DELAY_THRESHOLD_MINUTES;
  return leg.hasLiveData && isRecent && !isOverdue
    ? { label: 'On time', tone: 'success' }
    : { label: 'Scheduled', tone: 'neutral' };
}

/** Returns the short status of a leg, as seen from `side`. */
export function getFlightStatusLabel(leg: FlightLeg, side: LegSide, context: StatusContext): StatusLabel {
  if (leg.isCancellationUnconfirmed) return { label: 'Unconfirmed', tone: 'warning' };
  switch (getDisplayStatus({ ...leg[side], status: leg.status })) {
    case 'cancelled':
      return { label: 'Cancelled', tone: 'danger' };
    case 'diverted':
      return { label: 'Diverted', tone: 'danger' };
    case 'landed':
      return side === 'origin' ? { label: 'Arrived', tone: 'success' } : { label: 'Landed', tone: 'success' };
    case 'departed':
      return side === 'origin' ? { label: 'Departed', tone: 'info' } : getAirborneLabel(leg, context);
    case 'boarding':
      return side === 'destination' && isDelayed(leg.destination)
        ? { label: formatDelay(leg, side), tone: 'warning' }
        : { label: 'Boarding', tone: 'info' };
    case 'delayed':
      return { label: formatDelay(leg, side), tone: 'warning' };
    case 'scheduled':
      return getScheduledLabel(leg, side, context);
  }
}
