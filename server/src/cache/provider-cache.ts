import { MINUTE_MS, SECOND_MS } from '@airport/domain/time';
import { LRUCache } from 'lru-cache';

import type { ServerDependencies } from '../dependencies';
import { QuotaError, RateLimitError } from '../errors';
import { createCacheStore } from './cache-store';
import type { CacheEntry, CacheQuery, Caller } from './cache-types';

const DEFAULT_REFRESH_WAIT_MS = 3 * SECOND_MS;
// An entry takes several times its JSON length in memory. An evicted one is read back from PostgreSQL.
const MAX_ENTRY_COUNT = 2000;
const MAX_TOTAL_JSON_LENGTH = 4 * 1024 * 1024;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface ProviderCache {
  /** Returns a fresh value, else the last good one. Rejects only when there is none. */
  readEntry<Value extends object>(query: CacheQuery<Value>, caller: Caller): Promise<CacheEntry<Value>>;
  /** Returns what this instance has in memory, expired or not, without I/O. */
  peekEntry<Value extends object>(query: CacheQuery<Value>): CacheEntry<Value> | undefined;
}

interface Failure {
  error: unknown;
  retryDelayMs: number;
  retryAtMs: number;
}

function isCallerSpecific(error: unknown): boolean {
  return error instanceof RateLimitError || error instanceof QuotaError;
}

/** Resolves to undefined if `promise` is still pending after `timeoutMs`. */
function waitAtMost<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** An in-memory LRU over a PostgreSQL table, in front of every provider. */
export function createProviderCache(dependencies: ServerDependencies): ProviderCache {
  const { clock, settings } = dependencies;
  const store = createCacheStore(dependencies);
  const entries = new LRUCache<string, CacheEntry<object>>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_JSON_LENGTH,
    sizeCalculation: (entry) => JSON.stringify(entry.value).length,
  });
  const failures = new LRUCache<string, Failure>({ max: MAX_ENTRY_COUNT });
  const pendingRefreshes = new Map<string, { callerId: string; promise: Promise<CacheEntry<object>> }>();

  function peekEntry<Value extends object>(query: CacheQuery<Value>): CacheEntry<Value> | undefined {
    const entry = entries.get(query.key) as CacheEntry<Value> | undefined;
    const isTooOld = entry && clock.getNowMs() - entry.fetchedAtMs > (query.maxAgeMs ?? Infinity);
    return isTooOld ? undefined : entry;
  }

  function findFreshEntry<Value extends object>(query: CacheQuery<Value>): CacheEntry<Value> | undefined {
    const entry = peekEntry(query);
    const isFresh =
      entry && entry.expiresAtMs > clock.getNowMs() && (query.isSufficient?.(entry.value) ?? true);
    return isFresh ? entry : undefined;
  }

  /** Without a backoff, every client request during an outage would spend quota on a provider request. */
  function recordFailure(key: string, error: unknown): void {
    const previousDelayMs = failures.get(key)?.retryDelayMs ?? 0;
    const retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, previousDelayMs * 2 || FIRST_RETRY_DELAY_MS);
    failures.set(key, { error, retryDelayMs, retryAtMs: clock.getNowMs() + retryDelayMs });
  }

  async function fetchEntry<Value extends object>(
    query: CacheQuery<Value>,
    caller: Caller,
  ): Promise<CacheEntry<Value>> {
    await caller.countCacheMiss?.();
    const value = await query.quota.runRequest(caller.quotaShare, () =>
      query.fetchValue(peekEntry(query)?.value),
    );
    const fetchedAtMs = clock.getNowMs();
    const entry = { value, fetchedAtMs, expiresAtMs: fetchedAtMs + query.getTtlMs(value, fetchedAtMs) };
    entries.set(query.key, entry);
    failures.delete(query.key);
    await store.writeEntry(query.key, entry);
    return entry;
  }

  async function refreshEntry<Value extends object>(
    query: CacheQuery<Value>,
    caller: Caller,
  ): Promise<CacheEntry<Value>> {
    const failure = failures.get(query.key);
    if (failure && failure.retryAtMs > clock.getNowMs()) throw failure.error;

    // Another instance, or this one before a restart, can have stored a newer value.
    const storedEntry = await store.readEntry(query.key, query.schema);
    if (storedEntry && storedEntry.fetchedAtMs > (peekEntry(query)?.fetchedAtMs ?? 0)) {
      entries.set(query.key, storedEntry);
    }

    try {
      return findFreshEntry(query) ?? (await fetchEntry(query, caller));
    } catch (error) {
      if (!isCallerSpecific(error)) recordFailure(query.key, error);
      throw error;
    }
  }

  /** Concurrent misses of one key share one refresh. */
  async function joinRefresh<Value extends object>(
    query: CacheQuery<Value>,
    caller: Caller,
  ): Promise<CacheEntry<Value>> {
    const pendingRefresh = pendingRefreshes.get(query.key);
    if (!pendingRefresh) {
      const promise = refreshEntry(query, caller).finally(() => pendingRefreshes.delete(query.key));
      pendingRefreshes.set(query.key, { callerId: caller.id, promise });
      return promise;
    }
    try {
      return (await pendingRefresh.promise) as CacheEntry<Value>;
    } catch (error) {
      // The limits of the caller that started the refresh do not apply to this one.
      if (isCallerSpecific(error) && pendingRefresh.callerId !== caller.id) return joinRefresh(query, caller);
      throw error;
    }
  }

  async function readEntry<Value extends object>(
    query: CacheQuery<Value>,
    caller: Caller,
  ): Promise<CacheEntry<Value>> {
    const freshEntry = findFreshEntry(query);
    if (freshEntry) return freshEntry;

    const refresh = joinRefresh(query, caller);
    try {
      const refreshedEntry = await waitAtMost(refresh, settings.refreshWaitMs ?? DEFAULT_REFRESH_WAIT_MS);
      return refreshedEntry ?? peekEntry(query) ?? (await refresh);
    } catch (error) {
      const lastGoodEntry = peekEntry(query);
      if (lastGoodEntry) return lastGoodEntry;
      throw error;
    }
  }

  return { readEntry, peekEntry };
}
