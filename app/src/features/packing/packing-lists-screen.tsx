import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useLayoutEffect } from 'react';

import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { formatPackingProgress, PackingProgressRing } from '../../components/packing/packing-progress';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { StateView } from '../../components/state-view';
import { createAccessibilityActions, SwipeToDelete } from '../../components/swipe-to-delete';
import { TextButton } from '../../components/text-button';
import { useDatabaseQuery } from '../../database/database-hooks';
import { listPackingLists } from '../../database/packing-repository';
import type { ScreenProps } from '../../navigation/route-types';
import { TEMPLATE_SOURCES } from './list-sources';
import { useDeletePackingList } from './use-delete-packing-list';

export function PackingListsScreen({ navigation }: ScreenProps<'PackingLists'>): ReactElement {
  const lists = useDatabaseQuery(['packingLists'], listPackingLists);
  const deleteList = useDeletePackingList();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <TextButton label="New" variant="headline" onPress={() => navigation.navigate('PackingListEditor')} />
      ),
    });
  }, [navigation]);

  return (
    <ScrollScreen>
      {lists.length === 0 ? (
        <StateView
          icon={ListChecks}
          title="No lists yet"
          message="Note what to bring on your next trip, then check it off as you pack."
        >
          <Button label="New list" icon={Plus} onPress={() => navigation.navigate('PackingListEditor')} />
        </StateView>
      ) : (
        <RowGroup>
          {lists.map((list) => (
            <SwipeToDelete key={list.id} onDelete={() => deleteList(list)}>
              <ListRow
                title={list.name}
                subtitle={[formatPackingProgress(list), list.tripName].filter(Boolean).join(' · ')}
                leading={<PackingProgressRing counts={list} size={40} />}
                onPress={() => navigation.navigate('PackingList', { listId: list.id })}
                {...createAccessibilityActions({ Delete: () => deleteList(list) })}
              />
            </SwipeToDelete>
          ))}
        </RowGroup>
      )}
      <SectionHeader title="Start from a template" />
      <RowGroup>
        {TEMPLATE_SOURCES.map(({ id, title, subtitle, icon }) => (
          <ListRow
            key={id}
            aria-label={`${title} template, ${subtitle}`}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} />}
            onPress={() => navigation.navigate('PackingListEditor', { sourceId: id })}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
