import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { StatusDot } from '../status-dot';
import type { StatusLabel } from '../status-pill';
import { Text } from '../text';

/** A status that floats over a map. */
export function MapPill({ label, tone }: StatusLabel): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <StatusDot tone={tone} />
      <Text variant="caption" weight="semibold" hasTabularDigits maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
