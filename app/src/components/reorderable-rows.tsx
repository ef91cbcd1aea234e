import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type Ref, useCallback, useState } from 'react';
import { type FlatList, type FlatListProps, Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { applyRowMove } from '../database/sort-order';
import { playHaptic } from '../platform/haptics';
import { ActionSheet, type SheetAction } from './action-sheet';
import { DRAG_DELAY_MS, ReorderableRow, type RowCallbacks } from './reorderable-row';
import { screenStyles } from './screen';

/**
 * An immediate pan would block swiping and scrolling. It activates after the row's long press, because activation
 * cancels a press that is still pending.
 */
const PAN_ACTIVATION_DELAY_MS = DRAG_DELAY_MS + 80;

/** By default a dragged row is translucent, and the text beneath shows through. */
const CELL_ANIMATIONS = { opacity: 1 };

type ListProps<Row> = Pick<
  FlatListProps<Row>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onContentSizeChange'
  | 'viewabilityConfig'
  | 'onScrollBeginDrag'
  | 'onViewableItemsChanged'
>;

interface ReorderableRowsProps<Row> extends RowCallbacks<Row>, ListProps<Row> {
  ref?: Ref<FlatList<Row>>;
  rows: Row[];
  getRowTitle: (row: Row) => string;
}

/**
 * A virtualized card of rows: hold to drag, swipe to delete, tap the handle for a menu. A row renders again only
 * when it or a callback changes, so pass stable callbacks.
 */
export function ReorderableRows<Row extends { id: string }>(props: ReorderableRowsProps<Row>): ReactElement {
  const { rows, getRowTitle, renderContent, onMove, onDelete, onEdit, ...listProps } = props;
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS));
  // A query refreshes after the drop has rendered. Until `rows` changes, this holds the dropped order.
  const [lastDrop, setLastDrop] = useState<{ rowsBefore: Row[]; rowsAfter: Row[] }>();
  // The list resets its cells' offsets only when their order changes, so a failed drop remounts it.
  const [failedDropCount, setFailedDropCount] = useState(0);
  const [menu, setMenu] = useState<{ row: Row; index: number; isVisible: boolean }>();
  const displayedRows = lastDrop?.rowsBefore === rows ? lastDrop.rowsAfter : rows;

  function dropRow({ from, to }: ReorderableListReorderEvent): void {
    const move = { fromIndex: from, toIndex: to };
    if (onMove(move)) {
      playHaptic('selection');
      setLastDrop({ rowsBefore: rows, rowsAfter: applyRowMove(displayedRows, move) });
    } else {
      setFailedDropCount((count) => count + 1);
    }
  }

  const openMenu = useCallback((row: Row, index: number) => {
    Keyboard.dismiss();
    setMenu({ row, index, isVisible: true });
  }, []);

  function createMenuActions(row: Row, fromIndex: number): SheetAction[] {
    const lastIndex = rows.length - 1;
    const actions: SheetAction[] = [];
    if (onEdit) actions.push({ label: 'Edit', icon: Pencil, onPress: () => onEdit(row) });
    if (fromIndex > 0) {
      actions.push({
        label: 'Move to top',
        icon: ArrowUpToLine,
        onPress: () => onMove({ fromIndex, toIndex: 0 }),
      });
    }
    if (fromIndex < lastIndex) {
      actions.push({
        label: 'Move to bottom',
        icon: ArrowDownToLine,
        onPress: () => onMove({ fromIndex, toIndex: lastIndex }),
      });
    }
    return [...actions, { label: 'Delete', icon: Trash2, tone: 'danger', onPress: () => onDelete(row) }];
  }

  return (
    <>
      <ReorderableList
        key={failedDropCount}
        testID="reorderable-rows"
        data={displayedRows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <ReorderableRow
            row={item}
            index={index}
            isLast={index === displayedRows.length - 1}
            renderContent={renderContent}
            onMove={onMove}
            onDelete={onDelete}
            onEdit={onEdit}
            onOpenMenu={openMenu}
          />
        )}
        onReorder={dropRow}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={screenStyles.fill}
        contentContainerStyle={screenStyles.listContent}
        {...listProps}
      />
      {menu && (
        <ActionSheet
          isVisible={menu.isVisible}
          title={getRowTitle(menu.row)}
          actions={createMenuActions(menu.row, menu.index)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}
