import { z } from 'zod';

import { findAirport, HOME_AIRPORT } from '../airports';
import { convertToLocalDate, getDaysBetween } from '../time';

export const MAX_PASSENGER_COUNT = 9;
const MAX_BOOKING_DAY_COUNT = 365;

export type FareSearch = {
  originCode: string;
  destinationCode: string;
  departureDate: string;
  returnDate?: string;
  passengerCount: number;
};

function createAirportCodeSchema(message: string): z.ZodType<string, string> {
  return z
    .string(message)
    .trim()
    .toUpperCase()
    .refine((code) => findAirport(code) !== undefined, message);
}

/** Returns today's date at the origin, which is the first date that can be searched. */
export function getEarliestDepartureDate(originCode: string, nowMs: number): string {
  return convertToLocalDate(nowMs, findAirport(originCode)?.tz ?? HOME_AIRPORT.tz);
}

/** The rules of a search, for the form and for the API. Travelers read its messages. */
export function createFareSearchSchema(
  getNowMs: () => number,
): z.ZodType<FareSearch, Omit<FareSearch, 'passengerCount'> & { passengerCount?: unknown }> {
  const passengerMessage = `Choose 1 to ${MAX_PASSENGER_COUNT} passengers.`;
  return z
    .object({
      originCode: createAirportCodeSchema('Choose where you’re flying from.'),
      destinationCode: createAirportCodeSchema('Choose where you’re flying to.'),
      departureDate: z.iso.date('Choose a departure date.'),
      returnDate: z.iso.date('Choose a return date.').optional(),
      passengerCount: z.coerce
        .number(passengerMessage)
        .int(passengerMessage)
        .min(1, passengerMessage)
        .max(MAX_PASSENGER_COUNT, passengerMessage)
        .default(1),
    })
    .superRefine(({ originCode, destinationCode, departureDate, returnDate }, context) => {
      function addIssue(field: keyof FareSearch, message: string): void {
        context.addIssue({ code: 'custom', path: [field], message });
      }

      const dayCount = getDaysBetween(getEarliestDepartureDate(originCode, getNowMs()), departureDate);
      if (destinationCode === originCode) addIssue('destinationCode', 'Choose two different airports.');
      if (dayCount < 0) addIssue('departureDate', 'The departure date can’t be in the past.');
      if (dayCount > MAX_BOOKING_DAY_COUNT) addIssue('departureDate', 'Choose a date within the next year.');
      if (returnDate && returnDate < departureDate)
        addIssue('returnDate', 'The return can’t be before the departure.');
    });
}

/** Returns a Skyscanner search for the same trip. It needs no key, so it is offered even without fares. */
export function createLiveSearchUrl(search: FareSearch, airlineCode?: string): string {
  const parameters = new URLSearchParams({
    origin: search.originCode,
    destination: search.destinationCode,
    outboundDate: search.departureDate,
    ...(search.returnDate && { inboundDate: search.returnDate }),
    adultsv2: String(search.passengerCount),
    ...(airlineCode && { airlines: airlineCode }),
  });
  return `https://skyscanner.net/g/referrals/v1/flights/day-view/?${parameters.toString()}`;
}
