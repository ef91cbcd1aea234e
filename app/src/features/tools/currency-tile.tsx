import { convertAmount, findRate, formatMoney, getReferenceAmounts } from '@airport/domain/currency';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';

import { useRatesQuery } from '../../api/use-rates-query';
import { useCurrencyPreferences } from '../../components/currency/use-currency-preferences';
import { IconBadge } from '../../components/icon-badge';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { ToolTile } from './tool-tile';

export function CurrencyTile({ onPress }: { onPress: () => void }): ReactElement {
  const rates = useRatesQuery({ isSilent: true }).data?.rates ?? {};
  const { decimalSeparator } = useDeviceLocale();
  const { currencyPair } = useCurrencyPreferences();
  const { sourceCurrency, targetCurrency } = currencyPair;
  const [amount = 1] = getReferenceAmounts(findRate(rates, sourceCurrency) ?? 1);
  const result = convertAmount({ amount, ...currencyPair, rates });
  const amountText = formatMoney(amount, sourceCurrency, { decimalSeparator, decimalCount: 0 });
  return (
    <ToolTile
      title="Currency"
      leading={<IconBadge icon={ArrowRightLeft} tone="success" />}
      value={result === null ? 'Convert' : formatMoney(result, targetCurrency, { decimalSeparator })}
      caption={result === null ? `${sourceCurrency} to ${targetCurrency}` : `for ${amountText}`}
      onPress={onPress}
    />
  );
}
