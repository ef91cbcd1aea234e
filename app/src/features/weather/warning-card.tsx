import type { WeatherWarning } from '@airport/domain/weather';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { Text } from '../../components/text';
import { formatWarningPeriod, getWarningTone } from '../../components/weather/weather-warnings';
import { useSettings } from '../../database/use-settings';
import { TONE_COLORS } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

function WarningSection({ title, text }: { title: string; text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.section}>
      <Text variant="overline" color="textSecondary" role="heading">
        {title}
      </Text>
      <Text selectable style={styles.paragraphs}>
        {text}
      </Text>
    </View>
  );
}

export function WarningCard({ warning, nowMs }: { warning: WeatherWarning; nowMs: number }): ReactElement {
  const { use24h } = useSettings();
  const tone = getWarningTone(warning);
  return (
    <Card style={styles.card}>
      <IconBadge icon={TriangleAlert} tone={tone} size={48} />
      <View style={styles.section}>
        <Text variant="title" role="heading">
          {warning.event}
        </Text>
        <Text weight="semibold" color={TONE_COLORS[tone].foreground}>
          {formatWarningPeriod(warning, { nowMs, use24h })}
        </Text>
      </View>
      <WarningSection title="What to do" text={warning.instruction} />
      <WarningSection title="Details" text={warning.description} />
      <Text variant="caption" color="textSecondary">
        {warning.headline ?? `Issued by ${warning.sender ?? 'the National Weather Service'}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  section: { gap: spacing.xs },
  paragraphs: { lineHeight: 22 },
});
