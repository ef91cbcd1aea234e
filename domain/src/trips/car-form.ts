import { z } from 'zod';

import { convertToEpochMs, convertToLocalDateTime, HOUR_MS } from '../time';
import { findTripDestination } from './connections';
import { getDepartureMs } from './flight-segment';
import { confirmationFieldSchema, createTextSchema, validateInterval } from './form-rules';
import {
  type CarRental,
  type ItemDetails,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  type TripWithItems,
} from './trip-schemas';

const DROPOFF_BEFORE_DEPARTURE_MS = 3 * HOUR_MS;
const DEFAULT_PICKUP_TIME = '10:00';
const DEFAULT_DROPOFF_TIME = '17:00';

export const carFormSchema = z
  .object({
    company: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the rental company.'),
    pickupPlace: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'Enter where you pick up the car.'),
    pickupDate: z.string().min(1, 'Choose the pickup day.'),
    pickupTime: z.string().min(1, 'Choose the pickup time.'),
    pickupTimeZone: z.string(),
    /** Empty means the same as `pickupPlace`. */
    dropoffPlace: createTextSchema(MAX_ADDRESS_LENGTH),
    dropoffDate: z.string().min(1, 'Choose the drop-off day.'),
    dropoffTime: z.string().min(1, 'Choose the drop-off time.'),
    dropoffTimeZone: z.string(),
    confirmation: confirmationFieldSchema,
  })
  .superRefine((values, context) =>
    validateInterval(
      {
        start: {
          date: values.pickupDate,
          time: values.pickupTime,
          timeZone: values.pickupTimeZone,
          errorField: 'pickupTime',
        },
        end: {
          date: values.dropoffDate,
          time: values.dropoffTime,
          timeZone: values.dropoffTimeZone,
          errorField: 'dropoffTime',
        },
        orderMessage: 'Drop-off must be after pickup.',
      },
      context,
    ),
  )
  .transform((values): ItemDetails<CarRental> => ({
    company: values.company,
    pickupPlace: values.pickupPlace,
    pickupAt: `${values.pickupDate}T${values.pickupTime}`,
    pickupTimeZone: values.pickupTimeZone,
    dropoffPlace: values.dropoffPlace || values.pickupPlace,
    dropoffAt: `${values.dropoffDate}T${values.dropoffTime}`,
    dropoffTimeZone: values.dropoffTimeZone,
    confirmation: values.confirmation || null,
  }));

export type CarFormValues = z.input<typeof carFormSchema>;

export function convertRentalToForm(rental: ItemDetails<CarRental>): CarFormValues {
  return {
    company: rental.company,
    pickupPlace: rental.pickupPlace,
    pickupDate: rental.pickupAt.slice(0, 10),
    pickupTime: rental.pickupAt.slice(11),
    pickupTimeZone: rental.pickupTimeZone,
    dropoffPlace: rental.dropoffPlace === rental.pickupPlace ? '' : rental.dropoffPlace,
    dropoffDate: rental.dropoffAt.slice(0, 10),
    dropoffTime: rental.dropoffAt.slice(11),
    dropoffTimeZone: rental.dropoffTimeZone,
    confirmation: rental.confirmation ?? '',
  };
}

function formatAirportPlace(city: string, airportCode: string): string {
  return `${city} airport (${airportCode})`;
}

/** A new rental runs from the landing to shortly before the next flight. */
export function createCarForm(trip: TripWithItems): CarFormValues {
  const { airport, arrivalFlight, departureFlight } = findTripDestination(trip);
  const pickup = {
    pickupPlace: formatAirportPlace(airport.city, airport.code),
    pickupAt: arrivalFlight?.arrive ?? `${trip.startDate}T${DEFAULT_PICKUP_TIME}`,
    pickupTimeZone: airport.timeZone,
  };
  const dropoff = departureFlight
    ? {
        dropoffPlace: formatAirportPlace(departureFlight.fromCity, departureFlight.from),
        dropoffAt: convertToLocalDateTime(
          getDepartureMs(departureFlight) - DROPOFF_BEFORE_DEPARTURE_MS,
          departureFlight.departTimeZone,
        ),
        dropoffTimeZone: departureFlight.departTimeZone,
      }
    : {
        dropoffPlace: pickup.pickupPlace,
        dropoffAt: `${trip.endDate}T${DEFAULT_DROPOFF_TIME}`,
        dropoffTimeZone: pickup.pickupTimeZone,
      };
  const isDropoffAfterPickup =
    convertToEpochMs(dropoff.dropoffAt, dropoff.dropoffTimeZone) >
    convertToEpochMs(pickup.pickupAt, pickup.pickupTimeZone);
  const values = convertRentalToForm({ company: '', confirmation: null, ...pickup, ...dropoff });
  return isDropoffAfterPickup ? values : { ...values, dropoffDate: '', dropoffTime: '' };
}
