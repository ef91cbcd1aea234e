import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DealRouteParams } from './routes/deal-routes';
import type { FlightRouteParams } from './routes/flight-routes';
import type { GuideRouteParams } from './routes/guide-routes';
import type { ListRouteParams } from './routes/list-routes';
import type { ToolRouteParams } from './routes/tool-routes';
import type { TripRouteParams } from './routes/trip-routes';

export type ScreenParams = FlightRouteParams &
  TripRouteParams &
  DealRouteParams &
  GuideRouteParams &
  ListRouteParams &
  ToolRouteParams;

export type TabParams = Record<
  'HomeTab' | 'FlightsTab' | 'TripsTab' | 'ToolsTab' | 'ExploreTab',
  NavigatorScreenParams<ScreenParams> | undefined
>;

/**
 * A navigation action bubbles up, so a screen in a tab can open any of these by name. A screen that covers the tab
 * bar reaches a tab's screen through `useOpenInCurrentTab`.
 */
export type RouteParams = ScreenParams & TabParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RouteParams {}
  }
}
