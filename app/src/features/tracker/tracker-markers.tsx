import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AircraftGlyph } from '../../components/flights/aircraft-glyph';
import { Text } from '../../components/text';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook, useTheme } from '../../theme/theme';

export function AircraftMarker({
  headingDeg,
  isStale,
}: {
  headingDeg: number;
  isStale: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="aircraft-marker" style={[styles.aircraft, !isStale && styles.liveAircraft]}>
      <AircraftGlyph
        size={42}
        headingDeg={headingDeg}
        color={isStale ? colors.textSecondary : colors.text}
        outlineColor={colors.surface}
      />
    </View>
  );
}

export function AirportMarker({ airportCode }: { airportCode: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.airport}>
      <View style={styles.airportRing} />
      <View style={styles.airportLabel}>
        <Text variant="label" weight="bold" color="background" allowFontScaling={false}>
          {airportCode}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  aircraft: {
    width: 68,
    height: 68,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  liveAircraft: { backgroundColor: `${colors.accent}2E` },
  // Android clips a marker to its bounds, so the frame includes the label and keeps the ring at its center.
  airport: { width: 56, height: 68, alignItems: 'center', justifyContent: 'center' },
  airportRing: {
    width: 15,
    height: 15,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  airportLabel: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
  },
}));
