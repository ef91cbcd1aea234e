import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './text';

export interface StatusLabel {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusLabel): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
