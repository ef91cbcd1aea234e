import { DAY_MS, MINUTE_MS } from '@airport/domain/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Caller } from '../cache/cache-types';
import type { ServerSettings } from '../dependencies';
import { RateLimitError } from '../errors';

/**
 * Hundreds of phones share one address on airport Wi-Fi, so requests are limited loosely, and cache misses,
 * which cost provider quota, tightly. Returns the function that gives a request its cache-miss limit.
 */
export async function registerRateLimits(
  server: FastifyInstance,
  { rateLimitPerMinute, cacheMissLimitPerMinute, cacheMissLimitPerDay }: ServerSettings,
): Promise<(request: FastifyRequest) => Caller> {
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    // A CDN would replay one client's counters to every other.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, ttl }) =>
      new RateLimitError(`Too many requests (limitPerMinute=${max})`, ttl),
  });
  // Within the first limit alone, one address could spend a daily quota in an hour.
  const missLimiters = [
    server.createRateLimit({ max: cacheMissLimitPerMinute, timeWindow: MINUTE_MS }),
    server.createRateLimit({ max: cacheMissLimitPerDay, timeWindow: DAY_MS }),
  ];

  return (request) => ({
    id: request.ip,
    quotaShare: 'general',
    async countCacheMiss() {
      for (const countMiss of missLimiters) {
        const limit = await countMiss(request);
        if (!limit.isAllowed && limit.isExceeded) {
          throw new RateLimitError(
            `Too many uncached requests (limit=${limit.max}, windowMs=${limit.timeWindow})`,
            limit.ttl,
          );
        }
      }
    },
  });
}
