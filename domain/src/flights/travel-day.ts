import { HOME_AIRPORT } from '../airports';
import { addDays, convertToLocalDate, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { FlightKey } from './flight-id';
import type { FlightLeg } from './flight-schemas';
import { canLegBeMoving, getLatestTimeMs } from './flight-status';

const CHECK_IN_LEAD_MS = DAY_MS;

/** How long before the departure a traveler must reach the home airport, for its counters and customs. */
export const AIRPORT_ARRIVAL_LEAD_MS = 3 * HOUR_MS;

/** From 00:00 UTC of the departure date. Covers a late departure far west of UTC, a long flight and a delay. */
const FLIGHT_EXPIRY_MS = 60 * HOUR_MS;
const LANDED_RETENTION_MS = HOUR_MS;
const UNFINISHED_RETENTION_MS = 2 * HOUR_MS;

type DatedFlight = Pick<FlightKey, 'departureDate'>;

export function getCheckInOpensMs(scheduledDepartureMs: number): number {
  return scheduledDepartureMs - CHECK_IN_LEAD_MS;
}

/** Takes the scheduled time and never an estimate, because counters and customs close on schedule. */
export function getLeaveByMs(scheduledDepartureMs: number, airportTravelMinutes: number): number {
  return scheduledDepartureMs - AIRPORT_ARRIVAL_LEAD_MS - airportTravelMinutes * MINUTE_MS;
}

/** Whether the flight departs no later than tomorrow, which is when the feed starts to have live data for it. */
export function isFlightNear({ departureDate }: DatedFlight, nowMs: number): boolean {
  return departureDate <= addDays(convertToLocalDate(nowMs, HOME_AIRPORT.tz), 1);
}

/** Whether the flight is certainly over, judged by its date alone. */
export function isFlightExpired({ departureDate }: DatedFlight, nowMs: number): boolean {
  return nowMs > Date.parse(departureDate) + FLIGHT_EXPIRY_MS;
}

/** Whether the leg ended long enough ago that neither its baggage belt nor its disruption matters. */
export function isLegOver(leg: FlightLeg, nowMs: number): boolean {
  if (canLegBeMoving(leg, nowMs)) return false;
  const movementTimesMs = [leg.origin, leg.destination]
    .map((endpoint) => getLatestTimeMs(endpoint))
    .filter((timeMs) => timeMs !== undefined);
  if (movementTimesMs.length === 0) return isFlightExpired(leg, nowMs);
  const retentionMs = leg.status === 'landed' ? LANDED_RETENTION_MS : UNFINISHED_RETENTION_MS;
  return nowMs > Math.max(...movementTimesMs) + retentionMs;
}
