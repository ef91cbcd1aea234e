import { createFlightId, type FlightKey } from '../flights';
import { convertToEpochMs } from '../time';
import type { FlightSegment, ItemDetails } from './trip-schemas';

type Segment = ItemDetails<FlightSegment>;

export function getSegmentFlightKey(segment: Segment): FlightKey {
  return {
    flightNumber: segment.number,
    originCode: segment.from,
    destinationCode: segment.to,
    departureDate: segment.depart.slice(0, 10),
    ...(segment.rotation && { rotation: segment.rotation }),
  };
}

/** Returns the id under which the feed lists the segment's leg. */
export function getSegmentFlightId(segment: Segment): string {
  return createFlightId(getSegmentFlightKey(segment));
}

export function getDepartureMs(segment: Segment): number {
  return convertToEpochMs(segment.depart, segment.departTimeZone);
}

export function getArrivalMs(segment: Segment): number {
  return convertToEpochMs(segment.arrive, segment.arriveTimeZone);
}

export function sortByDeparture(segments: FlightSegment[]): FlightSegment[] {
  return [...segments].sort((first, second) => getDepartureMs(first) - getDepartureMs(second));
}
