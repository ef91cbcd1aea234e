import { MAX_PACKING_ITEM_COUNT, PACKING_LIMIT_MESSAGE, type PackingItem } from '@airport/domain/packing';
import { useMemo } from 'react';

import { showToast } from '../../components/toast';
import { useDatabase, useDatabaseWrite } from '../../database/database-hooks';
import {
  addPackingItems,
  deletePackingItem,
  listPackingItems,
  movePackingItem,
  restorePackingItem,
  updatePackingItems,
} from '../../database/packing-repository';
import type { RowMove } from '../../database/sort-order';
import { playHaptic } from '../../platform/haptics';
import { ADD_FIELD_CLEARANCE } from './add-item-field';

interface PackingItemActions {
  addItems: (texts: string[]) => boolean;
  toggleItem: (item: PackingItem) => void;
  moveItem: (move: RowMove) => boolean;
  deleteItem: (item: PackingItem) => void;
  uncheckAllItems: () => void;
}

function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo }, bottomClearance: ADD_FIELD_CLEARANCE });
}

/** The actions read current rows from the database, so their identity is stable and memoized rows stay memoized. */
export function usePackingItemActions(listId: string): PackingItemActions {
  const database = useDatabase();
  const write = useDatabaseWrite();

  return useMemo(() => {
    const listItems = (): PackingItem[] => listPackingItems(database, listId);
    const setChecked = (itemIds: string[], checked: boolean): boolean =>
      write((transaction) => updatePackingItems(transaction, itemIds, { checked }));

    function restoreItem(item: PackingItem): void {
      if (listItems().length < MAX_PACKING_ITEM_COUNT)
        write((transaction) => restorePackingItem(transaction, item));
      else showToast({ message: PACKING_LIMIT_MESSAGE, isError: true, bottomClearance: ADD_FIELD_CLEARANCE });
    }

    return {
      addItems: (texts) => write((transaction) => addPackingItems(transaction, listId, texts)),

      moveItem: (move) => write((transaction) => movePackingItem(transaction, listId, move)),

      toggleItem(item) {
        if (!setChecked([item.id], !item.checked)) return;
        playHaptic(listItems().every(({ checked }) => checked) ? 'success' : 'selection');
      },

      deleteItem(item) {
        if (!write((transaction) => deletePackingItem(transaction, item.id))) return;
        showUndoToast(`Deleted ${item.text}`, () => restoreItem(item));
      },

      uncheckAllItems() {
        const checkedIds = listItems().flatMap((item) => (item.checked ? [item.id] : []));
        if (!setChecked(checkedIds, false)) return;
        showUndoToast('Unchecked everything', () => setChecked(checkedIds, true));
      },
    };
  }, [database, listId, write]);
}
