import { z } from 'zod';

import type { Environment } from './env-file';

const countSchema = z.coerce.number().int().positive();
const baseUrlSchema = z.url({ protocol: /^https?$/ });
// fetch repeats an invalid header value in its error message, which would put a key in the log.
const headerTokenSchema = z
  .string({ error: 'Required' })
  .regex(/^[!-~]+$/, 'Expected printable ASCII without spaces');

const configSchema = z.object({
  DATABASE_URL: z.string({ error: 'Required' }).regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: baseUrlSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  RATE_LIMIT_PER_MINUTE: countSchema.default(6000),
  CACHE_MISS_LIMIT_PER_MINUTE: countSchema.default(30),
  CACHE_MISS_LIMIT_PER_DAY: countSchema.default(600),
  BOARD_TTL_SECONDS: countSchema.default(60),
  PROVIDER_CONTACT: headerTokenSchema.optional(),

  AERODATABOX_API_KEY: headerTokenSchema,
  AERODATABOX_BASE_URL: baseUrlSchema.default('https://api.aerodatabox.com'),
  AERODATABOX_DAILY_QUOTA: countSchema.default(6400),

  ADSBLOL_API_KEY: headerTokenSchema.optional(),
  ADSBLOL_BASE_URL: baseUrlSchema.default('https://api.adsb.lol'),
  ADSBLOL_DAILY_QUOTA: countSchema.default(500),

  IGNAV_API_KEY: headerTokenSchema.optional(),
  IGNAV_BASE_URL: baseUrlSchema.default('https://ignav.com/api'),
  IGNAV_DAILY_QUOTA: countSchema.default(1000),

  LITEAPI_API_KEY: headerTokenSchema.optional(),
  LITEAPI_BASE_URL: baseUrlSchema.default('https://api.liteapi.travel/v3.0'),
  LITEAPI_DAILY_QUOTA: countSchema.default(5000),

  FRANKFURTER_BASE_URL: baseUrlSchema.default('https://api.frankfurter.dev'),
  AVIATIONWEATHER_BASE_URL: baseUrlSchema.default('https://aviationweather.gov'),
  NWS_BASE_URL: baseUrlSchema.default('https://api.weather.gov'),

  EXPO_ACCESS_TOKEN: headerTokenSchema.optional(),
  EXPO_PUSH_BASE_URL: baseUrlSchema.default('https://exp.host'),
  OFF_BOARD_FLIGHTS_PER_DAY: countSchema.default(50),
});

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every invalid variable, and never a value. */
export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
}
