import { HOME_AIRPORT } from '@airport/domain/airports';
import {
  findBoardLegs,
  type FlightKey,
  type FlightLeg,
  type FlightLookup,
  flightLookupSchema,
  getLatestTimeMs,
  isDataRecent,
  renumberLeg,
} from '@airport/domain/flights';
import { convertToLocalDate, getDaysBetween } from '@airport/domain/time';

import type { CacheEntry, Caller } from '../cache/cache-types';
import { formatInstant } from '../clock';
import { assignRotations } from './assign-rotations';
import type { BoardService } from './board-service';
import { getLookupTtlMs } from './lookup-ttl';
import type { ServiceContext } from './service-context';

/** A leg on the board departs within this many days of today, delays and time zones included. */
const BOARD_DAY_RANGE = 2;

/** `flightNumber` is normalized. */
export type LookupParameters = Pick<FlightKey, 'flightNumber' | 'departureDate'> & Partial<FlightKey>;

type LookupEntry = CacheEntry<FlightLookup>;

export interface LookupService {
  /** Background jobs pass `createInternalCaller('notifications')` as the caller. */
  lookUpFlight(parameters: LookupParameters, caller: Caller): Promise<LookupEntry>;
}

function replaceLegs(entry: LookupEntry, legs: FlightLeg[]): LookupEntry {
  return { ...entry, value: { ...entry.value, legs } };
}

function sortLegs(legs: FlightLeg[]): FlightLeg[] {
  function getSortTimeMs({ origin, destination }: FlightLeg): number {
    return getLatestTimeMs(origin) ?? getLatestTimeMs(destination) ?? 0;
  }
  return [...legs].sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second));
}

/** The result is as old as the oldest entry that contributes a leg. */
function mergeEntries(preferredEntry: LookupEntry, otherEntry: LookupEntry): LookupEntry {
  const preferredLegs = preferredEntry.value.legs;
  const otherLegs = otherEntry.value.legs.filter((leg) => !preferredLegs.some(({ id }) => id === leg.id));
  if (otherLegs.length === 0) return replaceLegs(preferredEntry, sortLegs(preferredLegs));

  const olderEntry = preferredEntry.fetchedAtMs < otherEntry.fetchedAtMs ? preferredEntry : otherEntry;
  return {
    ...replaceLegs(olderEntry, sortLegs([...preferredLegs, ...otherLegs])),
    expiresAtMs: Math.min(preferredEntry.expiresAtMs, otherEntry.expiresAtMs),
  };
}

export function createLookupService(
  { cache, quotas, providers, clock }: ServiceContext,
  boardService: BoardService,
): LookupService {
  async function readBoardLegs({
    flightNumber,
    departureDate,
  }: LookupParameters): Promise<LookupEntry | undefined> {
    const todayDate = convertToLocalDate(clock.getNowMs(), HOME_AIRPORT.tz);
    if (Math.abs(getDaysBetween(todayDate, departureDate)) > BOARD_DAY_RANGE) return undefined;

    // The failure is already logged, and the provider can still answer the lookup.
    const entry = await boardService.getBoard().catch(() => undefined);
    if (!entry) return undefined;
    const legs = findBoardLegs(entry.value.flights, flightNumber, departureDate);
    return legs.length > 0 ? { ...entry, value: { legs, fetchedAt: entry.value.fetchedAt } } : undefined;
  }

  function readProviderLegs(
    { flightNumber, departureDate }: LookupParameters,
    caller: Caller,
  ): Promise<LookupEntry> {
    return cache.readEntry<FlightLookup>(
      {
        key: `legs:${flightNumber}:${departureDate}`,
        schema: flightLookupSchema,
        quota: quotas.flights,
        getTtlMs: ({ legs }, nowMs) => getLookupTtlMs(legs, nowMs),
        async fetchValue() {
          const legs = await providers.flights.fetchLegs(flightNumber, departureDate);
          return {
            legs: assignRotations(sortLegs(legs.map((leg) => renumberLeg(leg, flightNumber)))),
            fetchedAt: formatInstant(clock.getNowMs()),
          };
        },
      },
      caller,
    );
  }

  async function lookUpFlight(parameters: LookupParameters, caller: Caller): Promise<LookupEntry> {
    const boardEntry = await readBoardLegs(parameters);
    if (!boardEntry) return readProviderLegs(parameters, caller);

    const requestedLeg = boardEntry.value.legs.find(
      ({ origin, destination, rotation }) =>
        origin.airportCode === parameters.originCode &&
        destination.airportCode === parameters.destinationCode &&
        rotation === parameters.rotation,
    );
    if (requestedLeg) return replaceLegs(boardEntry, [requestedLeg]);

    // The number can have further legs that do not touch the home airport or are outside the board's window.
    const providerEntry = await readProviderLegs(parameters, caller).catch(() => undefined);
    if (!providerEntry) return { ...boardEntry, expiresAtMs: clock.getNowMs() };

    const isBoardOutdated =
      !isDataRecent(boardEntry.value.fetchedAt, clock.getNowMs()) &&
      providerEntry.fetchedAtMs > boardEntry.fetchedAtMs;
    return isBoardOutdated
      ? mergeEntries(providerEntry, boardEntry)
      : mergeEntries(boardEntry, providerEntry);
  }

  return { lookUpFlight };
}
