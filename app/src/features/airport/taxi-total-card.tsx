import type { TaxiFare } from '@airport/domain/taxi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/hero-card';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

/** Charges of $0 are shown too, so that the card's height is constant and the steppers below do not move. */
export function TaxiTotalCard({ fare }: { fare: TaxiFare }): ReactElement {
  const charges = [
    { label: 'Fares', amountUsd: fare.passengersUsd },
    { label: 'Bags', amountUsd: fare.bagsUsd },
    { label: 'Night', amountUsd: fare.nightUsd },
  ];
  const breakdown = charges.map(({ label, amountUsd }) => `${label} $${amountUsd}`).join(', ');
  return (
    <HeroCard
      accessible
      aria-live="polite"
      aria-label={`Total $${fare.totalUsd}. ${breakdown}`}
      style={styles.card}
    >
      <Text variant="overline" color="onHeroSecondary">
        Total from the airport
      </Text>
      <Text variant="display" color="onHero" hasTabularDigits>
        ${fare.totalUsd}
      </Text>
      <View style={styles.charges}>
        {charges.map(({ label, amountUsd }) => (
          <View key={label} style={styles.charge}>
            <Text variant="caption" color="onHero">
              {label}
            </Text>
            <Text variant="headline" color="onHero" hasTabularDigits maxFontSizeMultiplier={1.6}>
              ${amountUsd}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  charges: { flexDirection: 'row', marginTop: spacing.xs },
  charge: { flex: 1 },
});
