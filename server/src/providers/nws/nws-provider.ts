import { instantSchema, SECOND_MS } from '@airport/domain/time';
import { type WeatherWarning, weatherWarningSchema } from '@airport/domain/weather';
import { z } from 'zod';

import { optionalField } from '../optional-field';
import { type AdapterOptions, createProviderClient } from '../provider-client';
import type { WarningProvider } from '../provider-types';

const PROVIDER_NAME = 'nws';
/** Short, because `/weather` also waits for the other feed. */
const TIMEOUT_MS = 4 * SECOND_MS;
/** The forecast zone of St. Thomas and St. John, and the county of St. Thomas, which flood warnings use. */
const HOME_AREA_CODES = ['VIZ001', 'VIC030'];

/** Joins the lines of each paragraph, which NWS wraps at about 70 columns. A list item keeps its own line. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .trim()
        .replace(/\s*\n\s*([*-] )?/g, (_match, bullet?: string) => (bullet ? `\n${bullet}` : ' ')),
    )
    .join('\n\n');
}

const textSchema = optionalField(z.string().transform(unwrapLines));

const featureSchema = z.object({
  properties: z.object({
    id: z.string(),
    event: z.string(),
    geocode: z.object({ UGC: z.array(z.string()) }),
    messageType: optionalField(z.string()),
    severity: optionalField(z.string().toLowerCase()),
    headline: textSchema,
    description: textSchema,
    instruction: textSchema,
    senderName: textSchema,
    onset: optionalField(instantSchema),
    ends: optionalField(instantSchema),
    expires: optionalField(instantSchema),
  }),
});

type Alert = z.infer<typeof featureSchema>['properties'];

function convertToWarning(alert: Alert): WeatherWarning {
  return {
    id: alert.id,
    event: alert.event,
    severity: weatherWarningSchema.shape.severity.parse(alert.severity),
    headline: alert.headline,
    description: alert.description ?? alert.headline ?? alert.event,
    instruction: alert.instruction,
    sender: alert.senderName,
    startsAt: alert.onset,
    endsAt: alert.ends ?? alert.expires,
  };
}

export function createNwsProvider(options: AdapterOptions): WarningProvider {
  const client = createProviderClient(
    PROVIDER_NAME,
    { timeoutMs: TIMEOUT_MS, ...options },
    { accept: 'application/geo+json' },
  );

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchWarnings() {
      const { features } = await client.requestJson({
        path: '/alerts/active',
        query: { area: 'VI', status: 'actual' },
        schema: z.object({ features: z.array(z.unknown()) }),
      });
      return client
        .parseRows(features, featureSchema)
        .map(({ properties }) => properties)
        .filter((alert) => alert.messageType !== 'Cancel')
        .filter((alert) => alert.geocode.UGC.some((code) => HOME_AREA_CODES.includes(code)))
        .map(convertToWarning);
    },
  };
}
