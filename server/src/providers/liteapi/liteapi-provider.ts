import { SECOND_MS } from '@airport/domain/time';
import { z } from 'zod';

import { optionalField } from '../optional-field';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import { BASE_CURRENCY, type HotelProvider } from '../provider-types';

const PROVIDER_NAME = 'liteapi';
/** A search and its pricing run in sequence, and the app waits 15 s for both. */
const TIMEOUT_MS = 7 * SECOND_MS;
const PRICING_TIMEOUT_SECONDS = 5;
const SEARCH_RADIUS_M = 30_000;
const MAX_HOTEL_COUNT = 10;
const NO_AVAILABILITY_CODE = 2001;

const rowsSchema = z.array(z.unknown()).nullable();

/** An empty result can be `data: []`, `data: null`, a total of 0, the no-availability error, or HTTP 204. */
const responseSchema = z.union([
  z.object({ data: rowsSchema }).transform(({ data }) => data ?? []),
  z
    .union([
      z.object({ total: z.literal(0) }),
      z.object({ error: z.object({ code: z.literal(NO_AVAILABILITY_CODE) }) }),
      z.undefined(),
    ])
    .transform(() => []),
]);

const hotelRowSchema = z.object({
  id: z.string(),
  name: z.string().trim().nonempty(),
  address: optionalField(z.string().trim()),
  city: optionalField(z.string().trim()),
  deletedAt: optionalField(z.string()),
});

const priceRowSchema = z.object({ hotelId: z.string(), price: z.number().positive() });

export function createLiteApiProvider(options: AdapterOptions & { apiKey: string }): HotelProvider {
  const client = createProviderClient(
    PROVIDER_NAME,
    { timeoutMs: TIMEOUT_MS, ...options },
    { 'x-api-key': options.apiKey },
  );

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchHotels(name, { lat, lon }) {
      const rows = await client.requestJson({
        path: '/data/hotels',
        query: {
          hotelName: name,
          latitude: String(lat),
          longitude: String(lon),
          radius: String(SEARCH_RADIUS_M),
          limit: String(MAX_HOTEL_COUNT),
        },
        schema: responseSchema,
      });
      return client
        .parseRows(rows, hotelRowSchema)
        .filter((row) => !row.deletedAt)
        .map((row) => ({
          id: row.id,
          name: row.name,
          address: [row.address, row.city].filter(Boolean).join(', ') || undefined,
        }));
    },

    async fetchPrices(hotelIds, { checkIn, checkOut }) {
      const rows = await client.requestJson({
        path: '/hotels/min-rates',
        body: {
          hotelIds,
          checkin: checkIn,
          checkout: checkOut,
          occupancies: [{ adults: 2 }],
          currency: BASE_CURRENCY,
          guestNationality: 'US',
          timeout: PRICING_TIMEOUT_SECONDS,
        },
        schema: responseSchema,
      });
      return Object.fromEntries(
        client.parseRows(rows, priceRowSchema).map(({ hotelId, price }) => [hotelId, price]),
      );
    },
  };
}
