import { z } from 'zod';

import { instantSchema } from '../time';

export const MAX_PACKING_ITEM_COUNT = 300;
export const MAX_PACKING_ITEM_LENGTH = 100;
export const MAX_PACKING_LIST_NAME_LENGTH = 60;

/** Collapses whitespace, then counts code points, so that a surrogate pair is one character. */
function createTextSchema(maxLength: number, emptyMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .superRefine((text, context) => {
      const length = [...text].length;
      if (length > maxLength) context.addIssue(`Use ${maxLength} characters or fewer. This has ${length}.`);
    });
}

export const packingItemTextSchema = createTextSchema(MAX_PACKING_ITEM_LENGTH, 'Type something to pack');

export const packingListSchema = z.object({
  id: z.string().min(1),
  name: createTextSchema(MAX_PACKING_LIST_NAME_LENGTH, 'Give this list a name'),
  tripId: z.string().nullable(),
  createdAt: instantSchema,
});

export const packingItemSchema = z.object({
  id: z.string().min(1),
  listId: z.string(),
  text: packingItemTextSchema,
  checked: z.boolean(),
  sortOrder: z.int(),
});

export type PackingList = z.infer<typeof packingListSchema>;
export type PackingItem = z.infer<typeof packingItemSchema>;
