import { getPackingAdvice, type PackingItem } from '@airport/domain/packing';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import type { RowInteractionProps } from '../../components/reorderable-row';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

interface PackingItemRowProps extends RowInteractionProps {
  item: PackingItem;
  onToggle: (item: PackingItem) => void;
}

export function PackingItemRow({ item, onToggle, ...interactionProps }: PackingItemRowProps): ReactElement {
  const styles = useStyles();
  const advice = getPackingAdvice(item.text);
  return (
    <Touchable
      role="checkbox"
      aria-checked={item.checked}
      aria-label={item.text}
      accessibilityHint={advice}
      onPress={() => onToggle(item)}
      style={styles.row}
      {...interactionProps}
    >
      <View style={[styles.checkbox, item.checked && styles.checkedCheckbox]}>
        {item.checked && <Icon icon={Check} color="onAccent" size={16} />}
      </View>
      <View style={styles.labels}>
        <Text
          variant="headline"
          weight="regular"
          color={item.checked ? 'textSecondary' : 'text'}
          style={item.checked && styles.checkedText}
        >
          {item.text}
        </Text>
        {advice && (
          <Text variant="caption" color="textSecondary">
            {advice}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
  labels: { flex: 1, gap: 2 },
  checkedText: { textDecorationLine: 'line-through' },
}));
