/** The stored rows. Dates are `YYYY-MM-DD`; times are `YYYY-MM-DDTHH:mm`, local to the zone stored beside them. */
import { z } from 'zod';

import { rotationSchema } from '../flights';
import { convertToEpochMs, instantSchema, localDateSchema, timeZoneSchema } from '../time';
import { isWebUrl } from './web-url';

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_CONFIRMATION_LENGTH = 60;
export const MAX_URL_LENGTH = 2000;
export const DEFAULT_AIRPORT_TRAVEL_MINUTES = 30;

const idSchema = z.string().min(1);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const addressSchema = z.string().min(1).max(MAX_ADDRESS_LENGTH);
const airportCodeSchema = z.string().regex(/^[A-Z0-9]{3}$/);
const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length('YYYY-MM-DDTHH:mm'.length);

const itemFields = {
  id: idSchema,
  tripId: idSchema,
  confirmation: z.string().max(MAX_CONFIRMATION_LENGTH).nullable(),
};

/** An order check converts times, which throws for an invalid field, so it runs only on otherwise valid rows. */
function createOrderCheckOptions(laterField: string, earlierField: string): z.core.$ZodCustomParams {
  return {
    path: [laterField],
    error: `Expected ${laterField} to follow ${earlierField}`,
    when: ({ issues }) => issues.length === 0,
  };
}

export const tripSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    createdAt: instantSchema,
    isFollowed: z.boolean(),
    airportTravelMinutes: z.int().nonnegative(),
  })
  .refine((trip) => trip.endDate >= trip.startDate, createOrderCheckOptions('endDate', 'startDate'));

export const flightSegmentSchema = z
  .object({
    ...itemFields,
    /** Normalized, without a space: `AA943`. */
    number: z.string().regex(/^[A-Z0-9]{3,8}$/),
    airline: nameSchema,
    from: airportCodeSchema,
    fromCity: z.string(),
    depart: localDateTimeSchema,
    departTimeZone: timeZoneSchema,
    to: airportCodeSchema,
    toCity: z.string(),
    arrive: localDateTimeSchema,
    arriveTimeZone: timeZoneSchema,
    /** As in `FlightKey`. Null for the day's first flight, and until the feed has listed the flight. */
    rotation: rotationSchema.nullable().default(null),
    checkInUrl: z.string().max(MAX_URL_LENGTH).refine(isWebUrl, 'Expected an http(s) URL').nullable(),
  })
  .refine(
    (flight) =>
      convertToEpochMs(flight.arrive, flight.arriveTimeZone) >
      convertToEpochMs(flight.depart, flight.departTimeZone),
    createOrderCheckOptions('arrive', 'depart'),
  );

export const hotelStaySchema = z
  .object({
    ...itemFields,
    hotelName: nameSchema,
    address: addressSchema.nullable(),
    checkIn: localDateSchema,
    checkOut: localDateSchema,
    /** The id of the hotel search result; null for a typed hotel. */
    hotelRef: z.string().nullable(),
  })
  .refine((stay) => stay.checkOut > stay.checkIn, createOrderCheckOptions('checkOut', 'checkIn'));

export const carRentalSchema = z
  .object({
    ...itemFields,
    company: nameSchema,
    pickupPlace: addressSchema,
    pickupAt: localDateTimeSchema,
    pickupTimeZone: timeZoneSchema,
    dropoffPlace: addressSchema,
    dropoffAt: localDateTimeSchema,
    dropoffTimeZone: timeZoneSchema,
  })
  .refine(
    (rental) =>
      convertToEpochMs(rental.dropoffAt, rental.dropoffTimeZone) >
      convertToEpochMs(rental.pickupAt, rental.pickupTimeZone),
    createOrderCheckOptions('dropoffAt', 'pickupAt'),
  );

export type Trip = z.infer<typeof tripSchema>;
export type FlightSegment = z.infer<typeof flightSegmentSchema>;
export type HotelStay = z.infer<typeof hotelStaySchema>;
export type CarRental = z.infer<typeof carRentalSchema>;

/** The fields of an item that its editor sets. */
export type ItemDetails<Item> = Omit<Item, 'id' | 'tripId'>;

export type TripItem =
  | { kind: 'flight'; record: FlightSegment }
  | { kind: 'hotel'; record: HotelStay }
  | { kind: 'car'; record: CarRental };

export interface TripWithItems extends Trip {
  flights: FlightSegment[];
  hotels: HotelStay[];
  cars: CarRental[];
}
