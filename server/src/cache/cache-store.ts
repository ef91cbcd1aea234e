import { eq, lte } from 'drizzle-orm';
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
  return {
    async readEntry(key, schema) {
      try {
        const [row] = await database.select().from(cacheEntries).where(eq(cacheEntries.key, key));
        if (!row) return undefined;
        const value = schema.parse(row.value);
        return { value, fetchedAtMs: row.fetchedAt.getTime(), expiresAtMs: row.expiresAt.getTime() };
      } catch (error) {
        logger.warn({ err: error, key }, 'Cache read failed');
        return undefined;
      }
    },

    async writeEntry(key, { value, fetchedAtMs, expiresAtMs }) {
      const columns = { value, fetchedAt: new Date(fetchedAtMs), expiresAt: new Date(expiresAtMs) };
      try {
        await database
          .insert(cacheEntries)
          .values({ key, ...columns })
          .onConflictDoUpdate({
            target: cacheEntries.key,
            set: columns,
            setWhere: lte(cacheEntries.fetchedAt, columns.fetchedAt),
          });
      } catch (error) {
        logger.warn({ err: error, key }, 'Cache write failed');
      }
    },
  };
}
