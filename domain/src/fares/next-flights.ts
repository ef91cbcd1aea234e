import { findAirport } from '../airports';
import { type Flight, type FlightStatus, getLatestTimeMs } from '../flights';
import { getMinutesBetween } from '../time';

/** Estimates of the least time needed to buy a ticket and reach the gate. They are not airline deadlines. */
const MIN_LEAD_MINUTES = 60;
const MIN_LEAD_WITH_CUSTOMS_MINUTES = 90;

const PRECLEARANCE_COUNTRY_CODES = ['US', 'PR'];
const UPCOMING_STATUSES: FlightStatus[] = ['scheduled', 'delayed', 'boarding'];

/** Returns the departures that have not left, earliest first. One without a destination code cannot be booked. */
export function selectNextFlights(flights: Flight[], nowMs: number): Flight[] {
  return flights
    .filter((flight) => flight.direction === 'dep' && flight.otherCode !== '')
    .filter((flight) => UPCOMING_STATUSES.includes(flight.status) && getLatestTimeMs(flight) >= nowMs)
    .sort((first, second) => getLatestTimeMs(first) - getLatestTimeMs(second));
}

/** Whether passengers to `destinationCode` clear US customs at the home airport. */
export function requiresPreclearance(destinationCode: string): boolean {
  return PRECLEARANCE_COUNTRY_CODES.includes(findAirport(destinationCode)?.countryCode ?? '');
}

/** A delay adds no time, because counters and customs close on schedule. */
export function canCatchFlight(flight: Flight, nowMs: number): boolean {
  const leadMinutes = requiresPreclearance(flight.otherCode)
    ? MIN_LEAD_WITH_CUSTOMS_MINUTES
    : MIN_LEAD_MINUTES;
  const departureMs = Math.min(Date.parse(flight.scheduled), getLatestTimeMs(flight));
  return flight.status !== 'boarding' && getMinutesBetween(nowMs, departureMs) >= leadMinutes;
}
