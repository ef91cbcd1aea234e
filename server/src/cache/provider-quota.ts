import { convertToLocalDate, DAY_MS, SECOND_MS } from '@airport/domain/time';

import type { ServerDependencies } from '../dependencies';
import { QuotaError, UnavailableError } from '../errors';
import { ProviderError } from '../providers/provider-error';
import type { Provider } from '../providers/provider-types';
import { createQuotaStore } from './quota-store';

/** Applies to a 429 response that has no usable `Retry-After`. */
const DEFAULT_PAUSE_MS = 10 * SECOND_MS;

/** Every request would otherwise wait for the lock on one row, to store a time that only `/health` reads. */
const SUCCESS_WRITE_INTERVAL_MS = 5 * SECOND_MS;

export type QuotaShare = 'board' | 'notifications' | 'general';

/** Fractions of the daily quota that only that share can spend. A spent share continues in `general`. */
export type ReservedShares = Partial<Record<Exclude<QuotaShare, 'general'>, number>>;

export interface ProviderStatus {
  lastSuccessAt: string | null;
  pausedUntil: string | null;
  dailyQuota: number;
  remainingQuota: number;
}

export interface ProviderQuota {
  providerName: string;
  /** Counts one request against `share` and runs it, unless the provider is paused or the share is spent. */
  runRequest<Result>(share: QuotaShare, request: () => Promise<Result>): Promise<Result>;
  readStatus(): Promise<ProviderStatus>;
}

export function getTimeUntilQuotaResetMs(nowMs: number): number {
  return DAY_MS - (nowMs % DAY_MS);
}

function getPauseMs(error: unknown, nowMs: number): number {
  if (!(error instanceof ProviderError)) return 0;
  const { retryAfter = '', statusCode } = error;
  const pauseMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - nowMs;
  if (pauseMs > 0) return Math.min(pauseMs, DAY_MS);
  return statusCode === 429 ? DEFAULT_PAUSE_MS : 0;
}

export function createProviderQuota(
  { database, clock, logger }: ServerDependencies,
  { name, dailyQuota }: Provider,
  reservedShares: ReservedShares = {},
): ProviderQuota {
  const store = createQuotaStore(database, name);
  const board = Math.ceil(dailyQuota * (reservedShares.board ?? 0));
  const notifications = Math.floor(dailyQuota * (reservedShares.notifications ?? 0));
  const limits: Record<QuotaShare, number> = {
    board,
    notifications,
    general: dailyQuota - board - notifications,
  };
  // Mirrors the stored pause, so that it holds while PostgreSQL is down.
  let pausedUntilMs = 0;
  let nextSuccessWriteMs = 0;
  // The UTC date on which each share ran out, so that a refusal takes no row lock.
  const spentDates = new Map<QuotaShare, string>();

  function getUtcDate(): string {
    return convertToLocalDate(clock.getNowMs(), 'UTC');
  }

  function logStoreError(error: unknown): void {
    logger.warn({ err: error, provider: name }, 'Quota query failed');
  }

  async function assertNotPaused(): Promise<void> {
    const state = await store.readState().catch(logStoreError);
    pausedUntilMs = Math.max(pausedUntilMs, state?.pausedUntil?.getTime() ?? 0);
    const remainingMs = pausedUntilMs - clock.getNowMs();
    if (remainingMs > 0) throw new UnavailableError(`Provider is paused (provider=${name})`, remainingMs);
  }

  async function countRequest(share: QuotaShare): Promise<boolean> {
    const utcDate = getUtcDate();
    if (spentDates.get(share) !== utcDate && (await store.countRequest(utcDate, share, limits[share])))
      return true;
    spentDates.set(share, utcDate);
    return share !== 'general' && countRequest('general');
  }

  async function spendQuota(share: QuotaShare): Promise<void> {
    const isGranted = await countRequest(share).catch((error: unknown) => {
      logStoreError(error);
      // The board's TTL bounds its cost, so it alone may go uncounted.
      if (share === 'board') return true;
      throw new QuotaError(`Quota cannot be counted while the database is down (provider=${name})`);
    });
    if (!isGranted) {
      const message = `Daily quota is spent (provider=${name}, share=${share})`;
      throw new QuotaError(message, getTimeUntilQuotaResetMs(clock.getNowMs()));
    }
  }

  async function recordSuccess(): Promise<void> {
    const nowMs = clock.getNowMs();
    if (nowMs < nextSuccessWriteMs) return;
    nextSuccessWriteMs = nowMs + SUCCESS_WRITE_INTERVAL_MS;
    await store.updateState({ lastSuccessAt: new Date(nowMs) }).catch(logStoreError);
  }

  async function recordFailure(error: unknown): Promise<UnavailableError> {
    logger.warn({ err: error, provider: name }, 'Provider request failed');
    const pauseMs = getPauseMs(error, clock.getNowMs());
    if (pauseMs > 0) {
      pausedUntilMs = Math.max(pausedUntilMs, clock.getNowMs() + pauseMs);
      await store.updateState({ pausedUntil: new Date(pausedUntilMs) }).catch(logStoreError);
    }
    return new UnavailableError(`Provider request failed (provider=${name})`, pauseMs || undefined);
  }

  return {
    providerName: name,

    async runRequest(share, request) {
      await assertNotPaused();
      await spendQuota(share);
      const result = await request().catch(async (error: unknown) => {
        throw await recordFailure(error);
      });
      await recordSuccess();
      return result;
    },

    async readStatus() {
      const [state, requestCount] = await Promise.all([
        store.readState(),
        store.readRequestCount(getUtcDate()),
      ]);
      const pausedUntil = state?.pausedUntil;
      return {
        lastSuccessAt: state?.lastSuccessAt?.toISOString() ?? null,
        pausedUntil:
          pausedUntil && pausedUntil.getTime() > clock.getNowMs() ? pausedUntil.toISOString() : null,
        dailyQuota,
        remainingQuota: Math.max(0, dailyQuota - requestCount),
      };
    },
  };
}
