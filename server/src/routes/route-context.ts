import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Caller } from '../cache/cache-types';
import type { Clock } from '../clock';
import type { ServerSettings } from '../dependencies';
import type { SendCached } from '../http/response-cache';
import type { Services } from '../services/create-services';

export interface RouteContext {
  services: Services;
  settings: ServerSettings;
  clock: Clock;
  /** Returns a caller that is subject to the cache-miss limit of the request's address. */
  createCaller(request: FastifyRequest): Caller;
  sendCached: SendCached;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteContext>;
