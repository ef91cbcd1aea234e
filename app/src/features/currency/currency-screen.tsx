import type { RateTable } from '@airport/domain/currency';
import { formatDate } from '@airport/domain/time';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ApiQuery } from '../../api/use-api-query';
import { useRatesQuery } from '../../api/use-rates-query';
import { useCurrencyPreferences } from '../../components/currency/use-currency-preferences';
import { ErrorState } from '../../components/error-state';
import { RefreshControl } from '../../components/refresh-control';
import { ScrollScreen } from '../../components/screen';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { Converter } from './converter';
import { ConverterSkeleton } from './converter-skeleton';
import { QuickReference } from './quick-reference';
import { RatesStatus } from './rates-status';

function RatesPlaceholder({ query }: { query: ApiQuery<RateTable> }): ReactElement {
  if (query.isOffline) {
    return (
      <StateView
        icon={WifiOff}
        tone="warning"
        title="No rates yet"
        message="Connect once to get exchange rates. After that, the converter works offline."
      />
    );
  }
  if (query.hasFailed) {
    return (
      <ErrorState
        title="Couldn’t load rates"
        message="Exchange rates aren’t available right now. Try again in a moment."
        onRetry={query.refresh}
      />
    );
  }
  return <ConverterSkeleton />;
}

export function CurrencyScreen(): ReactElement {
  const query = useRatesQuery();
  const { currencyPair } = useCurrencyPreferences();
  const rateTable = query.data;

  if (!rateTable) {
    return (
      <ScrollScreen>
        <RatesPlaceholder query={query} />
      </ScrollScreen>
    );
  }

  const dateText = rateTable.rateDate ? ` for ${formatDate(rateTable.rateDate, 'monthDay')}` : '';
  return (
    <ScrollScreen refreshControl={<RefreshControl onRefresh={query.refresh} />}>
      <RatesStatus query={query} rateTable={rateTable} />
      <Converter pair={currencyPair} rates={rateTable.rates} />
      <QuickReference pair={currencyPair} rates={rateTable.rates} />
      <Text variant="caption" color="textSecondary" align="center">
        {`Daily central bank rates${dateText}. Your bank or card may add a fee. St. Thomas uses the US dollar.`}
      </Text>
    </ScrollScreen>
  );
}
