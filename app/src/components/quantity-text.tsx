import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { type TextVariant, typography } from '../theme/typography';
import { Text } from './text';

export interface QuantityTextProps {
  amount: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** Digits followed by a unit at two thirds of their size: "2:12 PM", "468 mph". */
export function QuantityText({ amount, unit, variant = 'headline', color }: QuantityTextProps): ReactElement {
  const unitStyle = { fontSize: Math.round((typography[variant].fontSize * 2) / 3), letterSpacing: 0 };
  return (
    <Text variant={variant} color={color} hasTabularDigits numberOfLines={1}>
      {amount}
      {unit ? (
        <Text variant={variant} color={color} weight="semibold" style={unitStyle}>{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}
