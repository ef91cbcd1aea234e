import { localDateSchema } from '@airport/domain/time';
import { z } from 'zod';

import { type AdapterOptions, createProviderClient } from '../provider-client';
import { BASE_CURRENCY, type RateProvider } from '../provider-types';

const PROVIDER_NAME = 'frankfurter';

const rateRowSchema = z.object({
  date: localDateSchema,
  base: z.literal(BASE_CURRENCY),
  quote: z.string(),
  rate: z.number().positive(),
});

export function createFrankfurterProvider(options: AdapterOptions): RateProvider {
  const client = createProviderClient(PROVIDER_NAME, options);

  return {
    name: PROVIDER_NAME,
    dailyQuota: options.dailyQuota,

    async fetchRates() {
      const response = await client.requestJson({
        path: '/v2/rates',
        query: { base: BASE_CURRENCY },
        schema: z.array(z.unknown()).nonempty(),
      });
      const rows = client.parseRows(response, rateRowSchema);
      return {
        rates: { ...Object.fromEntries(rows.map(({ quote, rate }) => [quote, rate])), [BASE_CURRENCY]: 1 },
        rateDate: rows
          .map(({ date }) => date)
          .sort()
          .at(-1),
      };
    },
  };
}
