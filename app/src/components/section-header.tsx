import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './text';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" color="textSecondary" role="heading" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.sm, marginHorizontal: spacing.xs } });
