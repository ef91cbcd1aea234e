import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  convertFlightToLeg,
  DELAY_THRESHOLD_MINUTES,
  type Flight,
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
  const isArrivalPending = actualTime === undefined && !['landed', 'cancelled'].includes(leg.status);
  if (!isArrivalPending || !isDepartureDelayed(leg.origin)) return false;
  return estimated === undefined || Date.parse(estimated) <= (getLatestTimeMs(leg.origin) ?? 0);
}

export function formatDelay(leg: FlightLeg, side: LegSide): string {
  return isDelayed(leg[side]) ? `Delayed ${formatDuration(getDelayMinutes(leg[side]))}` : 'Delayed';
}

/** The latest time of `side` is long past, and the feed has reported neither the movement nor a new time. */
export function isOverdue(leg: FlightLeg, side: LegSide, nowMs: number): boolean {
  return (getMinutesUntil(leg, side, nowMs) ?? 0) < -DELAY_THRESHOLD_MINUTES;
}

function getAirborneLabel(leg: FlightLeg, { nowMs, isRecent }: StatusContext): StatusLabel {
  if (isDelayed(leg.destination)) return { label: formatDelay(leg, 'destination'), tone: 'warning' };
  if (isArrivalTimeOutdated(leg)) return { label: 'Left late', tone: 'warning' };
  if (!isRecent || isOverdue(leg, 'destination', nowMs)) return { label: 'Departed', tone: 'neutral' };
  const minutesLeft = getMinutesUntil(leg, 'destination', nowMs) ?? Infinity;
  const hasCountdown = leg.hasLiveData && minutesLeft > 0 && minutesLeft < LANDING_COUNTDOWN_MINUTES;
  return { label: hasCountdown ? `Lands in ${minutesLeft} min` : 'In the air', tone: 'info' };
}

function getBoardingLabel(leg: FlightLeg, side: LegSide, { isRecent }: StatusContext): StatusLabel {
  if (side === 'destination' && isDelayed(leg.destination))
    return { label: formatDelay(leg, side), tone: 'warning' };
  return isRecent ? { label: 'Boarding', tone: 'info' } : { label: 'Was boarding', tone: 'neutral' };
}

function getScheduledLabel(leg: FlightLeg, side: LegSide, { nowMs, isRecent }: StatusContext): StatusLabel {
  if (side === 'destination' && isArrivalTimeOutdated(leg)) return { label: 'Leaving late', tone: 'warning' };
  return leg.hasLiveData && isRecent && !isOverdue(leg, side, nowMs)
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
      return getBoardingLabel(leg, side, context);
    case 'delayed':
      return { label: formatDelay(leg, side), tone: 'warning' };
    case 'scheduled':
      return getScheduledLabel(leg, side, context);
  }
}

export function getHomeSide(flight: Flight): LegSide {
  return flight.direction === 'arr' ? 'destination' : 'origin';
}

/** A departure's row shows its time at the home airport, so a later event says where it happened. */
export function getBoardStatusLabel(flight: Flight, context: StatusContext): StatusLabel {
  const status = getFlightStatusLabel(convertFlightToLeg(flight), getHomeSide(flight), context);
  if (flight.direction === 'arr') return status;
  if (flight.status === 'diverted') return { ...status, label: 'Diverted en route' };
  if (flight.status === 'landed')
    return { ...status, label: flight.otherCode ? `Landed at ${flight.otherCode}` : 'Departed' };
  return status;
}
