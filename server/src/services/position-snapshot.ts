import {
  canLegBeMoving,
  convertFlightToLeg,
  getCallsign,
  type Position,
  positionSchema,
} from '@airport/domain/flights';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@airport/domain/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { CacheQuery } from '../cache/cache-types';
import { getTimeUntilQuotaResetMs } from '../cache/provider-quota';
import type { BoardService } from './board-service';
import type { ServiceContext } from './service-context';

export const POSITION_TTL_MS = 15 * SECOND_MS;
const POSITION_RETENTION_MS = 2 * HOUR_MS;
const REQUEST_RETENTION_MS = 2 * MINUTE_MS;
/** Bounds the length of the provider URL. The board's flights do not count towards it. */
const MAX_REQUESTED_CALLSIGN_COUNT = 200;

const snapshotSchema = z.object({
  /** The callsigns that the provider was asked for. */
  callsigns: z.array(z.string()),
  /** When a client last requested each callsign. It is stored so that instances request each other's callsigns. */
  requestTimesMs: z.record(z.string(), z.number()),
  /** The last known position by callsign, from this response or an earlier one. */
  positions: z.record(z.string(), positionSchema),
  ttlMs: z.number(),
});

export type PositionSnapshot = z.infer<typeof snapshotSchema>;

interface CallsignRequest {
  firstCallerId: string;
  lastTimeMs: number;
}

export interface PositionSnapshotSource {
  /** One provider request for the board's moving flights and the recently requested callsigns. */
  query: CacheQuery<PositionSnapshot>;
  isRequested(callsign: string): boolean;
  /** Counts the recently requested callsigns that `callerId` was the first to request. */
  countCallsigns(callerId: string): number;
  recordRequest(callsign: string, callerId: string): void;
}

export function isPositionRetained(position: Position, nowMs: number): boolean {
  return nowMs - position.time <= POSITION_RETENTION_MS;
}

function mergePositions(positions: Position[], nowMs: number): Record<string, Position> {
  const oldestFirst = positions
    .filter((position) => isPositionRetained(position, nowMs))
    .sort((first, second) => first.time - second.time);
  return Object.fromEntries(oldestFirst.map((position) => [position.callsign, position]));
}

export function createPositionSnapshotSource(
  { quotas, providers, clock }: ServiceContext,
  boardService: BoardService,
): PositionSnapshotSource {
  const localRequests = new LRUCache<string, CallsignRequest>({ max: MAX_REQUESTED_CALLSIGN_COUNT });

  function isRequestRecent(requestTimeMs: number): boolean {
    return clock.getNowMs() - requestTimeMs <= REQUEST_RETENTION_MS;
  }

  function findRecentRequest(callsign: string): CallsignRequest | undefined {
    const request = localRequests.get(callsign);
    return request && isRequestRecent(request.lastTimeMs) ? request : undefined;
  }

  function getRequestTimesMs(previousSnapshot: PositionSnapshot | undefined): Record<string, number> {
    const requests = [
      ...Object.entries(previousSnapshot?.requestTimesMs ?? {}),
      ...Array.from(localRequests, ([callsign, { lastTimeMs }]) => [callsign, lastTimeMs] as const),
    ];
    const newestFirst = requests
      .filter(([, timeMs]) => isRequestRecent(timeMs))
      .sort(([, firstMs], [, secondMs]) => secondMs - firstMs);
    const requestTimesMs = new Map<string, number>();
    for (const [callsign, timeMs] of newestFirst) {
      if (requestTimesMs.size === MAX_REQUESTED_CALLSIGN_COUNT) break;
      if (!requestTimesMs.has(callsign)) requestTimesMs.set(callsign, timeMs);
    }
    return Object.fromEntries(requestTimesMs);
  }

  function getMovingCallsigns(): string[] {
    return (boardService.peekBoard()?.flights ?? [])
      .filter((flight) => canLegBeMoving(convertFlightToLeg(flight), clock.getNowMs()))
      .flatMap((flight) => getCallsign(flight) ?? []);
  }

  /** Once half the quota is spent, the rest is spread over the rest of the day. */
  async function calculateTtlMs(): Promise<number> {
    const { dailyQuota, remainingQuota } = await quotas.positions.readStatus();
    if (remainingQuota > dailyQuota / 2) return POSITION_TTL_MS;
    const spreadTtlMs = getTimeUntilQuotaResetMs(clock.getNowMs()) / (remainingQuota + 1);
    return Math.max(POSITION_TTL_MS, Math.ceil(spreadTtlMs));
  }

  async function fetchSnapshot(previousSnapshot: PositionSnapshot | undefined): Promise<PositionSnapshot> {
    const ttlMs = await calculateTtlMs();
    const requestTimesMs = getRequestTimesMs(previousSnapshot);
    const callsigns = [...new Set([...getMovingCallsigns(), ...Object.keys(requestTimesMs)])];
    const newPositions = await providers.positions.fetchPositions(callsigns);
    const previousPositions = Object.values(previousSnapshot?.positions ?? {});
    const positions = mergePositions([...previousPositions, ...newPositions], clock.getNowMs());
    return { callsigns, requestTimesMs, positions, ttlMs };
  }

  return {
    query: {
      key: 'positions',
      schema: snapshotSchema,
      quota: quotas.positions,
      getTtlMs: (snapshot) => snapshot.ttlMs,
      fetchValue: fetchSnapshot,
    },
    isRequested: (callsign) => findRecentRequest(callsign) !== undefined,
    countCallsigns: (callerId) =>
      [...localRequests.values()].filter(
        ({ firstCallerId, lastTimeMs }) => firstCallerId === callerId && isRequestRecent(lastTimeMs),
      ).length,
    recordRequest(callsign, callerId) {
      const firstCallerId = findRecentRequest(callsign)?.firstCallerId ?? callerId;
      localRequests.set(callsign, { firstCallerId, lastTimeMs: clock.getNowMs() });
    },
  };
}
