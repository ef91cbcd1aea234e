import type { Airport } from '@airport/domain/airports';
import { type Hotel, hotelListSchema } from '@airport/domain/hotels';
import { convertToLocalDate, DAY_MS, HOUR_MS } from '@airport/domain/time';
import { z } from 'zod';

import type { CacheEntry, Caller } from '../cache/cache-types';
import { NotConfiguredError } from '../errors';
import { BASE_CURRENCY, type HotelStay } from '../providers/provider-types';
import type { ServiceContext } from './service-context';

const HOTEL_TTL_MS = DAY_MS;
const PRICE_TTL_MS = HOUR_MS;
const PRICE_MAX_AGE_MS = 6 * HOUR_MS;

const priceTableSchema = z.record(z.string(), z.number());

interface HotelSearch extends Partial<HotelStay> {
  /** Normalized, because it is part of the cache key. */
  name: string;
  airport: Airport;
}

export interface HotelService {
  /** Hotels have no price when the stay is incomplete, is in the past, or cannot be priced. */
  searchHotels(search: HotelSearch, caller: Caller): Promise<CacheEntry<{ hotels: Hotel[] }>>;
}

function getBookableStay({ checkIn, checkOut, airport }: HotelSearch, nowMs: number): HotelStay | undefined {
  if (!checkIn || !checkOut || checkOut <= checkIn) return undefined;
  return checkIn >= convertToLocalDate(nowMs, airport.tz) ? { checkIn, checkOut } : undefined;
}

function addPrice(hotel: Hotel, price: number | undefined): Hotel {
  return price === undefined ? hotel : { ...hotel, price, currency: BASE_CURRENCY };
}

export function createHotelService({ cache, quotas, providers, clock }: ServiceContext): HotelService {
  const { hotels: provider } = providers;
  const { hotels: quota } = quotas;

  async function searchHotels(search: HotelSearch, caller: Caller): Promise<CacheEntry<{ hotels: Hotel[] }>> {
    if (!provider || !quota) throw new NotConfiguredError('hotels');
    const { name, airport } = search;
    const hotelEntry = await cache.readEntry(
      {
        key: `hotels:${airport.code}:${name}`,
        schema: hotelListSchema,
        quota,
        getTtlMs: () => HOTEL_TTL_MS,
        fetchValue: async () => ({ hotels: await provider.fetchHotels(name, airport) }),
      },
      caller,
    );
    const { hotels } = hotelEntry.value;
    const stay = getBookableStay(search, clock.getNowMs());
    if (!stay || hotels.length === 0) return hotelEntry;

    // Keyed by hotel, so the keystrokes that find the same hotels share one price request.
    const hotelIds = hotels.map(({ id }) => id).sort();
    const priceEntry = await cache
      .readEntry(
        {
          key: `hotel-prices:${stay.checkIn}:${stay.checkOut}:${hotelIds.join()}`,
          schema: priceTableSchema,
          quota,
          getTtlMs: () => PRICE_TTL_MS,
          maxAgeMs: PRICE_MAX_AGE_MS,
          fetchValue: () => provider.fetchPrices(hotelIds, stay),
        },
        caller,
      )
      .catch(() => undefined);
    if (!priceEntry) return { ...hotelEntry, expiresAtMs: clock.getNowMs() };
    return {
      ...priceEntry,
      value: { hotels: hotels.map((hotel) => addPrice(hotel, priceEntry.value[hotel.id])) },
    };
  }

  return { searchHotels };
}
