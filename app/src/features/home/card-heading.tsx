import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

/** Labels the row below it, inside a `RowGroup`. */
export function CardHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" color="textSecondary" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: -6 },
});
