import {
  addRecentCurrencies,
  currencyCodeSchema,
  type CurrencyPair,
  currencyPairSchema,
  MAX_RECENT_CURRENCY_COUNT,
} from '@airport/domain/currency';
import { z } from 'zod';

import type { Database } from './open-database';
import { getSettingValues, saveSettingValues } from './settings-repository';

/** Stored in the settings table, but outside `Settings`, so that a swap does not render every `useSettings` caller. */
export const currencyPreferencesSchema = z
  .object({
    currencyPair: currencyPairSchema,
    recentCurrencies: z.array(currencyCodeSchema).max(MAX_RECENT_CURRENCY_COUNT),
  })
  .partial();

type CurrencyPreferences = z.infer<typeof currencyPreferencesSchema>;

export function getCurrencyPreferences(database: Database): CurrencyPreferences {
  return currencyPreferencesSchema.parse(getSettingValues(database));
}

export function saveCurrencyPair(database: Database, currencyPair: CurrencyPair): void {
  const { recentCurrencies = [] } = getCurrencyPreferences(database);
  const usedCodes = [currencyPair.sourceCurrency, currencyPair.targetCurrency];
  saveSettingValues(database, {
    currencyPair,
    recentCurrencies: addRecentCurrencies(recentCurrencies, usedCodes),
  });
}
