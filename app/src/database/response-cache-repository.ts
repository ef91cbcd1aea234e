import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from './open-database';
import { cachedResponses } from './schema';

const MAX_CACHED_RESPONSE_COUNT = 200;
/** Offline use depends on these, so no number of newer flight lookups evicts them. */
const PINNED_CACHE_KEYS = ['board', 'rates'];

const storedKeysByDatabase = new WeakMap<Database, Set<string>>();

/**
 * TanStack Query asks for initial data on every render until it has some, and a trip has a query per flight. With
 * the keys in memory, a miss runs no SQL. The set can still contain evicted keys.
 */
function getStoredKeys(database: Database): Set<string> {
  let storedKeys = storedKeysByDatabase.get(database);
  if (!storedKeys) {
    const rows = database.select({ cacheKey: cachedResponses.cacheKey }).from(cachedResponses).all();
    storedKeys = new Set(rows.map((row) => row.cacheKey));
    storedKeysByDatabase.set(database, storedKeys);
  }
  return storedKeys;
}

/** Returns undefined for a missing or corrupt entry, which the next successful request replaces. */
export function getCachedResponse<Body>(
  database: Database,
  cacheKey: string,
  schema: z.ZodType<Body>,
): Body | undefined {
  try {
    if (!getStoredKeys(database).has(cacheKey)) return undefined;
    const row = database.select().from(cachedResponses).where(eq(cachedResponses.cacheKey, cacheKey)).get();
    return row && schema.parse(JSON.parse(row.body));
  } catch (error) {
    console.warn(`Cached response is unreadable (cacheKey=${cacheKey})`, error);
    return undefined;
  }
}

/** Never throws: a full disk must not hide a response that has just arrived. */
export function saveCachedResponse(database: Database, cacheKey: string, body: unknown): void {
  const fields = { body: JSON.stringify(body), storedAtMs: Date.now() };
  const newestKeys = database
    .select({ cacheKey: cachedResponses.cacheKey })
    .from(cachedResponses)
    .orderBy(desc(cachedResponses.storedAtMs))
    .limit(MAX_CACHED_RESPONSE_COUNT);
  try {
    database.transaction((transaction) => {
      transaction
        .insert(cachedResponses)
        .values({ cacheKey, ...fields })
        .onConflictDoUpdate({ target: cachedResponses.cacheKey, set: fields })
        .run();
      transaction
        .delete(cachedResponses)
        .where(
          and(
            notInArray(cachedResponses.cacheKey, PINNED_CACHE_KEYS),
            notInArray(cachedResponses.cacheKey, newestKeys),
          ),
        )
        .run();
    });
    getStoredKeys(database).add(cacheKey);
  } catch (error) {
    console.warn(`Response could not be cached (cacheKey=${cacheKey})`, error);
  }
}
