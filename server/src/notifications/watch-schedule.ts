import { findAirport, HOME_AIRPORT } from '@airport/domain/airports';
import { type FlightKey, type FlightLeg, getLatestTimeMs } from '@airport/domain/flights';
import { convertToEpochMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@airport/domain/time';

/** A lookup is cached for up to 6 hours, and the flight can appear on the board meanwhile. */
const MAX_ACTIVE_INTERVAL_MS = 15 * MINUTE_MS;
// A failed lookup spends quota per flight, and a failed board request once for all its flights.
const BOARD_RETRY_DELAY_MS = MINUTE_MS;
const LOOKUP_RETRY_DELAY_MS = 5 * MINUTE_MS;
const DISTANT_RETRY_DELAY_MS = 6 * HOUR_MS;

type CheckedFlight = FlightKey & { isOnBoard: boolean };

function getDepartureDayStartMs({ departureDate, originCode }: FlightKey): number {
  return convertToEpochMs(`${departureDate}T00:00`, findAirport(originCode)?.tz ?? HOME_AIRPORT.tz);
}

/** Continuous checking starts 24 hours before the day of departure. */
function getActiveStartMs(flightKey: FlightKey): number {
  return getDepartureDayStartMs(flightKey) - DAY_MS;
}

export function isFlightDistant(flightKey: FlightKey, nowMs: number): boolean {
  return nowMs < getActiveStartMs(flightKey);
}

/** Returns a day after the arrival, or after the day of departure when the arrival time is unknown. */
export function getExpiryMs(flightKey: FlightKey, leg?: FlightLeg): number {
  const arrivalMs = leg && getLatestTimeMs(leg.destination);
  return (arrivalMs ?? getDepartureDayStartMs(flightKey) + DAY_MS) + DAY_MS;
}

export function getRetryCheckMs(flight: CheckedFlight, nowMs: number): number {
  if (isFlightDistant(flight, nowMs)) return nowMs + DISTANT_RETRY_DELAY_MS;
  return nowMs + (flight.isOnBoard ? BOARD_RETRY_DELAY_MS : LOOKUP_RETRY_DELAY_MS);
}

/**
 * An active flight is checked when its cached data expires, which is the earliest that anyone can refresh it.
 * A distant flight is checked each time that its remaining wait has halved: at most 9 times in a year.
 */
export function getNextCheckMs(flight: CheckedFlight, dataExpiresAtMs: number, nowMs: number): number {
  const overdueMs = nowMs - dataExpiresAtMs;
  if (isFlightDistant(flight, nowMs)) {
    if (overdueMs >= 0) return getRetryCheckMs(flight, nowMs);
    const remainingMs = getActiveStartMs(flight) - nowMs;
    return nowMs + (remainingMs < 2 * DAY_MS ? remainingMs : Math.round(remainingMs / 2));
  }
  // A slow refresh is about to finish, and a long outage is not, so the delay grows with the data's age.
  if (overdueMs >= 0) return Math.min(nowMs + Math.round(overdueMs / 4), getRetryCheckMs(flight, nowMs));
  return Math.min(dataExpiresAtMs, nowMs + MAX_ACTIVE_INTERVAL_MS);
}
