import { getMinutesBetween, HOUR_MS, MINUTE_MS } from '../time';
import type { Flight, FlightEndpoint, FlightLeg, FlightStatus } from './flight-schemas';

export const DELAY_THRESHOLD_MINUTES = 15;

/** An actual departure time is often the takeoff time, which follows an on-time pushback by this much. */
const TAXI_ALLOWANCE_MINUTES = 15;
const LIVE_DATA_MAX_AGE_MS = 10 * MINUTE_MS;

/** How long past its expected arrival a leg can still be in the air while the feed reports no landing. */
const ARRIVAL_MARGIN_MS = 2 * HOUR_MS;
const UNKNOWN_FLIGHT_DURATION_MS = 6 * HOUR_MS;

type MovementTimes = Pick<FlightEndpoint, 'scheduled' | 'estimated' | 'actualTime'>;

/** Returns the best known time of a movement: actual, else estimated, else scheduled. */
export function getLatestTimeMs(movement: MovementTimes & { scheduled: string }): number;
export function getLatestTimeMs(movement: MovementTimes): number | undefined;
export function getLatestTimeMs(movement: MovementTimes): number | undefined {
  const latestTime = movement.actualTime ?? movement.estimated ?? movement.scheduled;
  return latestTime === undefined ? undefined : Date.parse(latestTime);
}

/** Returns minutes behind schedule; negative when early, and 0 when there is no schedule to compare with. */
export function getDelayMinutes(movement: MovementTimes): number {
  const { scheduled } = movement;
  if (scheduled === undefined) return 0;
  return getMinutesBetween(Date.parse(scheduled), getLatestTimeMs({ ...movement, scheduled }));
}

export function isDelayed(movement: MovementTimes): boolean {
  return getDelayMinutes(movement) > DELAY_THRESHOLD_MINUTES;
}

/** Like `isDelayed`, but does not count taxiing as a delay once the aircraft has left. */
export function isDepartureDelayed(origin: MovementTimes): boolean {
  const allowanceMinutes = origin.actualTime ? TAXI_ALLOWANCE_MINUTES : 0;
  return getDelayMinutes(origin) > DELAY_THRESHOLD_MINUTES + allowanceMinutes;
}

export function getDisplayStatus(flight: MovementTimes & Pick<Flight, 'status'>): FlightStatus {
  return flight.status === 'scheduled' && isDelayed(flight) ? 'delayed' : flight.status;
}

/** Whether data fetched at `fetchedAt` is recent enough to claim "On time" or to count down from. */
export function isDataRecent(fetchedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) < LIVE_DATA_MAX_AGE_MS;
}

/**
 * Whether the aircraft can be flying this leg at `nowMs`. A callsign is reused every day, and often for the
 * return leg, so a position outside this interval belongs to another flight.
 */
export function canLegBeMoving(leg: FlightLeg, nowMs: number): boolean {
  if (leg.status === 'landed' || leg.status === 'cancelled') return false;

  const departureMs = getLatestTimeMs(leg.origin);
  const arrivalMs = getLatestTimeMs(leg.destination);
  const startMs = departureMs ?? (arrivalMs ?? Infinity) - UNKNOWN_FLIGHT_DURATION_MS;
  // A late departure without a new arrival estimate postpones the arrival by as much.
  const unreportedDelayMs = leg.destination.estimated
    ? 0
    : Math.max(0, getDelayMinutes(leg.origin)) * MINUTE_MS;
  const endMs = (arrivalMs ?? startMs + UNKNOWN_FLIGHT_DURATION_MS) + unreportedDelayMs + ARRIVAL_MARGIN_MS;

  const hasLeft = leg.status === 'departed' || leg.status === 'diverted' || nowMs >= startMs;
  return hasLeft && nowMs <= endMs;
}

/** Returns the elapsed fraction of the leg, from 0 to 1, by its times. It is 1 only once the leg has landed. */
export function getLegProgress(leg: FlightLeg, nowMs: number): number {
  if (leg.status === 'landed') return 1;
  if (leg.status !== 'departed') return 0;
  const departureMs = getLatestTimeMs(leg.origin);
  const arrivalMs = getLatestTimeMs(leg.destination);
  if (departureMs === undefined || arrivalMs === undefined || arrivalMs <= departureMs) return 0.5;
  return Math.min(0.98, Math.max(0.02, (nowMs - departureMs) / (arrivalMs - departureMs)));
}
