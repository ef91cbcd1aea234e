import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { FontWeight } from '../theme/typography';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** `headline` is the size of a navigation bar's buttons. */
  variant?: 'body' | 'headline';
  weight?: FontWeight;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  variant = 'body',
  weight = 'semibold',
  color = 'accent',
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant={variant} weight={weight} color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
