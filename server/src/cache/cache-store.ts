import { eq, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { cacheEntries } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import type { CacheEntry } from './cache-types';

/** The PostgreSQL tier. Its failures are logged and never thrown, because the memory tier works without it. */
export interface CacheStore {
  readEntry<Value>(key: string, schema: z.ZodType<Value>): Promise<CacheEntry<Value> | undefined>;
  writeEntry(key: string, entry: CacheEntry<object>): Promise<void>;
}

export function createCacheStore({ database, logger }: ServerDependencies): CacheStore {
  // Prepared, because building a query costs more CPU time than sending it.
  const selectEntry = database
    .select()
    .from(cacheEntries)
    .where(eq(cacheEntries.key, sql.placeholder('key')))
    .prepare('select_cache_entry');
  const upsertEntry = database
    .insert(cacheEntries)
    .values({
      key: sql.placeholder('key'),
      value: sql.placeholder('value'),
      fetchedAt: sql.placeholder('fetchedAt'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: cacheEntries.key,
      set: {
        value: sql`excluded.value`,
        fetchedAt: sql`excluded.fetched_at`,
        expiresAt: sql`excluded.expires_at`,
      },
      setWhere: lte(cacheEntries.fetchedAt, sql`excluded.fetched_at`),
    })
    .prepare('upsert_cache_entry');

  return {
    async readEntry(key, schema) {
      try {
        const [row] = await selectEntry.execute({ key });
        if (!row) return undefined;
        const value = schema.parse(row.value);
        return { value, fetchedAtMs: row.fetchedAt.getTime(), expiresAtMs: row.expiresAt.getTime() };
      } catch (error) {
        logger.warn({ err: error, key }, 'Cache read failed');
        return undefined;
      }
    },

    async writeEntry(key, { value, fetchedAtMs, expiresAtMs }) {
      try {
        await upsertEntry.execute({
          key,
          value,
          fetchedAt: new Date(fetchedAtMs),
          expiresAt: new Date(expiresAtMs),
        });
      } catch (error) {
        logger.warn({ err: error, key }, 'Cache write failed');
      }
    },
  };
}
