import type { PackingList } from '@airport/domain/packing';

import { showToast } from '../../components/toast';
import { useDatabase, useDatabaseWrite } from '../../database/database-hooks';
import { deletePackingList, listPackingItems, restorePackingList } from '../../database/packing-repository';

/** Returns a function that deletes a list with its items, offers Undo, and returns whether it was deleted. */
export function useDeletePackingList(): (list: PackingList) => boolean {
  const database = useDatabase();
  const write = useDatabaseWrite();

  return (list) => {
    const items = listPackingItems(database, list.id);
    if (!write((transaction) => deletePackingList(transaction, list.id))) return false;
    showToast({
      message: `Deleted ${list.name}`,
      action: {
        label: 'Undo',
        onPress: () => write((transaction) => restorePackingList(transaction, list, items)),
      },
    });
    return true;
  };
}
