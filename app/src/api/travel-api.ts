import { type RateTable, rateTableSchema } from '@airport/domain/currency';
import { type Hotel, hotelListSchema, type HotelSearchRequest } from '@airport/domain/hotels';
import { type Weather, weatherSchema } from '@airport/domain/weather';

import type { SendRequest } from './http-client';

const HOTEL_SEARCH_TIMEOUT_MS = 15_000;

export interface HotelSearch {
  searchHotels(request: HotelSearchRequest): Promise<Hotel[]>;
}

export interface TravelApi {
  getRates(): Promise<RateTable>;
  getWeather(): Promise<Weather>;
}

export function createHotelSearch(sendRequest: SendRequest): HotelSearch {
  return {
    async searchHotels(request) {
      const { hotels } = await sendRequest({
        path: '/hotels',
        query: { ...request },
        schema: hotelListSchema,
        timeoutMs: HOTEL_SEARCH_TIMEOUT_MS,
      });
      return hotels;
    },
  };
}

export function createTravelApi(sendRequest: SendRequest): TravelApi {
  return {
    getRates: () => sendRequest({ path: '/rates', schema: rateTableSchema }),
    getWeather: () => sendRequest({ path: '/weather', schema: weatherSchema }),
  };
}
