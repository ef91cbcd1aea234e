import { HOME_AIRPORT } from '@airport/domain/airports';
import { parseFlightNumber } from '@airport/domain/flights';
import { convertToLocalDate, getDaysBetween, localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import { sendCached } from '../http/send-cached';
import type { RoutePlugin } from './route-context';

/** The range of the provider's plan. */
const MAX_LOOKUP_DAY_COUNT = 365;

const flightNumberSchema = z
  .string()
  .max(32)
  .transform(parseFlightNumber)
  .pipe(z.string('Expected a flight number such as AA943'));

/** Empty for a leg whose airport the feed does not know. */
const airportCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^([A-Z0-9]{3})?$/, 'Expected an IATA airport code');

export const flightRoutes: RoutePlugin = async (server, { services, clock, createCaller }) => {
  function isInLookupRange(date: string): boolean {
    const todayDate = convertToLocalDate(clock.getNowMs(), HOME_AIRPORT.tz);
    return Math.abs(getDaysBetween(todayDate, date)) <= MAX_LOOKUP_DAY_COUNT;
  }

  const lookupQuerySchema = z.object({
    flightNumber: flightNumberSchema,
    departureDate: localDateSchema.pipe(
      z.string().refine(isInLookupRange, `Expected a date within ${MAX_LOOKUP_DAY_COUNT} days of today`),
    ),
    originCode: airportCodeSchema.optional(),
    destinationCode: airportCodeSchema.optional(),
  });

  server.get('/flights', async (_request, reply) =>
    sendCached(reply, await services.board.getBoard(), clock.getNowMs()),
  );

  server.get('/flights/lookup', { schema: { querystring: lookupQuerySchema } }, async (request, reply) => {
    const entry = await services.lookup.lookUpFlight(request.query, createCaller(request));
    return sendCached(reply, entry, clock.getNowMs());
  });
};
