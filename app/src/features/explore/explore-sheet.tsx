import BottomSheet from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { radii, SCREEN_MARGIN, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { SHEET_INDEXES, type SheetLayout } from './sheet-layout';

interface SheetHandleProps {
  title: string;
  caption: string;
  index: number;
  onChangeIndex: (index: number) => void;
}

/** Its button does what a drag does, for screen readers among others. */
function SheetHandle({ title, caption, index, onChangeIndex }: SheetHandleProps): ReactElement {
  const styles = useStyles();
  const { isStacked } = useCompactLayout();
  const isExpanded = index === SHEET_INDEXES.expanded;
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {!isStacked && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          color="textSecondary"
          accessibilityLabel={isExpanded ? 'Show the map' : 'Show more of the list'}
          onPress={() => onChangeIndex(isExpanded ? SHEET_INDEXES.half : index + 1)}
        />
      </View>
    </View>
  );
}

interface ExploreSheetProps extends SheetHandleProps, PropsWithChildren {
  snapPoints: SheetLayout['snapPoints'];
}

export function ExploreSheet({
  title,
  caption,
  index,
  onChangeIndex,
  ...props
}: ExploreSheetProps): ReactElement {
  const styles = useStyles();
  const renderHandle = useCallback(
    () => <SheetHandle title={title} caption={caption} index={index} onChangeIndex={onChangeIndex} />,
    [title, caption, index, onChangeIndex],
  );
  return (
    <BottomSheet
      index={index}
      snapPoints={props.snapPoints}
      onChange={onChangeIndex}
      handleComponent={renderHandle}
      backgroundStyle={styles.background}
      animateOnMount={false}
      enableDynamicSizing={false}
      // With content panning, the list is locked unless the sheet is expanded, and could not scroll to a marker's row.
      enableContentPanningGesture={false}
      // An accessible container would hide its rows from VoiceOver.
      accessible={false}
    >
      {props.children}
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { paddingTop: spacing.sm },
  indicator: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
}));
