import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup } from '../../components/card';
import { PulsingView } from '../../components/pulsing-view';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AMOUNT_HEIGHT, SWAP_BUTTON_LAYOUT } from './converter-layout';

const REFERENCE_AMOUNT_WIDTHS = [28, 36, 44, 52];

function CurrencyCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Card testID="currency-card-skeleton" style={styles.card}>
      <PulsingView style={styles.currency}>
        <View style={[styles.bar, styles.flag]} />
        <View style={[styles.bar, styles.name]} />
      </PulsingView>
      <PulsingView style={styles.amountRow}>
        <View style={[styles.bar, styles.amount]} />
      </PulsingView>
    </Card>
  );
}

export function ConverterSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading exchange rates" style={styles.container}>
      <View style={[styles.bar, styles.caption]} />
      <View>
        <CurrencyCardSkeleton />
        <View style={styles.swapButton} />
        <CurrencyCardSkeleton />
      </View>
      <View style={[styles.bar, styles.caption]} />
      <View style={[styles.bar, styles.heading]} />
      <RowGroup>
        {REFERENCE_AMOUNT_WIDTHS.map((width) => (
          <PulsingView key={width} style={styles.referenceRow}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.referenceResult]} />
          </PulsingView>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: spacing.md },
  bar: { height: 14, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  caption: { alignSelf: 'center', width: '45%', height: 10, marginVertical: spacing.xs },
  card: { gap: spacing.xs, paddingTop: spacing.md },
  currency: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: MIN_TOUCH_SIZE },
  flag: { width: 28, height: 28 },
  name: { width: '40%' },
  amountRow: { height: AMOUNT_HEIGHT, justifyContent: 'center' },
  amount: { width: '35%', height: 32, borderRadius: radii.badge },
  swapButton: { ...SWAP_BUTTON_LAYOUT, borderColor: colors.background, backgroundColor: colors.surfaceMuted },
  heading: { width: '35%', margin: spacing.xs, marginTop: spacing.md },
  referenceRow: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
  referenceResult: { width: 64 },
}));
