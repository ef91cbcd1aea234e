import { MINUTE_MS } from '@airport/domain/time';
import {
  type Weather,
  weatherSchema,
  type WeatherWarning,
  weatherWarningSchema,
} from '@airport/domain/weather';
import { z } from 'zod';

import { type CacheEntry, type CacheQuery, createInternalCaller } from '../cache/cache-types';
import { formatInstant } from '../clock';
import { UnavailableError } from '../errors';
import type { ServiceContext } from './service-context';

const OBSERVATION_TTL_MS = 5 * MINUTE_MS;
const WARNING_TTL_MS = 2 * MINUTE_MS;
const WEATHER_CALLER = createInternalCaller('general');
const SEVERITY_ORDER: WeatherWarning['severity'][] = ['extreme', 'severe', 'moderate', 'minor', 'unknown'];

export interface WeatherService {
  /** Rejects only when neither feed has a value. */
  getWeather(): Promise<CacheEntry<Weather>>;
}

function getEndMs({ endsAt }: WeatherWarning): number {
  return endsAt ? Date.parse(endsAt) : Infinity;
}

function selectActiveWarnings(warnings: WeatherWarning[], nowMs: number): WeatherWarning[] {
  return warnings
    .filter((warning) => getEndMs(warning) > nowMs)
    .sort(
      (first, second) => SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity),
    );
}

export function createWeatherService({ cache, quotas, providers, clock }: ServiceContext): WeatherService {
  const observationQuery: CacheQuery<Pick<Weather, 'observation'>> = {
    key: 'observation',
    schema: weatherSchema.pick({ observation: true }),
    quota: quotas.observations,
    getTtlMs: () => OBSERVATION_TTL_MS,
    fetchValue: async (previousValue) => ({
      observation: (await providers.observations.fetchObservation()) ?? previousValue?.observation ?? null,
    }),
  };
  const warningQuery: CacheQuery<WeatherWarning[]> = {
    key: 'warnings',
    schema: z.array(weatherWarningSchema),
    quota: quotas.warnings,
    getTtlMs: () => WARNING_TTL_MS,
    // An outdated empty list would present a failed fetch as "no warnings".
    maxAgeMs: WARNING_TTL_MS,
    fetchValue: () => providers.warnings.fetchWarnings(),
  };

  async function getWeather(): Promise<CacheEntry<Weather>> {
    // The quota has already logged a failure.
    const [observationEntry, warningEntry] = await Promise.all([
      cache.readEntry(observationQuery, WEATHER_CALLER).catch(() => undefined),
      cache.readEntry(warningQuery, WEATHER_CALLER).catch(() => undefined),
    ]);
    if (!observationEntry && !warningEntry) throw new UnavailableError('Both weather providers failed');

    const nowMs = clock.getNowMs();
    const warnings = warningEntry ? selectActiveWarnings(warningEntry.value, nowMs) : null;
    const fetchedAtMs = Math.max(observationEntry?.fetchedAtMs ?? 0, warningEntry?.fetchedAtMs ?? 0);
    return {
      value: {
        observation: observationEntry?.value.observation ?? null,
        warnings,
        fetchedAt: formatInstant(fetchedAtMs),
      },
      fetchedAtMs,
      expiresAtMs: Math.min(
        observationEntry?.expiresAtMs ?? nowMs,
        warningEntry?.expiresAtMs ?? nowMs,
        ...(warnings ?? []).map(getEndMs),
      ),
    };
  }

  return { getWeather };
}
