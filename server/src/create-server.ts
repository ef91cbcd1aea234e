import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { startDailyPruning } from './database/prune-database';
import type { ServerDependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/handle-error';
import { registerRateLimits } from './http/rate-limits';
import { registerResponseCache } from './http/response-cache';
import { startNotificationWorkers } from './notifications/notification-workers';
import { fareRoutes } from './routes/fare-routes';
import { flightRoutes } from './routes/flight-routes';
import { healthRoutes } from './routes/health-routes';
import { positionRoutes } from './routes/position-routes';
import { subscriptionRoutes } from './routes/subscription-routes';
import { travelRoutes } from './routes/travel-routes';
import { createServices } from './services/create-services';

const ROUTE_PLUGINS = [
  flightRoutes,
  positionRoutes,
  travelRoutes,
  fareRoutes,
  subscriptionRoutes,
  healthRoutes,
];
const MAX_REQUEST_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Node closes idle connections only once, so one that was busy then would delay shutdown by its keep-alive. */
function closeIdleConnectionsUntilClosed({ server: httpServer }: FastifyInstance): void {
  if (!httpServer.listening) return;
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  httpServer.once('close', () => clearInterval(timer));
}

/** Assembles the server without listening. The caller owns the database connection and the job queue. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { settings, clock, jobQueue } = dependencies;
  const logger: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance: logger,
    // A request log would record which address follows which flight.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);

  const createCaller = await registerRateLimits(server, settings);
  const sendCached = registerResponseCache(server, clock);
  const services = createServices(dependencies);
  for (const routePlugin of ROUTE_PLUGINS)
    server.register(routePlugin, { services, settings, clock, createCaller, sendCached });

  const stopPruning = await startDailyPruning(dependencies);
  server.addHook('preClose', async () => closeIdleConnectionsUntilClosed(server));
  server.addHook('onClose', async () => stopPruning());
  if (jobQueue) {
    const stopWorkers = startNotificationWorkers({ ...dependencies, jobQueue, services });
    server.addHook('onClose', async () => stopWorkers());
  }
  return server;
}
