import type { FlightLeg } from '../flights';
import { HOUR_MS } from '../time';
import { convertLegToSegment } from './flight-form';
import { getArrivalMs, getDepartureMs } from './flight-segment';
import type { FlightSegment } from './trip-schemas';

const LIVE_BEFORE_DEPARTURE_MS = 24 * HOUR_MS;
/** Long enough to follow a flight that is many hours late. */
const LIVE_AFTER_ARRIVAL_MS = 12 * HOUR_MS;

export type SegmentPhase = 'upcoming' | 'live' | 'past';

/** A segment has a status worth polling only while it is `live`. */
export function getSegmentPhase(segment: FlightSegment, nowMs: number): SegmentPhase {
  if (nowMs < getDepartureMs(segment) - LIVE_BEFORE_DEPARTURE_MS) return 'upcoming';
  return nowMs <= getArrivalMs(segment) + LIVE_AFTER_ARRIVAL_MS ? 'live' : 'past';
}

/** Returns `segment` with the airline's new schedule, or undefined if that is unchanged. A delay is not a new schedule. */
export function getRetimedSegment(segment: FlightSegment, leg: FlightLeg): FlightSegment | undefined {
  const scheduled = convertLegToSegment(leg);
  if (!scheduled) return undefined;
  const isUnchanged =
    getDepartureMs(scheduled) === getDepartureMs(segment) &&
    getArrivalMs(scheduled) === getArrivalMs(segment);
  if (isUnchanged) return undefined;
  const { depart, departTimeZone, arrive, arriveTimeZone } = scheduled;
  return { ...segment, depart, departTimeZone, arrive, arriveTimeZone };
}

function getScheduleShiftMs(segment: FlightSegment, { origin, destination }: FlightLeg): number {
  if (origin.scheduled) return Math.abs(Date.parse(origin.scheduled) - getDepartureMs(segment));
  if (destination.scheduled) return Math.abs(Date.parse(destination.scheduled) - getArrivalMs(segment));
  return Number.MAX_SAFE_INTEGER;
}

/** Returns the one of `legs` that flies the segment's route nearest to its saved time. */
export function findNearestLeg(segment: FlightSegment, legs: FlightLeg[]): FlightLeg | undefined {
  return legs
    .filter((leg) => leg.origin.airportCode === segment.from && leg.destination.airportCode === segment.to)
    .sort((first, second) => getScheduleShiftMs(segment, first) - getScheduleShiftMs(segment, second))[0];
}
