import { z } from 'zod';

import { coordinatesSchema } from '../geography';

export const PLACE_CATEGORIES = ['food', 'beaches', 'sights', 'shopping', 'history'] as const;

export const placeSchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().min(1),
  category: z.enum(PLACE_CATEGORIES),
  island: z.enum(['St. Thomas', 'St. John', 'Water Island', 'Hassel Island']),
  ...coordinatesSchema.shape,
  /** One line for a list row. */
  summary: z.string().min(1).max(40),
  description: z.string().min(1),
  /** Clock times are written `{HH:mm}`, and displayed in the user's format. */
  hours: z.string().min(1).optional(),
  /** Set when the taxi tariff names the place or its neighborhood. */
  taxiDestinationId: z.string().optional(),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceCategory = Place['category'];
