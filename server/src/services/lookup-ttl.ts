import { canLegBeMoving, type FlightLeg, getLatestTimeMs } from '@airport/domain/flights';
import { HOUR_MS, MINUTE_MS } from '@airport/domain/time';

const ACTIVE_TTL_MS = 15 * MINUTE_MS;
const INACTIVE_TTL_MS = 6 * HOUR_MS;
const ACTIVE_BEFORE_DEPARTURE_MS = 3 * HOUR_MS;

function getLegTtlMs(leg: FlightLeg, nowMs: number): number {
  if (leg.status === 'landed' || leg.status === 'cancelled') return INACTIVE_TTL_MS;
  if (canLegBeMoving(leg, nowMs)) return ACTIVE_TTL_MS;

  const { scheduled } = leg.origin;
  const departureMs = getLatestTimeMs(leg.origin) ?? getLatestTimeMs(leg.destination);
  if (departureMs === undefined || departureMs < nowMs) return INACTIVE_TTL_MS;
  // A delay can be withdrawn, so the active period starts from the earlier of the two times.
  const earliestDepartureMs = scheduled ? Math.min(Date.parse(scheduled), departureMs) : departureMs;
  return Math.max(ACTIVE_TTL_MS, earliestDepartureMs - ACTIVE_BEFORE_DEPARTURE_MS - nowMs);
}

/** Returns 15 minutes from 3 hours before a departure until its landing; otherwise up to 6 hours. */
export function getLookupTtlMs(legs: FlightLeg[], nowMs: number): number {
  return Math.min(INACTIVE_TTL_MS, ...legs.map((leg) => getLegTtlMs(leg, nowMs)));
}
