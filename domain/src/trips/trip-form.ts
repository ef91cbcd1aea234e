import { z } from 'zod';

import { createTextSchema } from './form-rules';
import { MAX_NAME_LENGTH } from './trip-schemas';

export const tripFormSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Give your trip a name.'),
    startDate: z.string().min(1, 'Choose the first day.'),
    endDate: z.string().min(1, 'Choose the last day.'),
  })
  .refine(({ startDate, endDate }) => endDate === '' || endDate >= startDate, {
    path: ['endDate'],
    error: 'The trip can’t end before it starts.',
  });

export type TripFormValues = z.input<typeof tripFormSchema>;
