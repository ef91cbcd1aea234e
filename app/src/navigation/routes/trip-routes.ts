import type { FlightFormValues } from '@airport/domain/trips';

import { FlightEditorScreen } from '../../features/trips/flight-editor-screen';
import { TripDetailScreen } from '../../features/trips/trip-detail-screen';
import { TripsScreen } from '../../features/trips/trips-screen';
import type { RouteTable } from '../route-table';

export type TripRouteParams = {
  Trips: undefined;
  TripDetail: { tripId: string };
  /** Without `tripId`, the flight goes into a trip that covers its date, or into a new one. */
  FlightEditor: { tripId?: string; itemId?: string; initialValues?: Partial<FlightFormValues> } | undefined;
};

export const TRIP_ROUTES: RouteTable<TripRouteParams> = {
  Trips: { component: TripsScreen, level: 'tab', options: { title: 'My Trips', headerShown: false } },
  TripDetail: { component: TripDetailScreen, level: 'tab', options: { title: '' } },
  FlightEditor: { component: FlightEditorScreen, level: 'modal', options: { title: 'Add flight' } },
};
