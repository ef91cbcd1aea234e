import { z } from 'zod';

export const MIN_HOTEL_QUERY_LENGTH = 2;

export const hotelSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().optional(),
  /** The lowest total for the requested stay, in `currency`. Present only when the search had dates. */
  price: z.number().optional(),
  currency: z.string().optional(),
});

export const hotelListSchema = z.object({ hotels: z.array(hotelSchema) });

export interface HotelSearchRequest {
  q: string;
  airportCode?: string;
  checkIn?: string;
  checkOut?: string;
}

export type Hotel = z.infer<typeof hotelSchema>;
