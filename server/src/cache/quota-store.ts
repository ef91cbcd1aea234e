import { and, eq, lt, sql, sum } from 'drizzle-orm';

import type { Database } from '../database/connect-database';
import { providerStates, providerUsage } from '../database/schema';

type ProviderState = Omit<typeof providerStates.$inferSelect, 'provider'>;

export interface QuotaStore {
  /** Counts one request unless the share is at `limit`. It is one statement, so instances cannot overspend. */
  countRequest(utcDate: string, share: string, limit: number): Promise<boolean>;
  readRequestCount(utcDate: string): Promise<number>;
  readState(): Promise<ProviderState | undefined>;
  updateState(state: Partial<ProviderState>): Promise<void>;
}

export function createQuotaStore(database: Database, provider: string): QuotaStore {
  // Prepared, because every cache miss runs both.
  const incrementUsage = database
    .insert(providerUsage)
    .values({
      provider,
      utcDate: sql.placeholder('utcDate'),
      share: sql.placeholder('share'),
      requestCount: 1,
    })
    .onConflictDoUpdate({
      target: [providerUsage.provider, providerUsage.utcDate, providerUsage.share],
      set: { requestCount: sql`${providerUsage.requestCount} + 1` },
      setWhere: lt(providerUsage.requestCount, sql.placeholder('limit')),
    })
    .prepare('increment_provider_usage');
  const selectState = database
    .select()
    .from(providerStates)
    .where(eq(providerStates.provider, provider))
    .prepare('select_provider_state');

  return {
    async countRequest(utcDate, share, limit) {
      if (limit < 1) return false;
      const result = await incrementUsage.execute({ utcDate, share, limit });
      return result.rowCount === 1;
    },

    async readRequestCount(utcDate) {
      const [row] = await database
        .select({ requestCount: sum(providerUsage.requestCount) })
        .from(providerUsage)
        .where(and(eq(providerUsage.provider, provider), eq(providerUsage.utcDate, utcDate)));
      return Number(row?.requestCount ?? 0);
    },

    async readState() {
      const [state] = await selectState.execute();
      return state;
    },

    async updateState(state) {
      await database
        .insert(providerStates)
        .values({ provider, ...state })
        .onConflictDoUpdate({ target: providerStates.provider, set: state });
    },
  };
}
