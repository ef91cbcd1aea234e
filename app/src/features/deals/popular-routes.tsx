import { findAirport } from '@airport/domain/airports';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { playHaptic } from '../../platform/haptics';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

const POPULAR_AIRPORT_CODES = ['MIA', 'ATL', 'JFK', 'CLT', 'SJU', 'MCO'];

interface PopularRoutesProps {
  title: string;
  selectedCode: string;
  onSelect: (airportCode: string) => void;
}

export function PopularRoutes({ title, selectedCode, onSelect }: PopularRoutesProps): ReactElement {
  const styles = useStyles();
  const { isStacked } = useCompactLayout();

  function selectAirport(airportCode: string): void {
    playHaptic('selection');
    onSelect(airportCode);
  }

  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {POPULAR_AIRPORT_CODES.flatMap((code) => findAirport(code) ?? []).map(({ code, city }) => {
          const isSelected = code === selectedCode;
          return (
            <Touchable
              key={code}
              aria-label={city}
              aria-selected={isSelected}
              onPress={() => selectAirport(code)}
              style={[styles.tile, isStacked && styles.wideTile, isSelected && styles.selectedTile]}
            >
              <Text variant="headline" weight="bold" color={isSelected ? 'onAccent' : 'accent'}>
                {code}
              </Text>
              <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {city}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wideTile: { flexBasis: '45%' },
  selectedTile: { backgroundColor: colors.accent },
}));
