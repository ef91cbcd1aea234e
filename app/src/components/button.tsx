import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  destructive: { background: 'dangerSoft', foreground: 'danger' },
  onHero: { background: 'onHero', foreground: 'heroTop' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, trailingIcon, isBusy, variant = 'primary', size = 'regular' } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={isBusy ? undefined : props.onPress}
      disabled={props.isDisabled}
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, props.style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'body' : 'headline'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, borderRadius: radii.button, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.field, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
