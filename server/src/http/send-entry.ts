import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { SECOND_MS } from '@airport/domain/time';
import type { FastifyReply } from 'fastify';

import type { CacheEntry } from '../cache/cache-types';

/** A smaller body fits in one TCP segment, so compression saves nothing. */
const MIN_GZIP_BYTES = 1400;
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

interface EncodedBody {
  identity: Buffer;
  gzip: Buffer | undefined;
  entityTag: string;
}

/** Keyed by the cached value, so a body is encoded once per refresh and is freed with its entry. */
const encodedBodies = new WeakMap<object, EncodedBody>();

function getEncodedBody(value: object): EncodedBody {
  let body = encodedBodies.get(value);
  if (!body) {
    const identity = Buffer.from(JSON.stringify(value));
    const gzip = identity.length >= MIN_GZIP_BYTES ? gzipSync(identity) : undefined;
    body = { identity, gzip, entityTag: `"${createHash('sha1').update(identity).digest('base64url')}"` };
    encodedBodies.set(value, body);
  }
  return body;
}

/** Sends `entry.value` as JSON, with an ETag and the remaining TTL as `max-age`. */
export function sendEntry(
  reply: FastifyReply,
  entry: CacheEntry<object>,
  nowMs: number,
  visibility: 'public' | 'private',
): FastifyReply {
  const { identity, gzip, entityTag } = getEncodedBody(entry.value);
  const { 'if-none-match': ifNoneMatch, 'accept-encoding': acceptEncoding = '' } = reply.request.headers;
  const maxAgeSeconds = Math.max(0, Math.floor((entry.expiresAtMs - nowMs) / SECOND_MS));

  reply
    // The tag is weak because both encodings share it.
    .header('etag', `W/${entityTag}`)
    .header('cache-control', `${visibility}, max-age=${maxAgeSeconds}`)
    .header('vary', 'accept-encoding');
  if (ifNoneMatch?.includes(entityTag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  if (gzip && ACCEPTS_GZIP_PATTERN.test(acceptEncoding))
    return reply.header('content-encoding', 'gzip').send(gzip);
  return reply.send(identity);
}
