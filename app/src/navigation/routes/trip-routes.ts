import { TripDetailScreen } from '../../features/trips/trip-detail-screen';
import { TripsScreen } from '../../features/trips/trips-screen';
import type { RouteTable } from '../route-table';

export type TripRouteParams = {
  Trips: undefined;
  TripDetail: { tripId: string };
};

export const TRIP_ROUTES: RouteTable<TripRouteParams> = {
  Trips: { component: TripsScreen, level: 'tab', options: { title: 'My Trips', headerShown: false } },
  TripDetail: { component: TripDetailScreen, level: 'tab', options: { title: '' } },
};
