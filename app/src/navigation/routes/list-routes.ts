import { PackingItemEditorScreen } from '../../features/packing/packing-item-editor-screen';
import { PackingListEditorScreen } from '../../features/packing/packing-list-editor-screen';
import { PackingListScreen } from '../../features/packing/packing-list-screen';
import { PackingListsScreen } from '../../features/packing/packing-lists-screen';
import { WorldClockScreen } from '../../features/world-clock/world-clock-screen';
import type { RouteTable } from '../route-table';

export type ListRouteParams = {
  PackingLists: undefined;
  PackingList: { listId: string };
  /** `listId` edits that list. Without it, `tripId` and `sourceId` (a template or a list) preset a new one. */
  PackingListEditor: { listId?: string; tripId?: string; sourceId?: string } | undefined;
  PackingItemEditor: { itemId: string; text: string };
  WorldClock: undefined;
};

export const LIST_ROUTES: RouteTable<ListRouteParams> = {
  PackingLists: { component: PackingListsScreen, level: 'tab', options: { title: 'Packing' } },
  PackingList: { component: PackingListScreen, level: 'tab', options: { title: '' } },
  PackingListEditor: { component: PackingListEditorScreen, level: 'modal', options: {} },
  PackingItemEditor: { component: PackingItemEditorScreen, level: 'modal', options: {} },
  WorldClock: { component: WorldClockScreen, level: 'tab', options: { title: 'World Clock' } },
};
