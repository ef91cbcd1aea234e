import {
  formatDateRange,
  formatSegmentTitle,
  formatZonedDateTime,
  type TripItem,
} from '@airport/domain/trips';
import type { ReactElement } from 'react';

import { IconBadge } from '../../../components/icon-badge';
import { ListRow } from '../../../components/list-row';
import { createAccessibilityActions, SwipeToDelete } from '../../../components/swipe-to-delete';
import { useSettings } from '../../../database/use-settings';
import { ITEM_KINDS } from '../item-kinds';
import { useItemActions } from '../trip-hooks';

function describeItem(
  item: TripItem,
  todayDate: string,
  use24h: boolean,
): { title: string; subtitle: string } {
  switch (item.kind) {
    case 'flight':
      return {
        title: formatSegmentTitle(item.record),
        subtitle: formatZonedDateTime(item.record.depart, item.record.departTimeZone, use24h),
      };
    case 'hotel':
      return {
        title: item.record.hotelName,
        subtitle: formatDateRange(
          { startDate: item.record.checkIn, endDate: item.record.checkOut },
          todayDate,
        ),
      };
    case 'car':
      return {
        title: item.record.company,
        subtitle: formatZonedDateTime(item.record.pickupAt, item.record.pickupTimeZone, use24h),
      };
  }
}

export function TripItemRow({ item, todayDate }: { item: TripItem; todayDate: string }): ReactElement {
  const { use24h } = useSettings();
  const { editItem, deleteItem } = useItemActions(item);
  const { icon, tone } = ITEM_KINDS[item.kind];
  const { title, subtitle } = describeItem(item, todayDate, use24h);
  return (
    <SwipeToDelete onDelete={deleteItem}>
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-label={`${title}, ${subtitle}`}
        {...createAccessibilityActions({ Delete: deleteItem })}
        leading={<IconBadge icon={icon} tone={tone} />}
        onPress={editItem}
      />
    </SwipeToDelete>
  );
}
