import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/icon-badge';
import { PackingProgressRing } from '../../components/packing/packing-progress';
import { useDatabaseQuery } from '../../database/database-hooks';
import { listPackingLists } from '../../database/packing-repository';
import { ToolTile } from './tool-tile';

/** Shows the newest list that has unchecked items, or else the newest list. */
export function PackingTile({ onPress }: { onPress: () => void }): ReactElement {
  const lists = useDatabaseQuery(['packingLists'], listPackingLists);
  const list = lists.find(({ checkedCount, itemCount }) => checkedCount < itemCount) ?? lists[0];
  if (!list || list.itemCount === 0) {
    return (
      <ToolTile
        title="Packing"
        leading={<IconBadge icon={ListChecks} />}
        value={list ? 'Add items' : 'Start a list'}
        caption={list?.name ?? 'Beach, sail or work'}
        onPress={onPress}
      />
    );
  }
  return (
    <ToolTile
      title="Packing"
      leading={<PackingProgressRing counts={list} size={40} />}
      value={`${list.checkedCount} of ${list.itemCount}`}
      caption={list.name}
      onPress={onPress}
    />
  );
}
