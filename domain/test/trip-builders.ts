/** Test data. Every builder defaults to the trip "Summer", in St. Thomas from June 1 to 7, 2027. */
import { findAirport } from '../src/airports';
import type { CarRental, FlightSegment, HotelStay, TripWithItems } from '../src/trips';

export function buildTrip(overrides: Partial<TripWithItems> = {}): TripWithItems {
  return {
    id: 'summer',
    name: 'Summer',
    startDate: '2027-06-01',
    endDate: '2027-06-07',
    createdAt: '2027-01-10T12:00:00.000Z',
    isFollowed: false,
    airportTravelMinutes: 30,
    flights: [],
    hotels: [],
    cars: [],
    ...overrides,
  };
}

/** Cities and zones follow `from` and `to`, and the id follows `number`. */
export function buildSegment(overrides: Partial<FlightSegment> = {}): FlightSegment {
  const { number = 'AA943', from = 'MIA', to = 'STT' } = overrides;
  const origin = findAirport(from);
  const destination = findAirport(to);
  if (!origin || !destination) throw new Error(`Unknown airport code (from=${from}, to=${to})`);
  return {
    id: number,
    tripId: 'summer',
    number,
    airline: 'American Airlines',
    from,
    fromCity: origin.city,
    depart: '2027-06-01T11:20',
    departTimeZone: origin.tz,
    to,
    toCity: destination.city,
    arrive: '2027-06-01T14:00',
    arriveTimeZone: destination.tz,
    confirmation: null,
    checkInUrl: null,
    rotation: null,
    ...overrides,
  };
}

export function buildStay(overrides: Partial<HotelStay> = {}): HotelStay {
  return {
    id: 'stay',
    tripId: 'summer',
    hotelName: 'Harbour View Inn',
    address: null,
    checkIn: '2027-06-01',
    checkOut: '2027-06-07',
    confirmation: null,
    hotelRef: null,
    ...overrides,
  };
}

export function buildRental(overrides: Partial<CarRental> = {}): CarRental {
  return {
    id: 'rental',
    tripId: 'summer',
    company: 'Island Rentals',
    pickupPlace: 'Airport',
    pickupAt: '2027-06-01T21:00',
    pickupTimeZone: 'America/St_Thomas',
    dropoffPlace: 'Airport',
    dropoffAt: '2027-06-07T11:00',
    dropoffTimeZone: 'America/St_Thomas',
    confirmation: null,
    ...overrides,
  };
}
