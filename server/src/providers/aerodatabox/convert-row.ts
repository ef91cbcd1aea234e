import { findAirlineByIata } from '@airport/domain/airlines';
import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  createFlightId,
  type FlightEndpoint,
  type FlightLeg,
  type FlightStatus,
  getAirlineCode,
  isDepartureDelayed,
} from '@airport/domain/flights';
import { convertToLocalDate } from '@airport/domain/time';

import { formatInstant } from '../../clock';
import { type EndpointAirport, findEndpointAirport } from '../flight-mapping';
import type { FlightRow, Movement } from './response-schemas';

const FEED_STATUSES = new Map<string, FlightStatus>([
  ['Unknown', 'scheduled'],
  ['Expected', 'scheduled'],
  ['CheckIn', 'scheduled'],
  ['CanceledUncertain', 'scheduled'],
  ['Boarding', 'boarding'],
  ['GateClosed', 'boarding'],
  ['Delayed', 'delayed'],
  ['Departed', 'departed'],
  ['EnRoute', 'departed'],
  ['Approaching', 'departed'],
  ['Arrived', 'landed'],
  ['Canceled', 'cancelled'],
  ['Diverted', 'diverted'],
]);

function hasDeparted(status: FlightStatus): boolean {
  return status === 'departed' || status === 'landed' || status === 'diverted';
}

/** The feed leaves an airborne arrival `Expected`; only the origin's runway time reveals that it has left. */
function getStatus(row: FlightRow, nowMs: number): FlightStatus {
  const status = FEED_STATUSES.get(row.status) ?? 'scheduled';
  if (hasDeparted(status) || status === 'cancelled' || row.status === 'CanceledUncertain') return status;
  const { runwayTime, revisedTime } = row.departure;
  // A revised time that is still ahead shows that the runway time is an outdated estimate.
  const hasTakenOff = runwayTime && Math.max(runwayTime.epochMs, revisedTime?.epochMs ?? 0) <= nowMs;
  return hasTakenOff ? 'departed' : status;
}

function getActualDepartureMs({ revisedTime, runwayTime }: Movement, nowMs: number): number | undefined {
  const pastTimesMs = [revisedTime, runwayTime].flatMap((time) =>
    time && time.epochMs <= nowMs ? [time.epochMs] : [],
  );
  return pastTimesMs.length > 0 ? Math.max(...pastTimesMs) : undefined;
}

function getAirport({ airport }: Movement): EndpointAirport {
  const airportCode = airport?.iata ?? '';
  return (
    findEndpointAirport(airportCode) ?? {
      airportCode,
      city: airport?.municipalityName ?? airport?.name ?? airport?.iata ?? 'Unknown',
      timeZone: airport?.timeZone,
      coordinates: airport?.location,
    }
  );
}

function formatOptionalInstant(epochMs: number | undefined): string | undefined {
  return epochMs === undefined ? undefined : formatInstant(epochMs);
}

function createEndpoint(movement: Movement, status: FlightStatus, actualMs?: number): FlightEndpoint {
  const isPending = actualMs === undefined && status !== 'cancelled';
  return {
    ...getAirport(movement),
    scheduled: formatOptionalInstant(movement.scheduledTime?.epochMs),
    estimated: isPending ? formatOptionalInstant(movement.revisedTime?.epochMs) : undefined,
    actualTime: formatOptionalInstant(actualMs),
    terminal: movement.terminal,
    gate: movement.gate,
    baggageBelt: movement.baggageBelt,
  };
}

function hasLiveData({ departure, arrival, status: feedStatus }: FlightRow, status: FlightStatus): boolean {
  if (!FEED_STATUSES.has(feedStatus)) return false;
  const homeMovement = [departure, arrival].find((movement) => movement.airport?.iata === HOME_AIRPORT.code);
  const movement = homeMovement ?? (hasDeparted(status) ? arrival : departure);
  return movement.quality?.includes('Live') ?? false;
}

/** Returns the local date of the movement's scheduled time, or of its revised time when it has no schedule. */
export function getMovementDate(movement: Movement): string | undefined {
  const time = movement.scheduledTime ?? movement.revisedTime;
  if (!time) return undefined;
  const { timeZone } = getAirport(movement);
  return time.localDate ?? (timeZone ? convertToLocalDate(time.epochMs, timeZone) : undefined);
}

export function convertRowToLeg(row: FlightRow, departureDate: string, nowMs: number): FlightLeg {
  const { number, departure, arrival, aircraft } = row;
  const status = getStatus(row, nowMs);
  const actualDepartureMs = hasDeparted(status) ? getActualDepartureMs(departure, nowMs) : undefined;
  const actualArrivalMs =
    status === 'landed' ? (arrival.runwayTime ?? arrival.revisedTime)?.epochMs : undefined;
  const origin = createEndpoint(departure, status, actualDepartureMs);
  const destination = createEndpoint(arrival, status, actualArrivalMs);
  // After a late departure, an arrival time that repeats the schedule is a value that the feed has not updated.
  const isEstimateOutdated = isDepartureDelayed(origin) && destination.estimated === destination.scheduled;
  const airlineCode = getAirlineCode(number);

  return {
    id: createFlightId({
      flightNumber: number,
      originCode: origin.airportCode,
      destinationCode: destination.airportCode,
      departureDate,
    }),
    number,
    airline: findAirlineByIata(airlineCode)?.name ?? row.airline?.name ?? airlineCode,
    departureDate,
    status,
    hasLiveData: hasLiveData(row, status),
    isCancellationUnconfirmed: row.status === 'CanceledUncertain' || undefined,
    callsign: row.callSign,
    aircraft: aircraft && { model: aircraft.model, registration: aircraft.reg },
    origin,
    destination: isEstimateOutdated ? { ...destination, estimated: undefined } : destination,
  };
}
