import { findCurrency } from '@airport/domain/currency';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { CurrencyFlag } from '../../components/currency/currency-flag';
import { CurrencyPicker } from '../../components/currency/currency-picker';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

interface CurrencyCardProps extends PropsWithChildren {
  title: string;
  currencyCode: string;
  onSelect: (currencyCode: string) => void;
}

/** One side of the converter: a button that picks the currency, above the amount. */
export function CurrencyCard({ title, currencyCode, onSelect, children }: CurrencyCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currencyName = findCurrency(currencyCode)?.name;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title} ${currencyName ?? currencyCode}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <CurrencyFlag currencyCode={currencyCode} />
        <Text variant="headline">{currencyCode}</Text>
        <Text color="textSecondary" numberOfLines={1} style={styles.name}>
          {currencyName}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {children}
      {isPickerOpen && (
        <CurrencyPicker
          title={title}
          selectedCode={currencyCode}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  name: { flexShrink: 1 },
});
