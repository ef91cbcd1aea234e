import { HOME_AIRPORT } from '@airport/domain/airports';
import { SECOND_MS } from '@airport/domain/time';
import type { WeatherCondition, WeatherObservation } from '@airport/domain/weather';
import { z } from 'zod';

import { formatInstant } from '../../clock';
import { METERS_PER_SECOND_PER_KNOT } from '../knots';
import { optionalField } from '../optional-field';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import type { ObservationProvider } from '../provider-types';

const PROVIDER_NAME = 'aviationweather';
/** Short, because `/weather` also waits for the other feed. */
const TIMEOUT_MS = 4 * SECOND_MS;

/** METAR weather and cloud codes. The first match wins. */
const CONDITION_PATTERNS: [RegExp, WeatherCondition][] = [
  [/TS/, 'thunderstorm'],
  [/RA|DZ/, 'rain'],
  [/FG|BR/, 'fog'],
  [/HZ|DU|FU|SA|VA/, 'haze'],
  [/BKN|OVC|OVX/, 'cloudy'],
  [/SCT/, 'partlyCloudy'],
  [/FEW|CLR|SKC|CAVOK/, 'clear'],
];

const numberSchema = optionalField(z.number());

const reportSchema = z.object({
  obsTime: z.number(),
  temp: numberSchema,
  wdir: numberSchema,
  wspd: numberSchema,
  wgst: numberSchema,
  wxString: optionalField(z.string()),
  cover: optionalField(z.string()),
  clouds: optionalField(z.array(z.object({ cover: z.string() }))),
});

type Report = z.infer<typeof reportSchema>;

function getCondition({ wxString = '', cover = '', clouds = [] }: Report): WeatherCondition | undefined {
  const codes = [wxString, cover, ...clouds.map((layer) => layer.cover)].join(' ');
  return CONDITION_PATTERNS.find(([pattern]) => pattern.test(codes))?.[1];
}

function convertToSpeedMs(speedKnots: number | undefined): number | undefined {
  return speedKnots === undefined ? undefined : Number((speedKnots * METERS_PER_SECOND_PER_KNOT).toFixed(1));
}

function convertToObservation(report: Report): WeatherObservation {
  return {
    observedAt: formatInstant(report.obsTime * SECOND_MS),
    condition: getCondition(report),
    temperatureC: report.temp,
    windSpeedMs: convertToSpeedMs(report.wspd),
    windGustMs: convertToSpeedMs(report.wgst),
    windDirectionDeg: report.wspd ? report.wdir : undefined,
  };
}

export function createAviationWeatherProvider(options: AdapterOptions): ObservationProvider {
  const client = createProviderClient(PROVIDER_NAME, { timeoutMs: TIMEOUT_MS, ...options });

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchObservation() {
      const rows = await client.requestJson({
        path: '/api/data/metar',
        query: { ids: HOME_AIRPORT.icao, format: 'json' },
        schema: z.array(z.unknown()).default([]),
      });
      const [newestReport] = client
        .parseRows(rows, reportSchema)
        .sort((first, second) => second.obsTime - first.obsTime);
      return newestReport && convertToObservation(newestReport);
    },
  };
}
