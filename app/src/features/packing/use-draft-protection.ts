import type { PackingList } from '@airport/domain/packing';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { useDeletePackingList } from './use-delete-packing-list';

interface DraftProtection {
  setHasDraft: (hasDraft: boolean) => void;
  deleteListAndGoBack: () => Promise<void>;
}

/** Asks before the add field's text is lost, either by leaving the screen or by deleting `list`. */
export function useDraftProtection(list: PackingList | null): DraftProtection {
  const navigation = useNavigation();
  const deleteList = useDeletePackingList();
  const [hasDraft, setHasDraft] = useState(false);
  const isDeletedRef = useRef(false);
  const confirmDiscard = useDiscardConfirmation(hasDraft && list !== null, {
    title: 'Discard what you typed?',
    message: 'It hasn’t been added to the list.',
    cancelLabel: 'Keep typing',
    isSkippedRef: isDeletedRef,
  });

  async function deleteListAndGoBack(): Promise<void> {
    if (!list || !(await confirmDiscard())) return;
    isDeletedRef.current = deleteList(list);
    if (isDeletedRef.current) navigation.goBack();
  }

  return { setHasDraft, deleteListAndGoBack };
}
