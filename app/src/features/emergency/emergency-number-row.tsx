import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useDialNumber } from '../../platform/use-dial-number';
import { spacing } from '../../theme/metrics';
import type { EmergencyNumber } from './emergency-contacts';

export function EmergencyNumberRow({ label, number, note, icon, tone }: EmergencyNumber): ReactElement {
  const dialNumber = useDialNumber();
  const { isStacked } = useCompactLayout();
  return (
    <Touchable
      aria-label={`${label}, call ${number}`}
      accessibilityHint={note}
      onPress={() => dialNumber(number)}
      style={styles.row}
    >
      {!isStacked && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant="headline">{label}</Text>
        <Text weight="medium">{number}</Text>
        {note ? (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </View>
      <Icon icon={Phone} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 1 },
});
