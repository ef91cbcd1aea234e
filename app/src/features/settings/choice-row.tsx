import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/segmented-control';
import { Text } from '../../components/text';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';

interface ChoiceRowProps {
  title: string;
  offLabel: string;
  onLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A boolean setting whose two values both have a name, which a switch could not show. */
export function ChoiceRow({ title, offLabel, onLabel, value, onChange }: ChoiceRowProps): ReactElement {
  const { isNarrow } = useCompactLayout();
  return (
    <View style={[styles.row, !isNarrow && styles.wideRow]}>
      <Text variant="headline">{title}</Text>
      <View style={!isNarrow && styles.control}>
        <SegmentedControl
          options={[
            { value: 'off', label: offLabel },
            { value: 'on', label: onLabel },
          ]}
          value={value ? 'on' : 'off'}
          onChange={(selectedValue) => onChange(selectedValue === 'on')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  wideRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  control: { width: 190 },
});
