import { rotationSchema } from '@airport/domain/flights';
import { localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import { airportCodeSchema, createDepartureDateSchema, flightNumberSchema } from './parameter-schemas';
import type { RoutePlugin } from './route-context';

const deleteBodySchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,128}\]$/, 'Expected an Expo push token'),
  flightNumber: flightNumberSchema,
  originCode: airportCodeSchema,
  destinationCode: airportCodeSchema,
  departureDate: localDateSchema,
  rotation: rotationSchema,
});

export const subscriptionRoutes: RoutePlugin = async (server, { services, clock, createCaller }) => {
  const putBodySchema = deleteBodySchema.extend({
    departureDate: createDepartureDateSchema(clock),
    use24h: z.boolean(),
  });

  server.put('/subscriptions', { schema: { body: putBodySchema } }, async (request, reply) => {
    await services.subscriptions.putSubscription(request.body, createCaller(request));
    return reply.code(204).send();
  });

  server.delete('/subscriptions', { schema: { body: deleteBodySchema } }, async (request, reply) => {
    const { pushToken, ...flightKey } = request.body;
    await services.subscriptions.deleteSubscription(pushToken, flightKey);
    return reply.code(204).send();
  });
};
