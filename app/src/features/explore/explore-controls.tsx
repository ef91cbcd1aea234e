import { PLACE_CATEGORIES, type PlaceCategory } from '@airport/domain/places';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Chip, ChipRow } from '../../components/chip';
import { SearchField } from '../../components/search-field';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { radii, SCREEN_MARGIN, shadows, spacing } from '../../theme/metrics';
import { CATEGORY_APPEARANCES } from './place-categories';

interface ExploreControlsProps {
  searchText: string;
  /** Undefined during a search, which covers every category. */
  selectedCategory: PlaceCategory | undefined;
  onChangeSearchText: (searchText: string) => void;
  onFocusSearch: () => void;
  onSelectCategory: (category: PlaceCategory) => void;
  onOpenTopics: () => void;
}

export function ExploreControls(props: ExploreControlsProps): ReactElement {
  const { isNarrow } = useCompactLayout();
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            placeholder="Search"
            aria-label="Search places and tips"
            value={props.searchText}
            onChangeText={props.onChangeSearchText}
            onFocus={props.onFocusSearch}
          />
        </View>
        <Button
          label={isNarrow ? 'Tips' : 'Island tips'}
          icon={BookOpen}
          size="small"
          onPress={props.onOpenTopics}
          style={styles.topicsButton}
        />
      </View>
      <ChipRow>
        {PLACE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_APPEARANCES[category].label}
            icon={CATEGORY_APPEARANCES[category].icon}
            isSelected={category === props.selectedCategory}
            onPress={() => props.onSelectCategory(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1, borderRadius: radii.field, boxShadow: shadows.floating },
  topicsButton: { boxShadow: shadows.floating },
});
