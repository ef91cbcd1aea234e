import { z } from 'zod';

import { instantSchema } from '../time';

export const weatherConditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'cloudy',
  'rain',
  'thunderstorm',
  'fog',
  'haze',
]);

export const weatherObservationSchema = z.object({
  observedAt: instantSchema,
  condition: weatherConditionSchema.optional().catch(undefined),
  temperatureC: z.number().optional(),
  windSpeedMs: z.number().optional(),
  windGustMs: z.number().optional(),
  /** Absent when the wind is calm or variable. */
  windDirectionDeg: z.number().optional(),
});

export const weatherWarningSchema = z.object({
  id: z.string(),
  /** "Tropical Storm Warning". */
  event: z.string(),
  severity: z.enum(['extreme', 'severe', 'moderate', 'minor', 'unknown']).catch('unknown'),
  headline: z.string().optional(),
  /** Paragraphs are separated by a blank line, like those of `instruction`. */
  description: z.string(),
  instruction: z.string().optional(),
  sender: z.string().optional(),
  startsAt: instantSchema.optional(),
  endsAt: instantSchema.optional(),
});

export const weatherSchema = z.object({
  /** Null when no observation is available. */
  observation: weatherObservationSchema.nullable(),
  /** Most severe first. Null when the warnings could not be read, which does not mean that there are none. */
  warnings: z.array(weatherWarningSchema).nullable(),
  fetchedAt: instantSchema,
});

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type WeatherObservation = z.infer<typeof weatherObservationSchema>;
export type WeatherWarning = z.infer<typeof weatherWarningSchema>;
export type Weather = z.infer<typeof weatherSchema>;
