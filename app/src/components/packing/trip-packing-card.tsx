import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../database/database-hooks';
import { listTripPackingLists } from '../../database/packing-repository';
import { RowGroup } from '../card';
import { IconBadge } from '../icon-badge';
import { ListRow } from '../list-row';
import { formatPackingProgress, PackingProgressRing } from './packing-progress';

/** Shows the progress of each list that is linked to the trip, or offers to start one. */
export function TripPackingCard({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const lists = useDatabaseQuery(['tripPackingLists', tripId], (database) =>
    listTripPackingLists(database, tripId),
  );
  return (
    <RowGroup>
      {lists.length === 0 && (
        <ListRow
          title="Start a packing list"
          subtitle="From a template or from scratch"
          leading={<IconBadge icon={ListChecks} />}
          onPress={() => navigation.navigate('PackingListEditor', { tripId })}
        />
      )}
      {lists.map((list) => (
        <ListRow
          key={list.id}
          title={list.name}
          subtitle={formatPackingProgress(list)}
          leading={<PackingProgressRing counts={list} size={40} />}
          onPress={() => navigation.navigate('PackingList', { listId: list.id })}
        />
      ))}
    </RowGroup>
  );
}
