import type { ProviderStatus } from '../cache/provider-quota';
import type { ServiceContext } from './service-context';

export interface Health {
  database: 'up' | 'down';
  /** By provider name. Empty while the database is down, because the figures are stored there. */
  providers: Record<string, ProviderStatus>;
}

export interface HealthService {
  readHealth(): Promise<Health>;
}

export function createHealthService({ quotas, logger }: ServiceContext): HealthService {
  let pendingHealth: Promise<Health> | undefined;

  async function queryHealth(): Promise<Health> {
    try {
      const statuses = await Promise.all(
        Object.values(quotas).map(async (quota) => [quota.providerName, await quota.readStatus()] as const),
      );
      return { database: 'up', providers: Object.fromEntries(statuses) };
    } catch (error) {
      logger.warn({ err: error }, 'Health query failed');
      return { database: 'down', providers: {} };
    }
  }

  return {
    // Concurrent requests share one set of queries, so that they cannot occupy the connection pool.
    readHealth() {
      pendingHealth ??= queryHealth().finally(() => (pendingHealth = undefined));
      return pendingHealth;
    },
  };
}
