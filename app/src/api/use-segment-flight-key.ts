import { findBoardLegs, type FlightKey, getFlightKey } from '@airport/domain/flights';
import { findNearestLeg, type FlightSegment, getSegmentFlightKey } from '@airport/domain/trips';

import { useBoardQuery } from './use-board-query';
import { useFlightLookupQuery } from './use-flight-lookup-query';

const CACHE_ONLY_OPTIONS = { isEnabled: false, isSilent: true };

/**
 * Returns the key of the segment's leg. A number can fly one route twice in a day and a segment stores no rotation,
 * so the saved time selects among the cached legs. Sends no request.
 */
export function useSegmentFlightKey(segment: FlightSegment): FlightKey {
  const key = getSegmentFlightKey(segment);
  const boardFlights = useBoardQuery(CACHE_ONLY_OPTIONS).data?.flights ?? [];
  const lookupLegs = useFlightLookupQuery(key, CACHE_ONLY_OPTIONS).data?.legs ?? [];
  const boardLegs = findBoardLegs(boardFlights, key.flightNumber, key.departureDate);
  const leg = findNearestLeg(segment, [...boardLegs, ...lookupLegs]);
  return leg ? getFlightKey(leg) : key;
}
