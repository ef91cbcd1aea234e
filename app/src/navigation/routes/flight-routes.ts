import type { FlightDirection } from '@airport/domain/flights';

import { BoardScreen } from '../../features/flights/board-screen';
import { FlightDetailScreen } from '../../features/flights/flight-detail-screen';
import { FlightLookupScreen } from '../../features/flights/flight-lookup-screen';
import { HomeScreen } from '../../features/home/home-screen';
import { TrackerListScreen } from '../../features/tracker/tracker-list-screen';
import { TrackerScreen } from '../../features/tracker/tracker-screen';
import type { RouteTable } from '../route-table';

export type FlightRouteParams = {
  Home: undefined;
  Board: { direction?: FlightDirection } | undefined;
  FlightDetail: { flightId: string };
  FlightLookup: { flightNumber: string; resultScreen: 'FlightDetail' | 'Tracker' };
  TrackerList: undefined;
  Tracker: { flightId: string };
};

export const FLIGHT_ROUTES: RouteTable<FlightRouteParams> = {
  Home: { component: HomeScreen, level: 'tab', options: { headerShown: false } },
  Board: { component: BoardScreen, level: 'tab', options: { title: 'Flights', headerShown: false } },
  FlightDetail: { component: FlightDetailScreen, level: 'tab', options: { title: 'Flight' } },
  FlightLookup: { component: FlightLookupScreen, level: 'tab', options: { title: 'Find a flight' } },
  TrackerList: { component: TrackerListScreen, level: 'tab', options: { title: 'Tracker' } },
  // The content-wide back swipe of iOS would intercept the map's pan gesture.
  Tracker: {
    component: TrackerScreen,
    level: 'fullScreen',
    options: { headerShown: false, fullScreenGestureEnabled: false },
  },
};
