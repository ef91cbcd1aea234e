import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

// Dates are `YYYY-MM-DD`. Times of trip items are `YYYY-MM-DDTHH:mm`, local to the zone stored beside them.

export const trips = sqliteTable('trips', {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  createdAt: text().notNull(),
  /** Whether all of the trip's flights are subscribed to notifications. */
  isFollowed: integer({ mode: 'boolean' }).notNull().default(false),
  /** Travel time to the home airport, for the "Leave by" reminder. */
  airportTravelMinutes: integer().notNull().default(30),
});

const tripItemColumns = {
  id: text().primaryKey(),
  tripId: text()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' }),
  confirmation: text(),
};

export const flightSegments = sqliteTable(
  'flight_segments',
  {
    ...tripItemColumns,
    number: text().notNull(),
    airline: text().notNull(),
    from: text().notNull(),
    fromCity: text().notNull(),
    depart: text().notNull(),
    departTimeZone: text().notNull(),
    to: text().notNull(),
    toCity: text().notNull(),
    arrive: text().notNull(),
    arriveTimeZone: text().notNull(),
    checkInUrl: text(),
    /** 2 for the number's second flight on this route and date, and so on. */
    rotation: integer(),
  },
  (table) => [index('flight_segments_trip_id').on(table.tripId)],
);

export const hotelStays = sqliteTable(
  'hotel_stays',
  {
    ...tripItemColumns,
    hotelName: text().notNull(),
    address: text(),
    checkIn: text().notNull(),
    checkOut: text().notNull(),
    hotelRef: text(),
  },
  (table) => [index('hotel_stays_trip_id').on(table.tripId)],
);

export const carRentals = sqliteTable(
  'car_rentals',
  {
    ...tripItemColumns,
    company: text().notNull(),
    pickupPlace: text().notNull(),
    pickupAt: text().notNull(),
    pickupTimeZone: text().notNull(),
    dropoffPlace: text().notNull(),
    dropoffAt: text().notNull(),
    dropoffTimeZone: text().notNull(),
  },
  (table) => [index('car_rentals_trip_id').on(table.tripId)],
);

export const packingLists = sqliteTable('packing_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
  tripId: text().references(() => trips.id, { onDelete: 'set null' }),
  createdAt: text().notNull(),
});

export const packingItems = sqliteTable(
  'packing_items',
  {
    id: text().primaryKey(),
    listId: text()
      .notNull()
      .references(() => packingLists.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    checked: integer({ mode: 'boolean' }).notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [index('packing_items_list_id').on(table.listId)],
);

export const clockCities = sqliteTable('clock_cities', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** Tells apart cities of one name: "Oregon, United States". */
  region: text().notNull(),
  tz: text().notNull(),
  sortOrder: integer().notNull(),
});

/** Flights followed on their own, outside a trip. */
export const followedFlights = sqliteTable('followed_flights', {
  flightId: text().primaryKey(),
  createdAt: text().notNull(),
});

/** The subscriptions that this phone has sent, which the server may hold. Not part of a backup. */
export const sentSubscriptions = sqliteTable(
  'confirmed_subscriptions',
  {
    flightId: text().notNull(),
    pushToken: text().notNull(),
    use24h: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.flightId, table.pushToken] })],
);
