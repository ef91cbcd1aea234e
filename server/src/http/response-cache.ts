import { SECOND_MS } from '@airport/domain/time';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { CacheEntry } from '../cache/cache-types';
import type { Clock } from '../clock';
import { sendEntry } from './send-entry';

/** Short, so that services still see each polled URL: a position request keeps its callsign in the next batch. */
const RETENTION_MS = 5 * SECOND_MS;
const MAX_URL_COUNT = 500;

export type SendCached = (reply: FastifyReply, entry: CacheEntry<object>) => FastifyReply;

/**
 * Answers a repeated URL with its last entry, as a CDN would, without validating or deriving it again.
 * Returns the function through which routes send a public entry.
 */
export function registerResponseCache(server: FastifyInstance, clock: Clock): SendCached {
  const entriesByUrl = new Map<string, CacheEntry<object>>();
  let clearAtMs = 0;

  // The request limit is an `onRequest` hook, so it has already been counted.
  server.addHook('preValidation', (request, reply, done) => {
    const nowMs = clock.getNowMs();
    if (nowMs >= clearAtMs) {
      entriesByUrl.clear();
      clearAtMs = nowMs + RETENTION_MS;
    }
    const entry = request.method === 'GET' ? entriesByUrl.get(request.url) : undefined;
    if (entry && entry.expiresAtMs > nowMs) sendEntry(reply, entry, nowMs, 'public');
    else done();
  });

  return (reply, entry) => {
    if (entriesByUrl.size < MAX_URL_COUNT) entriesByUrl.set(reply.request.url, entry);
    return sendEntry(reply, entry, clock.getNowMs(), 'public');
  };
}
