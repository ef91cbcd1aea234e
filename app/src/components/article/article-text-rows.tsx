import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../text';

/** The value wraps below the label when both do not fit on one line. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, styles.fact]}>
      <Text color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text weight="semibold" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

export function BulletRow({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.row, styles.bullet]}>
      <Text aria-hidden color="accent" weight="bold" style={styles.text}>
        •
      </Text>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

export function EntryRow({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible style={[styles.row, styles.entry]}>
      <Text variant="headline">{title}</Text>
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  bullet: { flexDirection: 'row', gap: 10 },
  entry: { gap: 2 },
  text: { flexShrink: 1, lineHeight: 22 },
});
