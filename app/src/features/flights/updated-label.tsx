import { formatAge } from '@airport/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusDot } from '../../components/status-dot';
import { Text } from '../../components/text';

export function UpdatedLabel({ fetchedAt, nowMs }: { fetchedAt: string; nowMs: number }): ReactElement {
  return (
    <View style={styles.label}>
      <StatusDot tone="success" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
      >{`Updated ${formatAge(nowMs - Date.parse(fetchedAt))}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
