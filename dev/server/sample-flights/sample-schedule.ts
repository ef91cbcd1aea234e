import { HOME_AIRPORT } from '@airport/domain/airports';
import { type Flight, type FlightLeg, getLatestTimeMs, type Position } from '@airport/domain/flights';
import { getDistanceM } from '@airport/domain/geography';
import {
  addDays,
  convertToLocalDate,
  convertToLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '@airport/domain/time';
import type { Clock } from '@airport/server/clock';
import { convertLegToFlight, findEndpointAirport } from '@airport/server/providers/flight-mapping';

import { createSampleLeg, type SampleFlight } from './sample-leg';
import { createSamplePosition } from './sample-position';
import {
  ARRIVALS,
  CESSNA,
  DEPARTURES,
  FLIGHTS_ELSEWHERE,
  type HomeRow,
  type SampleDetails,
} from './timetable';

const TIMETABLE_STEP_MS = 5 * MINUTE_MS;
const BOARD_PAST_MS = 3 * HOUR_MS;
const BOARD_FUTURE_MS = 21 * HOUR_MS;
const JET = { overheadMinutes: 25, metersPerMinute: 13_300 };
const PROPELLER = { overheadMinutes: 10, metersPerMinute: 4500 };

export interface SampleSchedule {
  getBoard(): Flight[];
  getLegs(flightNumber: string, departureDate: string): FlightLeg[];
  getPositions(callsigns: string[]): Position[];
}

type Route = Pick<SampleFlight, 'origin' | 'destination' | 'durationMs'>;

function createRoute(originCode: string, destinationCode: string, { model }: SampleDetails): Route {
  const origin = findEndpointAirport(originCode);
  const destination = findEndpointAirport(destinationCode);
  if (!origin || !destination) {
    throw new Error(`Unknown airport (originCode=${originCode}, destinationCode=${destinationCode})`);
  }
  const { overheadMinutes, metersPerMinute } = model === CESSNA ? PROPELLER : JET;
  const minutes =
    overheadMinutes + getDistanceM(origin.coordinates, destination.coordinates) / metersPerMinute;
  return {
    origin,
    destination,
    durationMs: Math.round((minutes * MINUTE_MS) / TIMETABLE_STEP_MS) * TIMETABLE_STEP_MS,
  };
}

function createHomeFlight(row: HomeRow, isArrival: boolean, anchorMs: number): SampleFlight {
  const [flightNumber, otherCode, offsetMinutes, details] = row;
  const route = isArrival
    ? createRoute(otherCode, HOME_AIRPORT.code, details)
    : createRoute(HOME_AIRPORT.code, otherCode, details);
  const departureMs = anchorMs + offsetMinutes * MINUTE_MS - (isArrival ? route.durationMs : 0);
  const departureTime = convertToLocalDateTime(departureMs, route.origin.timeZone).slice(11);
  return { ...details, ...route, flightNumber, departureTime };
}

/** Anchors the timetable to the current time once, so that scheduled times stay fixed while statuses advance. */
export function createSampleSchedule(clock: Clock): SampleSchedule {
  const anchorMs = Math.floor(clock.getNowMs() / TIMETABLE_STEP_MS) * TIMETABLE_STEP_MS;
  const arrivals = ARRIVALS.map((row) => createHomeFlight(row, true, anchorMs));
  const departures = DEPARTURES.map((row) => createHomeFlight(row, false, anchorMs));
  const flightsElsewhere = FLIGHTS_ELSEWHERE.map(
    ([flightNumber, originCode, destinationCode, departureTime, details]): SampleFlight => ({
      ...details,
      ...createRoute(originCode, destinationCode, details),
      flightNumber,
      departureTime,
    }),
  );
  const allFlights = [...arrivals, ...departures, ...flightsElsewhere];

  function getNearbyDates(flight: SampleFlight): string[] {
    const todayDate = convertToLocalDate(clock.getNowMs(), flight.origin.timeZone);
    return [-1, 0, 1].map((dayCount) => addDays(todayDate, dayCount));
  }

  function getBoardRows(flights: SampleFlight[], direction: Flight['direction']): Flight[] {
    const nowMs = clock.getNowMs();
    return flights
      .flatMap((flight) => getNearbyDates(flight).map((date) => createSampleLeg(flight, date, nowMs)))
      .flatMap((leg) => convertLegToFlight(leg, direction) ?? [])
      .filter((row) => getLatestTimeMs(row) >= nowMs - BOARD_PAST_MS)
      .filter((row) => getLatestTimeMs(row) < nowMs + BOARD_FUTURE_MS);
  }

  return {
    getBoard: () => [...getBoardRows(arrivals, 'arr'), ...getBoardRows(departures, 'dep')],

    getLegs: (flightNumber, departureDate) =>
      allFlights
        .filter((flight) => flight.flightNumber === flightNumber || flight.codeshares?.includes(flightNumber))
        .map((flight) => createSampleLeg(flight, departureDate, clock.getNowMs())),

    getPositions: (callsigns) =>
      allFlights
        .flatMap((flight) =>
          getNearbyDates(flight).flatMap(
            (date) => createSamplePosition(flight, date, clock.getNowMs()) ?? [],
          ),
        )
        .filter((position) => callsigns.includes(position.callsign)),
  };
}
