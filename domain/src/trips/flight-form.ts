import { z } from 'zod';

import { findAirlineByIata } from '../airlines';
import { findAirport } from '../airports';
import {
  type FlightEndpoint,
  type FlightLeg,
  formatFlightNumber,
  getAirlineCode,
  parseFlightNumber,
} from '../flights';
import { convertToLocalDateTime } from '../time';
import { confirmationFieldSchema, createTextSchema, validateInterval } from './form-rules';
import { type FlightSegment, type ItemDetails, MAX_NAME_LENGTH, MAX_URL_LENGTH } from './trip-schemas';
import { parseWebUrl } from './web-url';

/** The feed lists a carrier that has no IATA code under its three-letter ICAO code. */
const UNLISTED_CARRIER_NUMBER_PATTERN = /^[A-Z]{3}[1-9]\d{0,3}[A-Z]?$/;

function normalizeFlightNumber(text: string): string {
  const compactText = text.toUpperCase().replace(/\s/g, '');
  return parseFlightNumber(text) ?? (UNLISTED_CARRIER_NUMBER_PATTERN.test(compactText) ? compactText : '');
}

/** Returns the airline's name for a typed flight number, or undefined when either is unknown. */
export function findAirlineName(flightNumberText: string): string | undefined {
  return findAirlineByIata(getAirlineCode(normalizeFlightNumber(flightNumberText)))?.name;
}

const airportFieldSchema = z.object({ code: z.string(), city: z.string(), timeZone: z.string() });

export const flightFormSchema = z
  .object({
    number: z.string().refine(normalizeFlightNumber, 'Enter the airline code and number, like AA 943.'),
    airline: createTextSchema(MAX_NAME_LENGTH),
    origin: airportFieldSchema.refine(({ code }) => code, 'Choose the airport you leave from.'),
    destination: airportFieldSchema.refine(({ code }) => code, 'Choose the airport you fly to.'),
    departDate: z.string().min(1, 'Choose the day you leave.'),
    departTime: z.string().min(1, 'Choose the departure time.'),
    arriveDate: z.string().min(1, 'Choose the day you land.'),
    arriveTime: z.string().min(1, 'Choose the arrival time.'),
    confirmation: confirmationFieldSchema,
    checkInUrl: createTextSchema(MAX_URL_LENGTH - 'https://'.length).refine(
      (text) => text === '' || parseWebUrl(text),
      'Enter a web address, like aa.com/checkin.',
    ),
  })
  .superRefine(({ origin, destination, departDate, departTime, arriveDate, arriveTime }, context) => {
    if (origin.code !== '' && origin.code === destination.code) {
      context.addIssue({ code: 'custom', path: ['destination'], message: 'Choose two different airports.' });
    }
    validateInterval(
      {
        start: { date: departDate, time: departTime, timeZone: origin.timeZone, errorField: 'departTime' },
        end: { date: arriveDate, time: arriveTime, timeZone: destination.timeZone, errorField: 'arriveTime' },
        orderMessage: 'This flight would land before it leaves. Use each airport’s local time.',
      },
      context,
    );
  })
  .transform((values): ItemDetails<FlightSegment> => {
    const number = normalizeFlightNumber(values.number);
    return {
      number,
      airline: values.airline || (findAirlineName(number) ?? getAirlineCode(number)),
      from: values.origin.code,
      fromCity: values.origin.city,
      depart: `${values.departDate}T${values.departTime}`,
      departTimeZone: values.origin.timeZone,
      to: values.destination.code,
      toCity: values.destination.city,
      arrive: `${values.arriveDate}T${values.arriveTime}`,
      arriveTimeZone: values.destination.timeZone,
      rotation: null,
      confirmation: values.confirmation || null,
      checkInUrl: parseWebUrl(values.checkInUrl),
    };
  });

export type FlightFormValues = z.input<typeof flightFormSchema>;
export type AirportFieldValue = FlightFormValues['origin'];

const NO_AIRPORT: AirportFieldValue = { code: '', city: '', timeZone: '' };

export const EMPTY_FLIGHT_FORM: FlightFormValues = {
  number: '',
  airline: '',
  origin: NO_AIRPORT,
  destination: NO_AIRPORT,
  departDate: '',
  departTime: '',
  arriveDate: '',
  arriveTime: '',
  confirmation: '',
  checkInUrl: '',
};

export function convertSegmentToForm(segment: ItemDetails<FlightSegment>): FlightFormValues {
  return {
    number: formatFlightNumber(segment.number),
    airline: segment.airline,
    origin: { code: segment.from, city: segment.fromCity, timeZone: segment.departTimeZone },
    destination: { code: segment.to, city: segment.toCity, timeZone: segment.arriveTimeZone },
    departDate: segment.depart.slice(0, 10),
    departTime: segment.depart.slice(11),
    arriveDate: segment.arrive.slice(0, 10),
    arriveTime: segment.arrive.slice(11),
    confirmation: segment.confirmation ?? '',
    checkInUrl: segment.checkInUrl ?? '',
  };
}

function convertEndpoint(endpoint: FlightEndpoint): { airport: AirportFieldValue; localDateTime: string } {
  const { airportCode, city, scheduled } = endpoint;
  const timeZone = endpoint.timeZone ?? findAirport(airportCode)?.tz;
  if (!airportCode || !timeZone) return { airport: NO_AIRPORT, localDateTime: '' };
  return {
    airport: { code: airportCode, city, timeZone },
    localDateTime: scheduled ? convertToLocalDateTime(Date.parse(scheduled), timeZone) : '',
  };
}

/** Uses the scheduled times. Whatever the feed does not know stays empty. */
export function convertLegToForm(leg: FlightLeg): FlightFormValues {
  const origin = convertEndpoint(leg.origin);
  const destination = convertEndpoint(leg.destination);
  return {
    ...EMPTY_FLIGHT_FORM,
    number: formatFlightNumber(leg.number),
    airline: leg.airline,
    origin: origin.airport,
    destination: destination.airport,
    departDate: leg.departureDate,
    departTime: origin.localDateTime.slice(11),
    arriveDate: destination.localDateTime.slice(0, 10) || leg.departureDate,
    arriveTime: destination.localDateTime.slice(11),
  };
}

/** Returns undefined when the feed lacks an airport or a time. */
export function convertLegToSegment(leg: FlightLeg): ItemDetails<FlightSegment> | undefined {
  const segment = flightFormSchema.safeParse(convertLegToForm(leg)).data;
  return segment && { ...segment, rotation: leg.rotation ?? null };
}
