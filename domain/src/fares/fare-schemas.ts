import { z } from 'zod';

import { instantSchema, localDateSchema } from '../time';

/** Its instants carry the airport's UTC offset, so their first 16 characters are the local date and time. */
export const fareOfferSchema = z.object({
  id: z.string(),
  airline: z.string(),
  airlineCode: z.string().optional(),
  from: z.string(),
  to: z.string(),
  depart: instantSchema,
  arrive: instantSchema.optional(),
  /** The departure of the return flight. */
  return: instantSchema.optional(),
  /** Per person, in `currency`. */
  price: z.number(),
  currency: z.string(),
  /** Of the outbound journey, like `durationMinutes`. */
  stops: z.number().int(),
  durationMinutes: z.number().optional(),
  returnStops: z.number().int().optional(),
  bookUrl: z.url({ protocol: /^https?$/ }),
});

export const fareResultsSchema = z.object({
  /** Sorted by price. */
  offers: z.array(fareOfferSchema),
  searchUrl: z.url({ protocol: /^https$/ }),
  fetchedAt: instantSchema,
});

export const nearbyFaresSchema = z.object({
  /** Seven consecutive dates, none in the past. `price` is per person, and null when no fare is known. */
  dates: z.array(
    z.object({
      departureDate: localDateSchema,
      returnDate: localDateSchema.optional(),
      price: z.number().nullable(),
    }),
  ),
  currency: z.string(),
  fetchedAt: instantSchema,
});

export type FareOffer = z.infer<typeof fareOfferSchema>;
export type FareResults = z.infer<typeof fareResultsSchema>;
export type NearbyFares = z.infer<typeof nearbyFaresSchema>;
