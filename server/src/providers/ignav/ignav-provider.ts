import type { FareSearch } from '@airport/domain/fares';
import { getAirlineCode } from '@airport/domain/flights';
import { localDateSchema, SECOND_MS } from '@airport/domain/time';
import { z } from 'zod';

import { optionalField } from '../optional-field';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import { BASE_CURRENCY, type BookingTarget, type FareProvider } from '../provider-types';
import { convertItineraryToOffer, getPricePerPerson, itinerarySchema } from './convert-itinerary';

const PROVIDER_NAME = 'ignav';
/** A search takes about 10 s, and the app waits 30 s. */
const TIMEOUT_MS = 25 * SECOND_MS;
/** Selects USD. The API has no currency parameter. */
const MARKET = 'US';

const dateRowSchema = z.object({
  departure_date: localDateSchema,
  price: z.object({ amount: z.number().positive(), currency: z.literal(BASE_CURRENCY) }).nullable(),
});

const linkSchema = z.object({ url: z.url({ protocol: /^https$/ }), specificity: optionalField(z.string()) });

const bookingResponseSchema = z.object({
  booking_options: z.array(
    z.object({ legs: z.array(z.string()), links: z.array(optionalField(linkSchema)) }),
  ),
});

function createRouteFields(
  search: Pick<FareSearch, 'originCode' | 'destinationCode' | 'passengerCount'>,
): object {
  return {
    origin: search.originCode,
    destination: search.destinationCode,
    adults: search.passengerCount,
    market: MARKET,
  };
}

function createBookingBody(target: BookingTarget, search: FareSearch): object {
  if ('offerId' in target) return { ignav_id: target.offerId };
  const airlineCode = getAirlineCode(target.flightNumber);
  return {
    ...createRouteFields(search),
    departure_date: search.departureDate,
    outbound_carrier_code: airlineCode,
    outbound_flight_number: target.flightNumber.slice(airlineCode.length),
  };
}

export function createIgnavProvider(options: AdapterOptions & { apiKey: string }): FareProvider {
  const client = createProviderClient(
    PROVIDER_NAME,
    { timeoutMs: TIMEOUT_MS, ...options },
    { 'x-api-key': options.apiKey },
  );

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchOffers(search) {
      const { itineraries } = await client.requestJson({
        path: search.returnDate ? '/fares/round-trip' : '/fares/one-way',
        body: {
          ...createRouteFields(search),
          departure_date: search.departureDate,
          return_date: search.returnDate,
        },
        schema: z.object({ itineraries: z.array(z.unknown()) }),
      });
      return client
        .parseRows(itineraries, itinerarySchema)
        .flatMap((itinerary) => convertItineraryToOffer(itinerary, search) ?? []);
    },

    async fetchLowestPrices(range) {
      const { dates } = await client.requestJson({
        path: '/fares/cheapest-dates',
        body: {
          ...createRouteFields(range),
          departure_date_range: { start: range.startDate, end: range.endDate },
          stay_days: range.stayDayCount,
        },
        schema: z.object({ dates: z.array(z.unknown()) }),
      });
      return Object.fromEntries(
        client
          .parseRows(dates, dateRowSchema)
          .flatMap(({ departure_date: date, price }) =>
            price ? [[date, getPricePerPerson(price.amount, range.passengerCount)]] : [],
          ),
      );
    },

    async fetchBookingUrl(target, search) {
      const { booking_options: bookingOptions } = await client.requestJson({
        path: '/fares/booking-links',
        body: createBookingBody(target, search),
        schema: bookingResponseSchema,
      });
      // Each option is a separate purchase, so one that covers a single leg would sell half of a round trip.
      const requiredLegs = search.returnDate ? ['outbound', 'inbound'] : ['outbound'];
      const links = bookingOptions
        .filter(({ legs }) => requiredLegs.every((leg) => legs.includes(leg)))
        .flatMap((option) => option.links.filter((link) => link !== undefined));
      return (links.find(({ specificity }) => specificity === 'exact_flight') ?? links[0])?.url;
    },
  };
}
