import { z } from 'zod';

import { addDays } from '../time';
import { confirmationFieldSchema, createTextSchema } from './form-rules';
import type { DateRange } from './trip-dates';
import { type HotelStay, type ItemDetails, MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from './trip-schemas';

export const hotelFormSchema = z
  .object({
    hotelName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the hotel’s name.'),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    checkIn: z.string().min(1, 'Choose the check-in day.'),
    checkOut: z.string().min(1, 'Choose the check-out day.'),
    confirmation: confirmationFieldSchema,
    hotelRef: z.string(),
  })
  .refine(({ checkIn, checkOut }) => checkOut === '' || checkOut > checkIn, {
    path: ['checkOut'],
    error: 'Check-out must be after check-in.',
  })
  .transform((values): ItemDetails<HotelStay> => ({
    ...values,
    address: values.address || null,
    confirmation: values.confirmation || null,
    hotelRef: values.hotelRef || null,
  }));

export type HotelFormValues = z.input<typeof hotelFormSchema>;

export function convertStayToForm(stay: ItemDetails<HotelStay>): HotelFormValues {
  return {
    hotelName: stay.hotelName,
    address: stay.address ?? '',
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    confirmation: stay.confirmation ?? '',
    hotelRef: stay.hotelRef ?? '',
  };
}

/** A new stay covers the nights after the trip's existing stays, and at least one. */
export function createHotelForm(trip: DateRange & { hotels: HotelStay[] }): HotelFormValues {
  const lastCheckOut = trip.hotels
    .map((stay) => stay.checkOut)
    .sort()
    .at(-1);
  const checkIn = lastCheckOut && lastCheckOut < trip.endDate ? lastCheckOut : trip.startDate;
  const checkOut = trip.endDate > checkIn ? trip.endDate : addDays(checkIn, 1);
  return { hotelName: '', address: '', checkIn, checkOut, confirmation: '', hotelRef: '' };
}
