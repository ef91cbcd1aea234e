import { convertToEpochMs, getDaysBetween } from '../time';
import { isConnection } from './connections';
import { getDepartureMs, sortByDeparture } from './flight-segment';
import type { CarRental, FlightSegment, HotelStay, TripItem, TripWithItems } from './trip-schemas';

interface EventFields {
  key: string;
  /** Local to where the event happens. */
  date: string;
}

export interface FlightEvent extends EventFields {
  kind: 'flight';
  record: FlightSegment;
  /** The flight that connects to this one. */
  inbound?: FlightSegment;
}

export interface HotelEvent extends EventFields {
  kind: 'hotel';
  record: HotelStay;
  step: 'checkIn' | 'checkOut';
}

export interface CarEvent extends EventFields {
  kind: 'car';
  record: CarRental;
  step: 'pickup' | 'dropoff';
  place: string;
  localDateTime: string;
  timeZone: string;
}

export type TimelineEvent = FlightEvent | HotelEvent | CarEvent;
type TimedEvent = FlightEvent | CarEvent;

function createFlightEvents(flights: FlightSegment[]): FlightEvent[] {
  return sortByDeparture(flights).map((record, index, sortedFlights) => {
    const previousFlight = sortedFlights[index - 1];
    const inbound = previousFlight && isConnection(previousFlight, record) ? previousFlight : undefined;
    return { kind: 'flight', key: record.id, date: record.depart.slice(0, 10), record, inbound };
  });
}

function createCarEvent(record: CarRental, step: CarEvent['step']): CarEvent {
  const localDateTime = record[`${step}At`];
  return {
    kind: 'car',
    key: `${record.id}-${step}`,
    date: localDateTime.slice(0, 10),
    record,
    step,
    place: record[`${step}Place`],
    localDateTime,
    timeZone: record[`${step}TimeZone`],
  };
}

function createHotelEvent(record: HotelStay, step: HotelEvent['step']): HotelEvent {
  return { kind: 'hotel', key: `${record.id}-${step}`, date: record[step], record, step };
}

function getEventMs(event: TimedEvent): number {
  return event.kind === 'flight'
    ? getDepartureMs(event.record)
    : convertToEpochMs(event.localDateTime, event.timeZone);
}

/** A flight east across the date line lands on an earlier date than it leaves. */
function getEarliestDate(event: TimedEvent): string {
  const arrivalDate = event.kind === 'flight' ? event.record.arrive.slice(0, 10) : event.date;
  return arrivalDate < event.date ? arrivalDate : event.date;
}

/**
 * A stay has dates but no times. Its check-in follows that day's flights and cars, and its check-out precedes
 * them. Each event is returned with the index of the timed event that it goes before.
 */
function positionStay(stay: HotelStay, timedEvents: TimedEvent[]): { event: HotelEvent; index: number }[] {
  const checkInIndex =
    timedEvents.map((event) => getEarliestDate(event) <= stay.checkIn).lastIndexOf(true) + 1;
  const nextEventIndex = timedEvents.findIndex(
    (event, index) => index >= checkInIndex && event.date >= stay.checkOut,
  );
  return [
    { event: createHotelEvent(stay, 'checkIn'), index: checkInIndex },
    {
      event: createHotelEvent(stay, 'checkOut'),
      index: nextEventIndex === -1 ? timedEvents.length : nextEventIndex,
    },
  ];
}

function compareHotelEvents(first: HotelEvent, second: HotelEvent): number {
  const stepOrder = { checkOut: 0, checkIn: 1 };
  return getDaysBetween(second.date, first.date) || stepOrder[first.step] - stepOrder[second.step];
}

/** Returns the trip's events in the order in which they happen, across time zones. */
export function createTimeline(trip: TripWithItems): TimelineEvent[] {
  const carEvents = trip.cars.flatMap((car) => [
    createCarEvent(car, 'pickup'),
    createCarEvent(car, 'dropoff'),
  ]);
  const timedEvents = [...createFlightEvents(trip.flights), ...carEvents]
    .map((event) => ({ event, epochMs: getEventMs(event) }))
    .sort((first, second) => first.epochMs - second.epochMs)
    .map(({ event }) => event);
  const hotelPositions = trip.hotels
    .flatMap((stay) => positionStay(stay, timedEvents))
    .sort((first, second) => compareHotelEvents(first.event, second.event));

  function getHotelEventsAt(index: number): HotelEvent[] {
    return hotelPositions.filter((position) => position.index === index).map(({ event }) => event);
  }

  return [
    ...timedEvents.flatMap((event, index) => [...getHotelEventsAt(index), event]),
    ...getHotelEventsAt(timedEvents.length),
  ];
}

/** Returns each item once, ordered by its first event. */
export function listTripItems(trip: TripWithItems): TripItem[] {
  return createTimeline(trip).filter(
    (event) => event.kind === 'flight' || event.step === 'checkIn' || event.step === 'pickup',
  );
}
