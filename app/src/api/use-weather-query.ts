import { instantSchema, MINUTE_MS } from '@airport/domain/time';
import { type Weather, weatherObservationSchema, weatherWarningSchema } from '@airport/domain/weather';
import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

const WEATHER_QUERY_KEY = ['weather'];
const WEATHER_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const knownWeatherSchema = z.object({
  observation: weatherObservationSchema.nullable(),
  /** The last warnings that the server could read. Absent until it has read them once. */
  warningReport: z.object({ warnings: z.array(weatherWarningSchema), fetchedAt: instantSchema }).optional(),
});

export type KnownWeather = z.infer<typeof knownWeatherSchema>;

/** A part that the server could not read keeps its previous value, so a provider failure clears no warning. */
function mergeWeather({ observation, warnings, fetchedAt }: Weather, previous?: KnownWeather): KnownWeather {
  return {
    observation: observation ?? previous?.observation ?? null,
    warningReport: warnings ? { warnings, fetchedAt } : previous?.warningReport,
  };
}

/** Weather is secondary content, so a failure shows no toast. */
export function useWeatherQuery(): ApiQuery<KnownWeather> {
  const { travel } = useApiClient();
  const queryClient = useQueryClient();
  return useApiQuery({
    queryKey: WEATHER_QUERY_KEY,
    fetchData: async () =>
      mergeWeather(await travel.getWeather(), queryClient.getQueryData(WEATHER_QUERY_KEY)),
    persistenceSchema: knownWeatherSchema,
    staleTimeMs: MINUTE_MS,
    refreshIntervalMs: WEATHER_REFRESH_INTERVAL_MS,
  });
}
