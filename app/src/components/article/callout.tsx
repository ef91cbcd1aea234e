import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../database/use-settings';
import { TONE_COLORS } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../icon';
import { Text } from '../text';
import type { CalloutContent } from './article-schema';
import { formatClockTemplate } from './clock-template';

/** The main point of an article. */
export function Callout({ tone, title, text }: CalloutContent): ReactElement {
  const { colors } = useTheme();
  const { use24h } = useSettings();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View accessible style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Icon icon={tone === 'warning' ? TriangleAlert : Lightbulb} color={foreground} size={22} />
      <View style={styles.labels}>
        <Text variant="headline" color={foreground}>
          {title}
        </Text>
        <Text style={styles.text}>{formatClockTemplate(text, use24h)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  labels: { flex: 1, gap: spacing.xs },
  text: { lineHeight: 22 },
});
