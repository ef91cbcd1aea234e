import {
  createFareSearchSchema,
  createLiveSearchUrl,
  type FareResults,
  type FareSearch,
  MAX_PASSENGER_COUNT,
} from '@airport/domain/fares';
import { getAirlineCode } from '@airport/domain/flights';
import { localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import { sendEntry } from '../http/send-entry';
import { optionalField } from '../providers/optional-field';
import type { ProviderOffer } from '../providers/provider-types';
import type { OfferList } from '../services/fare-service';
import { airportCodeSchema, flightNumberSchema } from './parameter-schemas';
import type { RoutePlugin } from './route-context';

/** A browser opens this route, so it requires only what the live search needs. */
const bookingQuerySchema = z.object({
  originCode: airportCodeSchema,
  destinationCode: airportCodeSchema,
  departureDate: localDateSchema,
  returnDate: localDateSchema.optional(),
  passengerCount: z.coerce.number().int().min(1).max(MAX_PASSENGER_COUNT).default(1),
  offerId: optionalField(z.string().regex(/^[!-~]{1,512}$/)),
  airlineCode: optionalField(z.string().regex(/^[A-Z0-9]{2}$/)),
  flightNumber: optionalField(flightNumberSchema),
});

function createBookUrl(serverUrl: string, search: FareSearch, { id, airlineCode }: ProviderOffer): string {
  const parameters = Object.entries({ offerId: id, airlineCode, ...search })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return `${serverUrl}/fares/book?${new URLSearchParams(parameters).toString()}`;
}

function addBookUrls(offerList: OfferList, search: FareSearch, serverUrl: string): FareResults {
  const offers = offerList.offers.map((offer) => ({
    ...offer,
    bookUrl: createBookUrl(serverUrl, search, offer),
  }));
  return { ...offerList, offers };
}

export const fareRoutes: RoutePlugin = async (
  server,
  { services, settings, clock, createCaller, sendCached },
) => {
  const searchSchema = createFareSearchSchema(() => clock.getNowMs());
  const publicUrl = settings.publicUrl?.replace(/\/$/, '');

  server.get('/fares', { schema: { querystring: searchSchema } }, async (request, reply) => {
    const entry = await services.fares.searchFares(request.query, createCaller(request));
    const serverUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    const resultsEntry = { ...entry, value: addBookUrls(entry.value, request.query, serverUrl) };
    // The client controls the Host header, so a shared cache must not store links that are built from it.
    return publicUrl
      ? sendCached(reply, resultsEntry)
      : sendEntry(reply, resultsEntry, clock.getNowMs(), 'private');
  });

  server.get('/fares/nearby-dates', { schema: { querystring: searchSchema } }, async (request, reply) => {
    const entry = await services.fares.getNearbyFares(request.query, createCaller(request));
    return sendCached(reply, entry);
  });

  server.get('/fares/book', { schema: { querystring: bookingQuerySchema } }, async (request, reply) => {
    const { offerId, flightNumber, airlineCode, ...search } = request.query;
    const flightTarget = flightNumber ? { flightNumber } : undefined;
    const target = offerId ? { offerId } : flightTarget;
    const sellerUrl =
      target && searchSchema.safeParse(search).success
        ? await services.fares.findSellerUrl(target, search, createCaller(request))
        : undefined;
    const liveSearchUrl = createLiveSearchUrl(
      search,
      flightNumber ? getAirlineCode(flightNumber) : airlineCode,
    );
    // `URL` percent-encodes the characters that are invalid in a header.
    return reply.header('cache-control', 'no-store').redirect(new URL(sellerUrl ?? liveSearchUrl).href);
  });
};
