import type { FlightLeg } from '../flights';
import { HOUR_MS, MINUTE_MS } from '../time';
import { convertLegToSegment } from './flight-form';
import { getArrivalMs, getDepartureMs, getSegmentFlightId } from './flight-segment';
import type { FlightSegment, ItemDetails } from './trip-schemas';

const LIVE_BEFORE_DEPARTURE_MS = 24 * HOUR_MS;
/** Long enough to follow a flight that is many hours late. */
const LIVE_AFTER_ARRIVAL_MS = 12 * HOUR_MS;
/** Shorter than any round trip, so it cannot span two rotations. */
const SAME_FLIGHT_TOLERANCE_MS = 30 * MINUTE_MS;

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
  const { depart, departTimeZone, arrive, arriveTimeZone, rotation } = scheduled;
  return { ...segment, depart, departTimeZone, arrive, arriveTimeZone, rotation };
}

function getScheduleShiftMs(segment: ItemDetails<FlightSegment>, { origin, destination }: FlightLeg): number {
  if (origin.scheduled) return Math.abs(Date.parse(origin.scheduled) - getDepartureMs(segment));
  if (destination.scheduled) return Math.abs(Date.parse(destination.scheduled) - getArrivalMs(segment));
  return Number.MAX_SAFE_INTEGER;
}

/** Returns the one of `legs` that flies the segment's route nearest to its saved time. */
export function findNearestLeg(
  segment: ItemDetails<FlightSegment>,
  legs: FlightLeg[],
): FlightLeg | undefined {
  return legs
    .filter((leg) => leg.origin.airportCode === segment.from && leg.destination.airportCode === segment.to)
    .sort((first, second) => getScheduleShiftMs(segment, first) - getScheduleShiftMs(segment, second))[0];
}

/**
 * Returns the rotation of the leg nearest to the segment's saved time. `legs` have the segment's number and date.
 * They can omit its flight, as the board does outside its window, so a distant leg replaces only a listed one.
 */
export function resolveRotation(segment: ItemDetails<FlightSegment>, legs: FlightLeg[]): number | null {
  const nearestLeg = findNearestLeg(segment, legs);
  if (!nearestLeg) return segment.rotation;
  const isSavedRotationListed = legs.some((leg) => leg.id === getSegmentFlightId(segment));
  const matchesSavedTime = getScheduleShiftMs(segment, nearestLeg) <= SAME_FLIGHT_TOLERANCE_MS;
  return isSavedRotationListed || matchesSavedTime ? (nearestLeg.rotation ?? null) : segment.rotation;
}
