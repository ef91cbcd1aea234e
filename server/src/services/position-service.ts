import { setTimeout as sleep } from 'node:timers/promises';

import type { Position } from '@airport/domain/flights';
import { MINUTE_MS, SECOND_MS } from '@airport/domain/time';

import { type CacheEntry, type Caller, createInternalCaller } from '../cache/cache-types';
import { RateLimitError, UnavailableError } from '../errors';
import type { BoardService } from './board-service';
import {
  createPositionSnapshotSource,
  isPositionRetained,
  POSITION_TTL_MS,
  type PositionSnapshot,
} from './position-snapshot';
import type { ServiceContext } from './service-context';

const DEFAULT_BATCH_INTERVAL_MS = 3 * SECOND_MS;
/** The first batch that a callsign joins can have been sent before the callsign was recorded. */
const MAX_BATCH_COUNT = 2;
/** Polling a known callsign is free, so without this cap one address could fill the batch and evict all others. */
const MAX_CALLSIGNS_PER_CALLER = 50;
const SNAPSHOT_CALLER = createInternalCaller('general');

type SnapshotEntry = CacheEntry<PositionSnapshot>;

export interface PositionService {
  /** The value is undefined only when the provider answered for `callsign` and no position is known. */
  getPosition(callsign: string, caller: Caller): Promise<CacheEntry<Position | undefined>>;
}

export function createPositionService(context: ServiceContext, boardService: BoardService): PositionService {
  const { cache, clock, settings } = context;
  const batchIntervalMs = settings.positionBatchIntervalMs ?? DEFAULT_BATCH_INTERVAL_MS;
  const { query, isRequested, countCallsigns, recordRequest } = createPositionSnapshotSource(
    context,
    boardService,
  );
  const pendingMissCounts = new Map<string, Promise<void>>();

  function isExpired(entry: SnapshotEntry): boolean {
    return entry.expiresAtMs <= clock.getNowMs();
  }

  /**
   * Refreshes ahead of the TTL for a callsign that `entry` lacks. New callsigns wait for the batch interval and
   * share one request. While the quota is being spread there is no early refresh.
   */
  async function readNextBatch(entry: SnapshotEntry, callsign: string): Promise<SnapshotEntry> {
    const isQuotaSpread = entry.value.ttlMs > POSITION_TTL_MS;
    const refreshAtMs = isQuotaSpread ? entry.expiresAtMs : entry.fetchedAtMs + batchIntervalMs;
    const waitMs = refreshAtMs - clock.getNowMs();
    if (waitMs > batchIntervalMs) return entry;
    if (waitMs > 0) await sleep(waitMs);
    // A batch that completed meanwhile ends this wait, so that refreshes stay one interval apart.
    const isSufficient = (snapshot: PositionSnapshot): boolean =>
      snapshot !== entry.value || snapshot.callsigns.includes(callsign);
    return cache.readEntry({ ...query, isSufficient }, SNAPSHOT_CALLER);
  }

  async function readSnapshot(callsign: string): Promise<SnapshotEntry> {
    let entry = await cache.readEntry(query, SNAPSHOT_CALLER);
    for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount += 1) {
      if (entry.value.callsigns.includes(callsign) || isExpired(entry)) break;
      const nextEntry = await readNextBatch(entry, callsign);
      if (nextEntry === entry) break;
      entry = nextEntry;
    }
    return entry;
  }

  /** Simultaneous requests from one address for one callsign count as one cache miss. */
  function countNewCallsign(callsign: string, caller: Caller): Promise<void> | undefined {
    if (countCallsigns(caller.id) >= MAX_CALLSIGNS_PER_CALLER) {
      throw new RateLimitError(`Too many tracked callsigns (limit=${MAX_CALLSIGNS_PER_CALLER})`, MINUTE_MS);
    }
    const key = `${caller.id} ${callsign}`;
    const pendingCount =
      pendingMissCounts.get(key) ?? caller.countCacheMiss?.().finally(() => pendingMissCounts.delete(key));
    if (pendingCount) pendingMissCounts.set(key, pendingCount);
    return pendingCount;
  }

  async function getPosition(callsign: string, caller: Caller): Promise<CacheEntry<Position | undefined>> {
    const isTracked = isRequested(callsign) || cache.peekEntry(query)?.value.callsigns.includes(callsign);
    if (!isTracked) await countNewCallsign(callsign, caller);
    recordRequest(callsign, caller.id);

    const entry = await readSnapshot(callsign);
    const position = entry.value.positions[callsign];
    if (position && isPositionRetained(position, clock.getNowMs())) return { ...entry, value: position };
    if (entry.value.callsigns.includes(callsign) && !isExpired(entry)) return { ...entry, value: undefined };

    const retryAfterMs = isExpired(entry) ? undefined : entry.expiresAtMs - clock.getNowMs();
    throw new UnavailableError(
      `The provider has not answered for this callsign (callsign=${callsign})`,
      retryAfterMs,
    );
  }

  return { getPosition };
}
