import { type RateTable, rateTableSchema } from '@airport/domain/currency';
import { HOUR_MS } from '@airport/domain/time';

import { type CacheEntry, type CacheQuery, createInternalCaller } from '../cache/cache-types';
import { formatInstant } from '../clock';
import { ProviderError } from '../providers/provider-error';
import { BASE_CURRENCY } from '../providers/provider-types';
import type { ServiceContext } from './service-context';

const RATE_TTL_MS = 6 * HOUR_MS;
const RATE_CALLER = createInternalCaller('general');

export interface RateService {
  getRates(): Promise<CacheEntry<RateTable>>;
}

export function createRateService({ cache, quotas, providers, clock }: ServiceContext): RateService {
  const query: CacheQuery<RateTable> = {
    key: 'rates',
    schema: rateTableSchema,
    quota: quotas.rates,
    getTtlMs: () => RATE_TTL_MS,
    async fetchValue(previousTable) {
      const { rates, rateDate } = await providers.rates.fetchRates();
      const rateCount = Object.keys(rates).length;
      const previousRateCount = Object.keys(previousTable?.rates ?? {}).length;
      // Phones replace their offline table with this one, so a truncated table must not reach them.
      if (rateCount < previousRateCount / 2) {
        throw new ProviderError(`Rate table shrank from ${previousRateCount} to ${rateCount} rates`);
      }
      return { base: BASE_CURRENCY, rates, rateDate, fetchedAt: formatInstant(clock.getNowMs()) };
    },
  };

  return { getRates: () => cache.readEntry(query, RATE_CALLER) };
}
