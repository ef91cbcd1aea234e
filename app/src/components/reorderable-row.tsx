import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, type AccessibilityProps, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { RowMove } from '../database/sort-order';
import { playHaptic } from '../platform/haptics';
import { MIN_TOUCH_SIZE, radii, shadows } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { GroupedRow } from './card';
import { Icon } from './icon';
import { createAccessibilityActions, SwipeToDelete } from './swipe-to-delete';
import { Touchable } from './touchable';

export const DRAG_DELAY_MS = 250;

/** Spread onto the pressable that holds a row's content. */
export interface RowInteractionProps extends AccessibilityProps {
  delayLongPress: number;
  onLongPress: () => void;
}

export interface RowCallbacks<Row> {
  renderContent: (row: Row, interactionProps: RowInteractionProps) => ReactElement;
  /** Returns whether the new order was saved. */
  onMove: (move: RowMove) => boolean;
  onDelete: (row: Row) => void;
  onEdit?: (row: Row) => void;
}

interface ReorderableRowProps<Row> extends RowCallbacks<Row> {
  row: Row;
  index: number;
  isLast: boolean;
  onOpenMenu: (row: Row, index: number) => void;
}

function UnmemoizedRow<Row>(props: ReorderableRowProps<Row>): ReactElement {
  const { row, index, isLast, renderContent, onMove, onDelete, onEdit, onOpenMenu } = props;
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  function moveToIndex(toIndex: number): void {
    if (onMove({ fromIndex: index, toIndex })) {
      AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
    }
  }

  const dragProps = {
    delayLongPress: DRAG_DELAY_MS,
    onLongPress: () => {
      playHaptic('drag');
      startDrag();
    },
  };
  const accessibilityProps = createAccessibilityActions({
    ...(onEdit && { Edit: () => onEdit(row) }),
    ...(index > 0 && { 'Move up': () => moveToIndex(index - 1) }),
    ...(!isLast && { 'Move down': () => moveToIndex(index + 1) }),
    Delete: () => onDelete(row),
  });

  return (
    <View style={isDragged && styles.dragged}>
      <GroupedRow isFirst={index === 0 || isDragged} isLast={isLast || isDragged}>
        <SwipeToDelete onDelete={() => onDelete(row)}>
          <View style={styles.row}>
            {renderContent(row, { ...dragProps, ...accessibilityProps })}
            {/* A screen reader uses the content's accessibility actions instead. */}
            <Touchable
              aria-hidden
              testID="row-handle"
              onPress={() => onOpenMenu(row, index)}
              style={styles.handle}
              {...dragProps}
            >
              <Icon icon={GripVertical} size={18} />
            </Touchable>
          </View>
        </SwipeToDelete>
      </GroupedRow>
    </View>
  );
}

// `memo` drops the type parameter.
export const ReorderableRow = memo(UnmemoizedRow) as typeof UnmemoizedRow;

const useStyles = createStyleHook((colors) => ({
  dragged: { borderRadius: radii.card, boxShadow: `0 0 0 1.5px ${colors.accent}, ${shadows.floating}` },
  row: { flexDirection: 'row' },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
