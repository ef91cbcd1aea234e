import { createProviderCache, type ProviderCache } from '../cache/provider-cache';
import { createProviderQuota, type ProviderQuota } from '../cache/provider-quota';
import type { ServerDependencies } from '../dependencies';

/** Of the default 6,400 requests, the board's 1,600 cover a refresh every minute of the day. */
const FLIGHT_RESERVED_SHARES = { board: 0.25, notifications: 0.35 };

export interface ServiceContext extends ServerDependencies {
  cache: ProviderCache;
  quotas: Record<'flights' | 'positions' | 'rates' | 'observations' | 'warnings', ProviderQuota> &
    Partial<Record<'hotels' | 'fares', ProviderQuota>>;
}

export function createServiceContext(dependencies: ServerDependencies): ServiceContext {
  const { providers } = dependencies;
  return {
    ...dependencies,
    cache: createProviderCache(dependencies),
    quotas: {
      flights: createProviderQuota(dependencies, providers.flights, FLIGHT_RESERVED_SHARES),
      positions: createProviderQuota(dependencies, providers.positions),
      rates: createProviderQuota(dependencies, providers.rates),
      observations: createProviderQuota(dependencies, providers.observations),
      warnings: createProviderQuota(dependencies, providers.warnings),
      ...(providers.hotels && { hotels: createProviderQuota(dependencies, providers.hotels) }),
      ...(providers.fares && { fares: createProviderQuota(dependencies, providers.fares) }),
    },
  };
}
