import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} aria-hidden style={{ flexShrink: 0 }} />;
}
