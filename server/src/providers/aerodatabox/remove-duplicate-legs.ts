import type { FlightEndpoint, FlightLeg } from '@airport/domain/flights';
import { MINUTE_MS } from '@airport/domain/time';

/** Applies when the duration is unknown. The shortest round trip, to St. Croix or San Juan, takes longer. */
const MIN_ROUND_TRIP_MS = 40 * MINUTE_MS;

function getScheduleGapMs(first: FlightEndpoint, second: FlightEndpoint): number | undefined {
  if (!first.scheduled || !second.scheduled) return undefined;
  return Math.abs(Date.parse(first.scheduled) - Date.parse(second.scheduled));
}

/** Two legs with one id are separate flights only if an aircraft can fly out and back between them. */
function isDuplicate(first: FlightLeg, second: FlightLeg): boolean {
  if (first.id !== second.id) return false;
  const gapMs =
    getScheduleGapMs(first.origin, second.origin) ?? getScheduleGapMs(first.destination, second.destination);
  const durationsMs = [first, second].map((leg) => getScheduleGapMs(leg.origin, leg.destination) ?? 0);
  return (gapMs ?? 0) < Math.max(MIN_ROUND_TRIP_MS, 2 * Math.max(...durationsMs));
}

function getReliabilityRank(leg: FlightLeg): number {
  return (leg.origin.scheduled ? 4 : 0) + (leg.hasLiveData ? 2 : 0) + (leg.status === 'cancelled' ? 0 : 1);
}

/** The feed can list a leg twice, for example once as a cancelled remnant with no departure time. */
export function removeDuplicateLegs(legs: FlightLeg[]): FlightLeg[] {
  const distinctLegs: FlightLeg[] = [];
  for (const leg of legs) {
    const duplicate = distinctLegs.find((distinctLeg) => isDuplicate(distinctLeg, leg));
    if (!duplicate) distinctLegs.push(leg);
    else if (getReliabilityRank(leg) > getReliabilityRank(duplicate))
      distinctLegs[distinctLegs.indexOf(duplicate)] = leg;
  }
  return distinctLegs;
}
