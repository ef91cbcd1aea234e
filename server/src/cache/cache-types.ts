import type { z } from 'zod';

import type { ProviderQuota, QuotaShare } from './provider-quota';

export interface CacheEntry<Value> {
  /** Shared between callers, so it must not be mutated. */
  value: Value;
  fetchedAtMs: number;
  expiresAtMs: number;
}

/** Describes one cached value and how to fetch it. */
export interface CacheQuery<Value extends object> {
  /** Starts with the feed's name and holds every normalized parameter: `legs:AA943:2027-01-10`. */
  key: string;
  /** Validates a stored row, which another version of the server can have written. */
  schema: z.ZodType<Value>;
  quota: ProviderQuota;
  getTtlMs(value: Value, nowMs: number): number;
  /** A last good value older than this is not served. By default there is no limit. */
  maxAgeMs?: number;
  /** Makes one provider request. */
  fetchValue(previousValue: Value | undefined): Promise<Value>;
  /** Returns false to refresh a value before it expires. */
  isSufficient?(value: Value): boolean;
}

/** On whose account a cache miss is made. */
export interface Caller {
  /** Equal for callers that are subject to the same limits. */
  id: string;
  quotaShare: QuotaShare;
  /** Counts a cache miss, and rejects with a `RateLimitError` when there are too many. */
  countCacheMiss?(): Promise<void>;
}

/** For background jobs and for feeds with a fixed key, whose TTL already bounds their cost. */
export function createInternalCaller(quotaShare: QuotaShare): Caller {
  return { id: quotaShare, quotaShare };
}
