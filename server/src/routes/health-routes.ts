import type { RoutePlugin } from './route-context';

export const healthRoutes: RoutePlugin = async (server, { services }) => {
  // The status is 200 even without the database: the board is still served, so the instance must keep its traffic.
  server.get('/health', async (_request, reply) =>
    reply.header('cache-control', 'no-store').send(await services.health.readHealth()),
  );
};
