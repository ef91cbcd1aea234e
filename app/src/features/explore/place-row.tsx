import type { Place } from '@airport/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { CategoryThumbnail } from './category-thumbnail';

interface PlaceRowProps {
  place: Place;
  distanceText: string | undefined;
  isSelected: boolean;
  onOpen: (place: Place) => void;
  onShowOnMap: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow(props: PlaceRowProps): ReactElement {
  const { place, distanceText, isSelected } = props;
  const styles = useStyles();
  const { isNarrow } = useCompactLayout();
  const islandText = place.island === 'St. Thomas' ? undefined : `${place.island}, by boat`;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        testID="place-row"
        aria-label={[place.name, place.summary, islandText, distanceText].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => props.onOpen(place)}
        style={styles.content}
      >
        <CategoryThumbnail category={place.category} size={isNarrow ? 40 : 52} />
        <View style={styles.labels}>
          <Text variant="headline">{place.name}</Text>
          <Text variant="caption" color="textSecondary">
            {place.summary}
          </Text>
          {islandText && (
            <Text variant="label" color="accent">
              {islandText}
            </Text>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={`Show ${place.name} on the map`}
        onPress={() => props.onShowOnMap(place)}
        style={styles.mapButton}
      >
        <Icon icon={MapPin} color="accent" />
        {distanceText && (
          <Text variant="label" color="textSecondary" hasTabularDigits maxFontSizeMultiplier={1.5}>
            {distanceText}
          </Text>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row' },
  selectedRow: { backgroundColor: colors.accentSoft },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 1 },
  mapButton: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
}));
