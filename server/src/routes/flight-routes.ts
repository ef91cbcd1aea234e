import { z } from 'zod';

import { airportCodeSchema, createDepartureDateSchema, flightNumberSchema } from './parameter-schemas';
import type { RoutePlugin } from './route-context';

export const flightRoutes: RoutePlugin = async (server, { services, clock, createCaller, sendCached }) => {
  const lookupQuerySchema = z.object({
    flightNumber: flightNumberSchema,
    departureDate: createDepartureDateSchema(clock),
    originCode: airportCodeSchema.optional(),
    destinationCode: airportCodeSchema.optional(),
  });

  server.get('/flights', async (_request, reply) => sendCached(reply, await services.board.getBoard()));

  server.get('/flights/lookup', { schema: { querystring: lookupQuerySchema } }, async (request, reply) => {
    const entry = await services.lookup.lookUpFlight(request.query, createCaller(request));
    return sendCached(reply, entry);
  });
};
