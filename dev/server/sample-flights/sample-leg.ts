import { findAirlineByIata } from '@airport/domain/airlines';
import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  createFlightId,
  DELAY_THRESHOLD_MINUTES,
  deriveCallsign,
  type FlightEndpoint,
  type FlightLeg,
  type FlightStatus,
  getAirlineCode,
} from '@airport/domain/flights';
import { convertToEpochMs, HOUR_MS, MINUTE_MS } from '@airport/domain/time';
import { formatInstant } from '@airport/server/clock';
import type { EndpointAirport } from '@airport/server/providers/flight-mapping';

import type { SampleDetails } from './timetable';

const LIVE_DATA_LEAD_MS = 12 * HOUR_MS;
const BOARDING_LEAD_MS = 35 * MINUTE_MS;
const DIVERSION_PROGRESS = 0.3;

/** A flight that operates daily. */
export interface SampleFlight extends SampleDetails {
  flightNumber: string;
  origin: Required<EndpointAirport>;
  destination: Required<EndpointAirport>;
  /** `HH:mm`, local to the origin. */
  departureTime: string;
  durationMs: number;
}

/** The times at which the flight really leaves and lands on `departureDate`. */
export function getActualTimes(
  flight: SampleFlight,
  departureDate: string,
): { departureMs: number; arrivalMs: number } {
  const scheduledMs = convertToEpochMs(`${departureDate}T${flight.departureTime}`, flight.origin.timeZone);
  const departureMs = scheduledMs + getDelayMs(flight);
  return { departureMs, arrivalMs: departureMs + flight.durationMs };
}

function getDelayMs(flight: SampleFlight): number {
  return (flight.delayMinutes ?? 0) * MINUTE_MS;
}

function getLiveStatus(flight: SampleFlight, departureMs: number, nowMs: number): FlightStatus {
  const progress = (nowMs - departureMs) / flight.durationMs;
  if (flight.disruption === 'cancelled') return 'cancelled';
  if (flight.disruption === 'possiblyCancelled') return progress < 0 ? 'scheduled' : 'cancelled';
  if (flight.disruption === 'diverted' && progress >= DIVERSION_PROGRESS) return 'diverted';
  if (progress >= 1) return 'landed';
  if (progress >= 0) return 'departed';
  const isLeavingHome = flight.origin.airportCode === HOME_AIRPORT.code;
  if (isLeavingHome && departureMs - nowMs <= BOARDING_LEAD_MS) return 'boarding';
  return (flight.delayMinutes ?? 0) > DELAY_THRESHOLD_MINUTES ? 'delayed' : 'scheduled';
}

/** Returns the leg as a flight feed would report it at `nowMs`. */
export function createSampleLeg(flight: SampleFlight, departureDate: string, nowMs: number): FlightLeg {
  const { flightNumber, origin, destination } = flight;
  const { departureMs, arrivalMs } = getActualTimes(flight, departureDate);
  const hasLiveData = !flight.hasNoLiveData && departureMs - nowMs <= LIVE_DATA_LEAD_MS;
  const status = hasLiveData ? getLiveStatus(flight, departureMs, nowMs) : 'scheduled';
  const isOperating = hasLiveData && status !== 'cancelled';
  const isArrivingHome = destination.airportCode === HOME_AIRPORT.code;

  function createTimes(timeMs: number, isKnown: boolean): Partial<FlightEndpoint> {
    const scheduled = formatInstant(timeMs - getDelayMs(flight));
    if (!isKnown) return { scheduled };
    return { scheduled, [timeMs <= nowMs ? 'actualTime' : 'estimated']: formatInstant(timeMs) };
  }

  const gate = isOperating ? flight.gate : undefined;
  const isLanding = isOperating && status !== 'diverted';
  const baggageBelt = Number(gate) <= 5 ? '1' : '2';
  return {
    id: createFlightId({
      flightNumber,
      originCode: origin.airportCode,
      destinationCode: destination.airportCode,
      departureDate,
    }),
    number: flightNumber,
    airline: findAirlineByIata(getAirlineCode(flightNumber))?.name ?? getAirlineCode(flightNumber),
    departureDate,
    status,
    hasLiveData,
    isCancellationUnconfirmed: (isOperating && flight.disruption === 'possiblyCancelled') || undefined,
    callsign: isOperating ? (deriveCallsign(flightNumber) ?? undefined) : undefined,
    codeshares: flight.codeshares,
    aircraft: { model: flight.model, registration: isOperating ? flight.registration : undefined },
    origin: { ...origin, ...createTimes(departureMs, isOperating), ...(!isArrivingHome && { gate }) },
    destination: {
      ...destination,
      ...createTimes(arrivalMs, isLanding),
      ...(isArrivingHome && isLanding && { gate, baggageBelt }),
    },
  };
}
