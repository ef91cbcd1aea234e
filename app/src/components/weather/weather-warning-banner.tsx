import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeatherQuery } from '../../api/use-weather-query';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { TONE_COLORS } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { formatWarningPeriod, getWarningTone, selectActiveWarnings } from './weather-warnings';

/** Names the most severe active warning, and opens the full text of all of them. */
export function WeatherWarningBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { use24h } = useSettings();
  const nowMs = useNowMs();
  const [warning, ...otherWarnings] = selectActiveWarnings(useWeatherQuery().data?.warningReport, nowMs);
  if (!warning) return null;

  const { foreground, background } = TONE_COLORS[getWarningTone(warning)];
  const period = formatWarningPeriod(warning, { nowMs, use24h });
  return (
    <Touchable
      onPress={() => navigation.navigate('WeatherWarnings')}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={TriangleAlert} color={foreground} size={24} />
      <View style={styles.labels}>
        <Text variant="headline" color={foreground}>
          {warning.event}
        </Text>
        <Text variant="caption" color={foreground}>
          {otherWarnings.length > 0 ? `${period} · ${otherWarnings.length} more` : period}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={foreground} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  labels: { flex: 1, gap: 1 },
});
