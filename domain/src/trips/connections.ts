import { HOME_AIRPORT } from '../airports';
import { type FlightEndpoint, type FlightLeg, getDelayMinutes, getLatestTimeMs } from '../flights';
import { DAY_MS, getMinutesBetween, MINUTE_MS } from '../time';
import { type AirportFieldValue, convertSegmentToForm, type FlightFormValues } from './flight-form';
import { getArrivalMs, getDepartureMs, sortByDeparture } from './flight-segment';
import type { FlightSegment, TripWithItems } from './trip-schemas';

const MIN_CONNECTION_MINUTES = 45;

/** A flight back to where the first one started is a return, however soon it leaves. */
export function isConnection(inbound: FlightSegment, outbound: FlightSegment): boolean {
  return (
    inbound.to === outbound.from &&
    inbound.from !== outbound.to &&
    getDepartureMs(outbound) - getArrivalMs(inbound) < DAY_MS
  );
}

/** Splits flights into journeys: runs of connecting flights, in time order. */
function groupJourneys(flights: FlightSegment[]): FlightSegment[][] {
  const journeys: FlightSegment[][] = [];
  for (const flight of sortByDeparture(flights)) {
    const journey = journeys.at(-1);
    const previousFlight = journey?.at(-1);
    if (journey && previousFlight && isConnection(previousFlight, flight)) journey.push(flight);
    else journeys.push([flight]);
  }
  return journeys;
}

/** False on a one-day trip, whose last day is also its first. */
export function departsOnLastDay(trip: TripWithItems, flight: FlightSegment): boolean {
  return trip.startDate < trip.endDate && flight.depart.slice(0, 10) >= trip.endDate;
}

interface TripDestination {
  airport: AirportFieldValue;
  arrivalFlight?: FlightSegment;
  departureFlight?: FlightSegment;
}

/** Returns where the traveler stays: the end of the first journey, or the home airport for a trip without flights. */
export function findTripDestination(trip: TripWithItems): TripDestination {
  const [firstJourney = [], secondJourney = []] = groupJourneys(trip.flights);
  const firstFlight = firstJourney[0];
  const arrivalFlight = firstJourney.at(-1);
  if (!firstFlight || !arrivalFlight) {
    return { airport: { code: HOME_AIRPORT.code, city: HOME_AIRPORT.city, timeZone: HOME_AIRPORT.tz } };
  }
  return departsOnLastDay(trip, firstFlight)
    ? { airport: convertSegmentToForm(firstFlight).origin, departureFlight: firstFlight }
    : {
        airport: convertSegmentToForm(arrivalFlight).destination,
        arrivalFlight,
        departureFlight: secondJourney[0],
      };
}

export function createConnectionForm(flight: FlightSegment): Partial<FlightFormValues> {
  const { airline, destination, arriveDate, confirmation } = convertSegmentToForm(flight);
  return { airline, confirmation, origin: destination, departDate: arriveDate, arriveDate };
}

/** The return leads back to where the journey of `flight` began, on the trip's last day if that is later. */
export function createReturnForm(trip: TripWithItems, flight: FlightSegment): Partial<FlightFormValues> {
  const { airline, destination, arriveDate, confirmation } = convertSegmentToForm(flight);
  const journey = groupJourneys(trip.flights).find((flights) => flights.some(({ id }) => id === flight.id));
  const returnDate = trip.endDate > arriveDate ? trip.endDate : '';
  return {
    airline,
    confirmation,
    origin: destination,
    destination: convertSegmentToForm(journey?.[0] ?? flight).origin,
    departDate: returnDate,
    arriveDate: returnDate,
  };
}

export interface LiveSegment {
  segment: FlightSegment;
  leg?: FlightLeg;
}

export interface Layover {
  /** Negative when the outbound flight leaves before the inbound one lands. */
  durationMinutes: number;
  /** A delay has shortened the layover to under 45 minutes. */
  isAtRisk: boolean;
}

function hasRevisedTime({ estimated, actualTime }: FlightEndpoint): boolean {
  return estimated !== undefined || actualTime !== undefined;
}

function getExpectedArrivalMs({ segment, leg }: LiveSegment): number {
  if (!leg) return getArrivalMs(segment);
  // A late departure without a new arrival estimate postpones the arrival by as much.
  const unreportedDelayMinutes = hasRevisedTime(leg.destination)
    ? 0
    : Math.max(0, getDelayMinutes(leg.origin));
  return (getLatestTimeMs(leg.destination) ?? getArrivalMs(segment)) + unreportedDelayMinutes * MINUTE_MS;
}

export function getLayover(inbound: LiveSegment, outbound: LiveSegment): Layover {
  const plannedDepartureMs = getDepartureMs(outbound.segment);
  const expectedDepartureMs = (outbound.leg && getLatestTimeMs(outbound.leg.origin)) ?? plannedDepartureMs;
  const plannedMinutes = getMinutesBetween(getArrivalMs(inbound.segment), plannedDepartureMs);
  const durationMinutes = getMinutesBetween(getExpectedArrivalMs(inbound), expectedDepartureMs);
  return {
    durationMinutes,
    isAtRisk: durationMinutes < MIN_CONNECTION_MINUTES && durationMinutes < plannedMinutes,
  };
}
