import type { Position } from '@airport/domain/flights';
import { getBearingDeg, interpolateGreatCircle } from '@airport/domain/geography';
import { SECOND_MS } from '@airport/domain/time';

import { createSampleLeg, getActualTimes, type SampleFlight } from './sample-leg';

const CRUISE_ALTITUDE_M = 10_973;
const CLIMB_METERS_PER_SECOND = 9;
const DESCENT_METERS_PER_SECOND = 6;
const RUNWAY_SPEED_MS = 75;
const CRUISE_SPEED_MS = 235;

/** Returns the position on the great circle while the leg is in the air. */
export function createSamplePosition(
  flight: SampleFlight,
  departureDate: string,
  nowMs: number,
): Position | undefined {
  const { status, callsign } = createSampleLeg(flight, departureDate, nowMs);
  if (status !== 'departed' || !callsign || flight.hasNoPosition) return undefined;

  const { departureMs, arrivalMs } = getActualTimes(flight, departureDate);
  const progress = (nowMs - departureMs) / flight.durationMs;
  const coordinates = interpolateGreatCircle(
    flight.origin.coordinates,
    flight.destination.coordinates,
    progress,
  );
  const altitudeM = Math.min(
    CRUISE_ALTITUDE_M,
    ((nowMs - departureMs) / SECOND_MS) * CLIMB_METERS_PER_SECOND,
    ((arrivalMs - nowMs) / SECOND_MS) * DESCENT_METERS_PER_SECOND,
  );
  const speedMs =
    RUNWAY_SPEED_MS + (CRUISE_SPEED_MS - RUNWAY_SPEED_MS) * Math.sqrt(altitudeM / CRUISE_ALTITUDE_M);
  return {
    callsign,
    ...coordinates,
    altitudeM: Math.round(altitudeM),
    speedMs: Math.round(speedMs),
    headingDeg: Math.round(getBearingDeg(coordinates, flight.destination.coordinates)) % 360,
    time: nowMs,
  };
}
