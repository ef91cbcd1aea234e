import { z } from 'zod';

import { instantSchema, localDateSchema } from '../time';

export const rateTableSchema = z.object({
  base: z.string(),
  /** Units of each currency per one unit of `base`. */
  rates: z.record(z.string(), z.number()),
  /** The date of the newest rate. The feed changes daily. */
  rateDate: localDateSchema.optional(),
  fetchedAt: instantSchema,
});

export type RateTable = z.infer<typeof rateTableSchema>;
