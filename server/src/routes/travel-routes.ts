import { type Airport, findAirport, HOME_AIRPORT } from '@airport/domain/airports';
import { MIN_HOTEL_QUERY_LENGTH } from '@airport/domain/hotels';
import { localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import type { RoutePlugin } from './route-context';

const MAX_HOTEL_QUERY_LENGTH = 200;

/** Phones type a typographic apostrophe, and hotel names have the ASCII one. */
function normalizeHotelName(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

const hotelQuerySchema = z.object({
  q: z
    .string()
    .transform(normalizeHotelName)
    .pipe(z.string().min(MIN_HOTEL_QUERY_LENGTH).max(MAX_HOTEL_QUERY_LENGTH)),
  airportCode: z
    .string()
    .default(HOME_AIRPORT.code)
    .transform(findAirport)
    .pipe(z.custom<Airport>((airport) => airport !== undefined, 'Expected a known IATA airport code')),
  checkIn: localDateSchema.optional(),
  checkOut: localDateSchema.optional(),
});

export const travelRoutes: RoutePlugin = async (server, { services, createCaller, sendCached }) => {
  server.get('/rates', async (_request, reply) => sendCached(reply, await services.rates.getRates()));

  server.get('/weather', async (_request, reply) => sendCached(reply, await services.weather.getWeather()));

  server.get('/hotels', { schema: { querystring: hotelQuerySchema } }, async (request, reply) => {
    const { q: name, airportCode: airport, ...stay } = request.query;
    const entry = await services.hotels.searchHotels({ name, airport, ...stay }, createCaller(request));
    return sendCached(reply, entry);
  });
};
