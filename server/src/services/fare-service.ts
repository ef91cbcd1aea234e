import {
  createLiveSearchUrl,
  fareOfferSchema,
  fareResultsSchema,
  type FareSearch,
  getEarliestDepartureDate,
  type NearbyFares,
  nearbyFaresSchema,
} from '@airport/domain/fares';
import { addDays, getDaysBetween, HOUR_MS, MINUTE_MS } from '@airport/domain/time';
import { z } from 'zod';

import type { CacheEntry, Caller } from '../cache/cache-types';
import { formatInstant } from '../clock';
import { NotConfiguredError } from '../errors';
import {
  BASE_CURRENCY,
  type BookingTarget,
  type FareDateRange,
  type FareProvider,
} from '../providers/provider-types';
import { selectOffers } from './select-offers';
import type { ServiceContext } from './service-context';

const FARE_TTL_MS = 15 * MINUTE_MS;
const FARE_MAX_AGE_MS = HOUR_MS;
const NEARBY_DATE_COUNT = 7;

/** It has no `bookUrl`, which can depend on the request's origin and so must not be shared between clients. */
const offerListSchema = fareResultsSchema.extend({
  offers: z.array(fareOfferSchema.omit({ bookUrl: true })),
});
const bookingLinkSchema = z.object({ url: z.string().optional() });

export type OfferList = z.infer<typeof offerListSchema>;

export interface FareService {
  searchFares(search: FareSearch, caller: Caller): Promise<CacheEntry<OfferList>>;
  getNearbyFares(search: FareSearch, caller: Caller): Promise<CacheEntry<NearbyFares>>;
  /** Returns undefined when there is no seller's page, for any reason. */
  findSellerUrl(target: BookingTarget, search: FareSearch, caller: Caller): Promise<string | undefined>;
}

function createSearchKey(search: FareSearch): string {
  return [
    search.originCode,
    search.destinationCode,
    search.departureDate,
    search.returnDate,
    search.passengerCount,
  ].join(':');
}

/** Centers the range on the departure date, unless it would then start in the past. */
function getNearbyRange({ departureDate, returnDate, ...route }: FareSearch, nowMs: number): FareDateRange {
  const centeredStartDate = addDays(departureDate, -Math.floor(NEARBY_DATE_COUNT / 2));
  const earliestDate = getEarliestDepartureDate(route.originCode, nowMs);
  const startDate = centeredStartDate < earliestDate ? earliestDate : centeredStartDate;
  const stayDayCount = returnDate ? getDaysBetween(departureDate, returnDate) : undefined;
  return { ...route, startDate, endDate: addDays(startDate, NEARBY_DATE_COUNT - 1), stayDayCount };
}

function listNearbyDates(
  { startDate, stayDayCount }: FareDateRange,
  prices: Record<string, number>,
): NearbyFares['dates'] {
  return Array.from({ length: NEARBY_DATE_COUNT }, (_value, dayIndex) => {
    const departureDate = addDays(startDate, dayIndex);
    const returnDate = stayDayCount === undefined ? undefined : addDays(departureDate, stayDayCount);
    return { departureDate, returnDate, price: prices[departureDate] ?? null };
  });
}

export function createFareService({ cache, quotas, providers, clock }: ServiceContext): FareService {
  async function readFares<Value extends object>(
    key: string,
    schema: z.ZodType<Value>,
    caller: Caller,
    fetchValue: (provider: FareProvider) => Promise<Value>,
  ): Promise<CacheEntry<Value>> {
    const { fares: provider } = providers;
    const { fares: quota } = quotas;
    if (!provider || !quota) throw new NotConfiguredError('fares');
    return cache.readEntry(
      {
        key,
        schema,
        quota,
        getTtlMs: () => FARE_TTL_MS,
        maxAgeMs: FARE_MAX_AGE_MS,
        fetchValue: () => fetchValue(provider),
      },
      caller,
    );
  }

  return {
    searchFares: (search, caller) =>
      readFares(`fares:${createSearchKey(search)}`, offerListSchema, caller, async (provider) => ({
        offers: selectOffers(await provider.fetchOffers(search)),
        searchUrl: createLiveSearchUrl(search),
        fetchedAt: formatInstant(clock.getNowMs()),
      })),

    getNearbyFares(search, caller) {
      const range = getNearbyRange(search, clock.getNowMs());
      const key = [
        'nearby-fares',
        range.originCode,
        range.destinationCode,
        range.startDate,
        range.stayDayCount,
        range.passengerCount,
      ].join(':');
      return readFares(key, nearbyFaresSchema, caller, async (provider) => ({
        dates: listNearbyDates(range, await provider.fetchLowestPrices(range)),
        currency: BASE_CURRENCY,
        fetchedAt: formatInstant(clock.getNowMs()),
      }));
    },

    async findSellerUrl(target, search, caller) {
      const key = `booking-link:${createSearchKey(search)}:${JSON.stringify(target)}`;
      const entry = await readFares(key, bookingLinkSchema, caller, async (provider) => ({
        url: await provider.fetchBookingUrl(target, search),
      })).catch(() => undefined);
      return entry?.value.url;
    },
  };
}
