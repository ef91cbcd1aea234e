import { HOME_AIRPORT } from '../airports';
import { MINUTE_MS } from '../time';
import type { Flight, FlightLeg } from './flight-schemas';
import { DELAY_THRESHOLD_MINUTES, getLatestTimeMs } from './flight-status';

/** The shortest time between an arrival and the next departure, unless the schedule itself allows less. */
const MIN_TURNAROUND_MS = 30 * MINUTE_MS;

/** Returns the movement of `registration` that is scheduled last before `departureMs`. */
function findPreviousMovement(
  flights: Flight[],
  registration: string,
  departureMs: number,
): Flight | undefined {
  return flights
    .filter((flight) => flight.aircraft?.registration === registration && flight.status !== 'cancelled')
    .filter((flight) => Date.parse(flight.scheduled) < departureMs)
    .sort((first, second) => Date.parse(second.scheduled) - Date.parse(first.scheduled))[0];
}

/**
 * Returns the arrival that brings the aircraft of `departure` to the home airport, if that arrival is diverted or
 * so late that `departure` must exceed the delay threshold.
 */
export function findLateInboundFlight(flights: Flight[], departure: FlightLeg): Flight | undefined {
  const registration = departure.aircraft?.registration;
  const { airportCode, scheduled } = departure.origin;
  const isAwaitingAircraft = departure.status === 'scheduled' || departure.status === 'delayed';
  if (!registration || !scheduled || airportCode !== HOME_AIRPORT.code || !isAwaitingAircraft)
    return undefined;

  const departureMs = Date.parse(scheduled);
  const inbound = findPreviousMovement(flights, registration, departureMs);
  if (inbound?.direction !== 'arr') return undefined;

  const turnaroundMs = Math.min(MIN_TURNAROUND_MS, departureMs - Date.parse(inbound.scheduled));
  const isTooLate =
    getLatestTimeMs(inbound) + turnaroundMs > departureMs + DELAY_THRESHOLD_MINUTES * MINUTE_MS;
  return isTooLate || inbound.status === 'diverted' ? inbound : undefined;
}
