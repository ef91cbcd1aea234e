/** The format of airport sections and Explore topics. Clock times in text are written `{HH:mm}`. */
import { z } from 'zod';

const textSchema = z.string().min(1);

export const airportSectionIdSchema = z.enum([
  'overview',
  'terminals',
  'parking',
  'transport',
  'facilities',
  'contacts',
  'departure',
  'ferries',
]);

const articleRowSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('fact'), label: textSchema, value: textSchema }),
  z.strictObject({ type: z.literal('bullet'), text: textSchema }),
  z.strictObject({ type: z.literal('entry'), title: textSchema, text: textSchema }),
  z.strictObject({
    type: z.literal('phone'),
    label: textSchema,
    number: z.string().regex(/^\+1 \d{3}-\d{3}-\d{4}$/),
  }),
  z.strictObject({ type: z.literal('link'), label: textSchema, url: z.string().startsWith('https://') }),
  z.strictObject({
    type: z.literal('screen'),
    title: textSchema,
    subtitle: textSchema,
    screen: z.enum(['TaxiFare', 'Emergency']),
  }),
  z.strictObject({
    type: z.literal('airportSection'),
    title: textSchema,
    subtitle: textSchema,
    sectionId: airportSectionIdSchema,
  }),
]);

const calloutSchema = z.strictObject({
  tone: z.enum(['accent', 'warning']),
  title: textSchema,
  text: textSchema,
});

export const articleSchema = z.strictObject({
  title: textSchema,
  summary: textSchema,
  callout: calloutSchema.optional(),
  groups: z.array(z.strictObject({ title: textSchema, rows: z.array(articleRowSchema).min(1) })).min(1),
});

export type AirportSectionId = z.infer<typeof airportSectionIdSchema>;
export type Article = z.infer<typeof articleSchema>;
export type ArticleRowContent = z.infer<typeof articleRowSchema>;
export type CalloutContent = z.infer<typeof calloutSchema>;
