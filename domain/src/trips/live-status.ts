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

/**
 * For a segment that the feed does not list on its date: returns it with the schedule of the one of `legs` that flies
 * its route nearest to the saved time.
 */
export function getMovedSegment(segment: FlightSegment, legs: FlightLeg[]): FlightSegment | undefined {
  const getShiftMs = (candidate: FlightSegment) =>
    Math.abs(getDepartureMs(candidate) - getDepartureMs(segment));
  return legs
    .filter(
      ({ origin, destination, status }) =>
        origin.airportCode === segment.from &&
        destination.airportCode === segment.to &&
        status !== 'cancelled',
    )
    .flatMap((leg) => getRetimedSegment(segment, leg) ?? [])
    .sort((first, second) => getShiftMs(first) - getShiftMs(second))[0];
}
