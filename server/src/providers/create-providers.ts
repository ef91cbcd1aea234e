import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Logger } from '../logger';
import { createAdsbLolProvider } from './adsblol/adsblol-provider';
import { createAeroDataBoxProvider } from './aerodatabox/aerodatabox-provider';
import { createAviationWeatherProvider } from './aviationweather/aviationweather-provider';
import { createExpoPushProvider } from './expo/expo-push-provider';
import { createFrankfurterProvider } from './frankfurter/frankfurter-provider';
import { createIgnavProvider } from './ignav/ignav-provider';
import { createLiteApiProvider } from './liteapi/liteapi-provider';
import { createNwsProvider } from './nws/nws-provider';
import type { Providers } from './provider-types';

/** For the free feeds with a fixed key. Their TTL bounds their use, and a day of retries stays below this. */
const FREE_FEED_DAILY_QUOTA = 10_000;

export function createProviders(config: Config, clock: Clock, logger: Logger): Providers {
  const clientOptions = { contact: config.PROVIDER_CONTACT, logger };
  const freeFeedOptions = { ...clientOptions, dailyQuota: FREE_FEED_DAILY_QUOTA };
  return {
    flights: createAeroDataBoxProvider({
      ...clientOptions,
      baseUrl: config.AERODATABOX_BASE_URL,
      apiKey: config.AERODATABOX_API_KEY,
      dailyQuota: config.AERODATABOX_DAILY_QUOTA,
      clock,
    }),
    positions: createAdsbLolProvider({
      ...clientOptions,
      baseUrl: config.ADSBLOL_BASE_URL,
      apiKey: config.ADSBLOL_API_KEY,
      dailyQuota: config.ADSBLOL_DAILY_QUOTA,
    }),
    rates: createFrankfurterProvider({ ...freeFeedOptions, baseUrl: config.FRANKFURTER_BASE_URL }),
    observations: createAviationWeatherProvider({
      ...freeFeedOptions,
      baseUrl: config.AVIATIONWEATHER_BASE_URL,
    }),
    warnings: createNwsProvider({ ...freeFeedOptions, baseUrl: config.NWS_BASE_URL }),
    hotels: config.LITEAPI_API_KEY
      ? createLiteApiProvider({
          ...clientOptions,
          baseUrl: config.LITEAPI_BASE_URL,
          apiKey: config.LITEAPI_API_KEY,
          dailyQuota: config.LITEAPI_DAILY_QUOTA,
        })
      : undefined,
    fares: config.IGNAV_API_KEY
      ? createIgnavProvider({
          ...clientOptions,
          baseUrl: config.IGNAV_BASE_URL,
          apiKey: config.IGNAV_API_KEY,
          dailyQuota: config.IGNAV_DAILY_QUOTA,
        })
      : undefined,
    push: createExpoPushProvider({
      ...clientOptions,
      baseUrl: config.EXPO_PUSH_BASE_URL,
      accessToken: config.EXPO_ACCESS_TOKEN,
    }),
  };
}
