import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Only the settings that the user has changed; the others follow the device. */
export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** The last good API response per query, for offline use. */
export const cachedResponses = sqliteTable('cached_responses', {
  cacheKey: text().primaryKey(),
  body: text().notNull(),
  storedAtMs: integer().notNull(),
});
