import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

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

/** One row per flight that has a subscription. */
export const watchedFlights = pgTable(
  'watched_flights',
  {
    id: text('id').primaryKey(),
    flightNumber: text('flight_number').notNull(),
    originCode: text('origin_code').notNull(),
    destinationCode: text('destination_code').notNull(),
    departureDate: date('departure_date').notNull(),
    /** What subscribers were last told. Null before the first observation. */
    announcedState: json('announced_state'),
    /** When the data of the last observation was fetched. */
    observedAt: timestamp('observed_at', { withTimezone: true }),
    isOnBoard: boolean('is_on_board').notNull().default(false),
    nextCheckAt: timestamp('next_check_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    index('watched_flights_departure_date_index').on(table.departureDate),
    index('watched_flights_next_check_at_index').on(table.nextCheckAt),
    index('watched_flights_expires_at_index').on(table.expiresAt),
  ],
);

/** The only table that holds push tokens. Jobs refer to a subscription by its id. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    flightId: text('flight_id')
      .notNull()
      .references(() => watchedFlights.id, { onDelete: 'cascade' }),
    pushToken: text('push_token').notNull(),
    use24h: boolean('use_24h').notNull(),
  },
  (table) => [
    unique('subscriptions_token_flight_unique').on(table.pushToken, table.flightId),
    index('subscriptions_flight_id_index').on(table.flightId),
  ],
);
