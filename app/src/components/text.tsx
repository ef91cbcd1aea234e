import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fontFamilies, type FontWeight, type TextVariant, typography } from '../theme/typography';

/** Large type grows less, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, largeTitle: 1.4, title: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  hasTabularDigits?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  hasTabularDigits,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        hasTabularDigits && styles.tabularDigits,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabularDigits: { fontVariant: ['tabular-nums'] } });
