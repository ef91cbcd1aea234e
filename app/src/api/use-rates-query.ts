import { type RateTable, rateTableSchema } from '@airport/domain/currency';
import { HOUR_MS } from '@airport/domain/time';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

/** The feed changes once a day. */
const RATES_REFRESH_INTERVAL_MS = HOUR_MS;

interface RatesQueryOptions {
  /** Shows no toast on failure, for a screen that only prefetches rates or can do without them. */
  isSilent?: boolean;
}

export function useRatesQuery({ isSilent }: RatesQueryOptions = {}): ApiQuery<RateTable> {
  const { travel } = useApiClient();
  return useApiQuery({
    queryKey: ['rates'],
    fetchData: () => travel.getRates(),
    persistenceSchema: rateTableSchema,
    failureMessage: isSilent ? undefined : 'Couldn’t update exchange rates',
    staleTimeMs: RATES_REFRESH_INTERVAL_MS,
    refreshIntervalMs: RATES_REFRESH_INTERVAL_MS,
  });
}
