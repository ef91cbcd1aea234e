import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../hooks/use-compact-layout';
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
  const { isStacked } = useCompactLayout();

  function changeValue(difference: number): void {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  const stepper = (
    <View style={[styles.stepper, isStacked && styles.stackedStepper]}>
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
  );

  return (
    <View>
      <ListRow title={title} subtitle={subtitle} trailing={!isStacked && stepper} />
      {isStacked && stepper}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  stackedStepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  value: { minWidth: spacing.xl },
});
