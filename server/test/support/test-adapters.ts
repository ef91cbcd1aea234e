import { createLogger } from '../../src/logger';
import { createAdsbLolProvider } from '../../src/providers/adsblol/adsblol-provider';
import { createAeroDataBoxProvider } from '../../src/providers/aerodatabox/aerodatabox-provider';
import { createAviationWeatherProvider } from '../../src/providers/aviationweather/aviationweather-provider';
import { createExpoPushProvider } from '../../src/providers/expo/expo-push-provider';
import { createFrankfurterProvider } from '../../src/providers/frankfurter/frankfurter-provider';
import { createIgnavProvider } from '../../src/providers/ignav/ignav-provider';
import { createLiteApiProvider } from '../../src/providers/liteapi/liteapi-provider';
import { createNwsProvider } from '../../src/providers/nws/nws-provider';
import type { Providers } from '../../src/providers/provider-types';
import type { ProviderServer } from './provider-server';
import { createTestClock } from './test-clock';

export type Adapters = Required<Providers>;

/** Returns every real adapter, pointed at `upstream`. */
export function createAdapters({ baseUrl }: Pick<ProviderServer, 'baseUrl'>, timeoutMs = 4000): Adapters {
  const options = { baseUrl, apiKey: 'secret', dailyQuota: 1, timeoutMs, logger: createLogger('silent') };
  return {
    flights: createAeroDataBoxProvider({ ...options, clock: createTestClock() }),
    positions: createAdsbLolProvider(options),
    rates: createFrankfurterProvider(options),
    observations: createAviationWeatherProvider(options),
    warnings: createNwsProvider(options),
    hotels: createLiteApiProvider(options),
    fares: createIgnavProvider(options),
    push: createExpoPushProvider({ ...options, accessToken: 'secret' }),
  };
}
