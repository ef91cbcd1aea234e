import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useDialNumber } from '../../platform/use-dial-number';
import { lightColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { GENERAL_EMERGENCY_NUMBER } from './emergency-contacts';

/** The dark theme's `danger` is a pale text color, so the card keeps the light theme's in both. */
const CARD_COLOR = lightColors.danger;

export function EmergencyCallCard(): ReactElement {
  const dialNumber = useDialNumber();
  return (
    <Touchable
      aria-label={`Call ${GENERAL_EMERGENCY_NUMBER} for any emergency`}
      onPress={() => dialNumber(GENERAL_EMERGENCY_NUMBER)}
      style={styles.card}
    >
      <View style={styles.labels}>
        <Text variant="overline" color="onHero">
          Any emergency
        </Text>
        <Text variant="display" color="onHero">{`Call ${GENERAL_EMERGENCY_NUMBER}`}</Text>
        <Text color="onHero">US Virgin Islands</Text>
      </View>
      <View style={styles.circle}>
        <Phone aria-hidden color={CARD_COLOR} size={28} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: CARD_COLOR,
  },
  labels: { flex: 1, gap: 2 },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: lightColors.onHero,
  },
});
