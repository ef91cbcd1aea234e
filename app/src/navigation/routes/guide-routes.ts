import { AirportScreen } from '../../features/airport/airport-screen';
import { ExploreScreen } from '../../features/explore/explore-screen';
import type { RouteTable } from '../route-table';

export type GuideRouteParams = {
  Airport: undefined;
  Explore: undefined;
};

export const GUIDE_ROUTES: RouteTable<GuideRouteParams> = {
  Airport: { component: AirportScreen, level: 'tab', options: { title: 'Airport' } },
  Explore: { component: ExploreScreen, level: 'tab', options: { headerShown: false } },
};
