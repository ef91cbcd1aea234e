import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useLayoutEffect, useState } from 'react';

import { ActionSheet } from '../../components/action-sheet';
import { IconButton } from '../../components/icon-button';
import type { PackingListSummary } from '../../database/packing-repository';

interface PackingListMenuProps {
  list: PackingListSummary;
  onDelete: () => void;
}

/** Sets the navigation bar's title and menu button, and renders the menu. */
export function PackingListMenu({ list, onDelete }: PackingListMenuProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: list.name,
      headerRight: () => (
        <IconButton icon={Ellipsis} accessibilityLabel="List options" onPress={() => setIsVisible(true)} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [list.name, navigation]);

  return (
    <ActionSheet
      isVisible={isVisible}
      title={list.name}
      onClose={() => setIsVisible(false)}
      actions={[
        {
          label: 'Rename or link to a trip',
          icon: Pencil,
          onPress: () => navigation.navigate('PackingListEditor', { listId: list.id }),
        },
        {
          label: 'Copy to a new list',
          icon: Copy,
          onPress: () => navigation.navigate('PackingListEditor', { sourceId: list.id }),
        },
        {
          label: 'Delete list',
          icon: Trash2,
          tone: 'danger',
          onPress: onDelete,
        },
      ]}
    />
  );
}
