import {
  convertAmount,
  type CurrencyPair,
  findRate,
  formatMoney,
  formatUnitRate,
  getReferenceAmounts,
  getUnitRate,
  type RateTable,
} from '@airport/domain/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/card';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { spacing } from '../../theme/metrics';

interface QuickReferenceProps {
  pair: CurrencyPair;
  rates: RateTable['rates'];
}

/** The unit rate both ways, and a table of round amounts. Renders nothing if a rate is missing. */
export function QuickReference({ pair, rates }: QuickReferenceProps): ReactElement | null {
  const { decimalSeparator } = useDeviceLocale();
  const { sourceCurrency, targetCurrency } = pair;
  const sourceRate = findRate(rates, sourceCurrency);
  const unitRate = getUnitRate({ ...pair, rates });
  if (sourceRate === null || unitRate === null) return null;

  const rows = getReferenceAmounts(sourceRate).flatMap((amount) => {
    const result = convertAmount({ amount, ...pair, rates });
    if (result === null) return [];
    return {
      sourceText: formatMoney(amount, sourceCurrency, { decimalSeparator, decimalCount: 0 }),
      targetText: formatMoney(result, targetCurrency, { decimalSeparator }),
    };
  });

  return (
    <>
      <View style={styles.unitRates}>
        <Text variant="caption" color="textSecondary">
          {`1 ${sourceCurrency} = ${formatUnitRate(unitRate, decimalSeparator)} ${targetCurrency}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`1 ${targetCurrency} = ${formatUnitRate(1 / unitRate, decimalSeparator)} ${sourceCurrency}`}
        </Text>
      </View>
      <SectionHeader title="Quick reference" />
      <RowGroup>
        {rows.map(({ sourceText, targetText }) => (
          <View key={sourceText} accessible aria-label={`${sourceText} is ${targetText}`} style={styles.row}>
            <Text hasTabularDigits>{sourceText}</Text>
            <Text weight="semibold" hasTabularDigits>
              {targetText}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  unitRates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
