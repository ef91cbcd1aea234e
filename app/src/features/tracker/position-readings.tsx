import type { Position } from '@airport/domain/flights';
import { getCompassPoint } from '@airport/domain/geography';
import { convertAltitude, convertSpeed, formatMeasurement, type Measurement } from '@airport/domain/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuantityText } from '../../components/quantity-text';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

function Reading({
  label,
  measurement,
}: {
  label: string;
  measurement: Measurement | undefined;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${label} ${measurement ? formatMeasurement(measurement) : 'unknown'}`}
      style={styles.reading}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {measurement ? <QuantityText {...measurement} /> : <QuantityText amount="—" color="textSecondary" />}
    </View>
  );
}

export function PositionReadings({ position }: { position: Position | undefined }): ReactElement {
  const styles = useStyles();
  const { useMetricUnits } = useSettings();
  const { altitudeM, speedMs, headingDeg } = position ?? {};
  return (
    <View style={styles.readings}>
      <Reading
        label="Altitude"
        measurement={altitudeM === undefined ? undefined : convertAltitude(altitudeM, useMetricUnits)}
      />
      <Reading
        label="Speed"
        measurement={speedMs === undefined ? undefined : convertSpeed(speedMs, useMetricUnits)}
      />
      <Reading
        label="Heading"
        measurement={
          headingDeg === undefined
            ? undefined
            : { amount: `${Math.round(headingDeg) % 360}°`, unit: getCompassPoint(headingDeg) }
        }
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reading: {
    flexGrow: 1,
    minWidth: '28%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
