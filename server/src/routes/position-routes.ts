import { z } from 'zod';

import { HttpError } from '../errors';
import type { RoutePlugin } from './route-context';

const positionQuerySchema = z.object({
  callsign: z
    .string()
    .regex(/^[A-Za-z0-9]{2,8}$/, 'Expected 2 to 8 letters or digits')
    .toUpperCase(),
});

export const positionRoutes: RoutePlugin = async (server, { services, createCaller, sendCached }) => {
  server.get('/positions', { schema: { querystring: positionQuerySchema } }, async (request, reply) => {
    const { callsign } = request.query;
    const { value, ...times } = await services.positions.getPosition(callsign, createCaller(request));
    if (!value) throw new HttpError(404, 'position_not_found', `No position is known (callsign=${callsign})`);
    return sendCached(reply, { value, ...times });
  });
};
