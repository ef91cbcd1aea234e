import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../hooks/use-compact-layout';
import { spacing } from '../theme/metrics';
import { Card } from './card';
import { Text } from './text';

export interface Fact {
  label: string;
  value: string;
  /** The value says that the fact is not known yet. */
  isUnknown?: boolean;
}

export function FactCard({ facts }: { facts: Fact[] }): ReactElement {
  const { isStacked } = useCompactLayout();
  return (
    <Card style={[styles.card, isStacked && styles.stackedCard]}>
      {facts.map(({ label, value, isUnknown }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text
            variant="headline"
            weight={isUnknown ? 'regular' : 'semibold'}
            color={isUnknown ? 'textSecondary' : 'text'}
          >
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stackedCard: { flexDirection: 'column', flexWrap: 'nowrap' },
  fact: { flexGrow: 1, minWidth: 72, maxWidth: '100%', gap: 1 },
});
