import { date, index, integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const cacheEntries = pgTable(
  'cache_entries',
  {
    key: text('key').primaryKey(),
    value: json('value').notNull(),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('cache_entries_fetched_at_index').on(table.fetchedAt)],
);

export const providerUsage = pgTable(
  'provider_usage',
  {
    provider: text('provider').notNull(),
    utcDate: date('utc_date').notNull(),
    share: text('share').notNull(),
    requestCount: integer('request_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.utcDate, table.share] })],
);

export const providerStates = pgTable('provider_states', {
  provider: text('provider').primaryKey(),
  lastSuccessAt: timestamp('last_success_at', { withTimezone: true }),
  pausedUntil: timestamp('paused_until', { withTimezone: true }),
});
