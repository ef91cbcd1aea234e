import { PackingListsScreen } from '../../features/packing/packing-lists-screen';
import { WorldClockScreen } from '../../features/world-clock/world-clock-screen';
import type { RouteTable } from '../route-table';

export type ListRouteParams = {
  PackingLists: undefined;
  WorldClock: undefined;
};

export const LIST_ROUTES: RouteTable<ListRouteParams> = {
  PackingLists: { component: PackingListsScreen, level: 'tab', options: { title: 'Packing' } },
  WorldClock: { component: WorldClockScreen, level: 'tab', options: { title: 'World Clock' } },
};
