import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';

import { hideToast } from '../components/toast';
import { useDatabase } from '../database/database-hooks';
import { getCachedResponse, saveCachedResponse } from '../database/response-cache-repository';
import { useIsOffline } from './use-is-offline';

/** Moving between two screens that show the same data does not request it twice. */
const DEFAULT_STALE_TIME_MS = 10_000;

/** The query stays subscribed, because subscribing again on focus would repeat a stale or failed request. */
const METERED_QUERY_OPTIONS = {
  retry: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  subscribed: true,
};

interface ApiQueryOptions<Data> {
  queryKey: readonly (string | number | undefined)[];
  fetchData: () => Promise<Data>;
  /** Keeps the last response in the database, and restores it, if still valid, before the first render. */
  persistenceSchema?: z.ZodType<Data>;
  /** Shown in a toast with Retry, once per outage. */
  failureMessage?: string;
  isEnabled?: boolean;
  staleTimeMs?: number;
  refreshIntervalMs?: number;
  /** Replaces `refreshIntervalMs` after a failure, and disables the immediate retry. */
  backoffIntervalMs?: number;
  /** Each request is billed, so it repeats only on `refresh`, and its response is kept for `staleTimeMs`. */
  isMetered?: boolean;
}

export interface ApiQuery<Data> {
  /** The last good response. It remains while offline and after a failure. */
  data: Data | undefined;
  /** Whether the last completed request failed. False while a metered request is repeated. */
  hasFailed: boolean;
  isOffline: boolean;
  refresh: () => Promise<void>;
}

/** The one way that screens read the API. It requests and polls only while its screen is focused. */
export function useApiQuery<Data>(options: ApiQueryOptions<Data>): ApiQuery<Data> {
  const { queryKey, fetchData, persistenceSchema, refreshIntervalMs, backoffIntervalMs } = options;
  const database = useDatabase();
  const cacheKey = queryKey.join('/');
  const staleTimeMs = options.staleTimeMs ?? DEFAULT_STALE_TIME_MS;

  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const data = await fetchData();
      if (persistenceSchema) saveCachedResponse(database, cacheKey, data);
      return data;
    },
    initialData: () => persistenceSchema && getCachedResponse(database, cacheKey, persistenceSchema),
    initialDataUpdatedAt: 0,
    enabled: options.isEnabled ?? true,
    subscribed: useIsFocused(),
    staleTime: staleTimeMs,
    refetchInterval: ({ state }) => (state.status === 'error' && backoffIntervalMs) || refreshIntervalMs,
    ...(backoffIntervalMs !== undefined && { retry: false }),
    ...(options.isMetered && { ...METERED_QUERY_OPTIONS, gcTime: staleTimeMs }),
    meta: { failureMessage: options.failureMessage },
  });

  // Without data, TanStack Query resets `isError` while the next attempt runs.
  const hasLastRequestFailed = query.isError || (query.data === undefined && query.errorUpdateCount > 0);
  // Only the user repeats a metered request, so its progress replaces the error.
  const isRepeatedByUser = options.isMetered && query.isFetching;
  useEffect(() => {
    if (isRepeatedByUser && options.failureMessage) hideToast(options.failureMessage);
  }, [isRepeatedByUser, options.failureMessage]);

  return {
    data: query.data,
    hasFailed: hasLastRequestFailed && !isRepeatedByUser,
    isOffline: useIsOffline(),
    refresh: async () => {
      // Offline, a refetch would wait for the connection and never settle.
      if (onlineManager.isOnline()) await query.refetch();
    },
  };
}
