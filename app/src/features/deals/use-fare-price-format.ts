import { convertAmount, formatMoney } from '@airport/domain/currency';

import { useRatesQuery } from '../../api/use-rates-query';
import { useSettings } from '../../database/use-settings';
import { useDeviceLocale } from '../../platform/use-device-locale';

interface FarePriceFormat {
  /** The home currency, or `fareCurrency` when there is no rate between the two. */
  displayCurrency: string;
  /** Converts a per-person amount and rounds it, then multiplies, so the total matches the price beside it. */
  formatPrice: (amount: number, passengerCount?: number) => string;
}

export function useFarePriceFormat(fareCurrency: string): FarePriceFormat {
  const { homeCurrency } = useSettings();
  const { decimalSeparator } = useDeviceLocale();
  const rates = useRatesQuery({ isSilent: true }).data?.rates ?? {};

  function convertFare(amount: number): number | null {
    return convertAmount({ amount, sourceCurrency: fareCurrency, targetCurrency: homeCurrency, rates });
  }

  const displayCurrency = convertFare(1) === null ? fareCurrency : homeCurrency;
  return {
    displayCurrency,
    formatPrice: (amount, passengerCount = 1) =>
      formatMoney(Math.round(convertFare(amount) ?? amount) * passengerCount, displayCurrency, {
        decimalSeparator,
        decimalCount: 0,
      }),
  };
}
