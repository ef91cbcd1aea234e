import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../platform/haptics';
import { spacing } from '../theme/metrics';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Text } from './text';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Defaults to the bare number. */
  valueText?: string;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  valueText,
  onChange,
}: StepperRowProps): ReactElement {
  function changeValue(difference: number): void {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            variant="soft"
            accessibilityLabel={`Decrease ${title.toLowerCase()}`}
            isDisabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text variant="headline" align="center" hasTabularDigits aria-live="polite" style={styles.value}>
            {valueText ?? value}
          </Text>
          <IconButton
            icon={Plus}
            variant="soft"
            accessibilityLabel={`Increase ${title.toLowerCase()}`}
            isDisabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  value: { minWidth: spacing.xl },
});
