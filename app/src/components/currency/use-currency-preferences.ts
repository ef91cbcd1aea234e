import { type CurrencyPair, getDefaultPair } from '@airport/domain/currency';

import { getCurrencyPreferences } from '../../database/currency-repository';
import { useDatabaseQuery } from '../../database/database-hooks';
import { useSettings } from '../../database/use-settings';

/** Returns the last used pair and currencies. Until the user picks one, they follow the home currency. */
export function useCurrencyPreferences(): { currencyPair: CurrencyPair; recentCurrencies: string[] } {
  const { homeCurrency } = useSettings();
  const preferences = useDatabaseQuery(['currencyPreferences'], getCurrencyPreferences);
  return {
    currencyPair: preferences.currencyPair ?? getDefaultPair(homeCurrency),
    recentCurrencies: preferences.recentCurrencies ?? [],
  };
}
