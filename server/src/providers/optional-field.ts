import type { z } from 'zod';

/** Reads a missing, null or invalid value as undefined, so one bad detail does not discard its row. */
export function optionalField<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}
