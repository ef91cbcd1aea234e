import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Logger } from '../logger';
import { createAdsbLolProvider } from './adsblol/adsblol-provider';
import { createAeroDataBoxProvider } from './aerodatabox/aerodatabox-provider';
import type { Providers } from './provider-types';

export function createProviders(config: Config, clock: Clock, logger: Logger): Providers {
  return {
    flights: createAeroDataBoxProvider({
      baseUrl: config.AERODATABOX_BASE_URL,
      apiKey: config.AERODATABOX_API_KEY,
      dailyQuota: config.AERODATABOX_DAILY_QUOTA,
      clock,
      logger,
    }),
    positions: createAdsbLolProvider({
      baseUrl: config.ADSBLOL_BASE_URL,
      apiKey: config.ADSBLOL_API_KEY,
      dailyQuota: config.ADSBLOL_DAILY_QUOTA,
      logger,
    }),
  };
}
