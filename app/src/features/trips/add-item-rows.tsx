import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ITEM_KINDS, type ItemEditorRoute } from './item-kinds';

export function AddItemRows({ onAdd }: { onAdd: (editorRoute: ItemEditorRoute) => void }): ReactElement {
  return (
    <RowGroup>
      {Object.entries(ITEM_KINDS).map(([kind, { hint, icon, tone, editorRoute }]) => (
        <ListRow
          key={kind}
          title={`Add ${kind}`}
          subtitle={hint}
          leading={<IconBadge icon={icon} tone={tone} />}
          trailing={<Icon icon={Plus} color="accent" />}
          onPress={() => onAdd(editorRoute)}
        />
      ))}
    </RowGroup>
  );
}
