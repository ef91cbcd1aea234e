import type { FlightDirection } from '@airport/domain/flights';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every tab has a stack with all of these screens, so Back always returns to where the user came from. */
export type TabStackParams = {
  Home: undefined;
  Board: { direction?: FlightDirection } | undefined;
  FlightDetail: { flightId: string };
  FlightLookup: { flightNumber: string; resultScreen: 'FlightDetail' | 'Tracker' };
  TrackerList: undefined;
  Trips: undefined;
  Tools: undefined;
  Explore: undefined;
};

export type TabParams = Record<
  'HomeTab' | 'FlightsTab' | 'TripsTab' | 'ToolsTab' | 'ExploreTab',
  NavigatorScreenParams<TabStackParams> | undefined
>;

/** Screens that cover the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Tracker: { flightId: string };
};

/** A navigation action bubbles up, so a screen in a tab can open any of these by name. */
type RouteParams = TabStackParams & TabParams & RootStackParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RouteParams {}
  }
}
