import type { FlightFormValues } from '@airport/domain/trips';

import { CarEditorScreen } from '../../features/trips/editors/car-editor-screen';
import { FlightEditorScreen } from '../../features/trips/editors/flight-editor-screen';
import { HotelEditorScreen } from '../../features/trips/editors/hotel-editor-screen';
import { TripEditorScreen } from '../../features/trips/editors/trip-editor-screen';
import { TripDetailScreen } from '../../features/trips/trip-detail-screen';
import { TripsScreen } from '../../features/trips/trips-screen';
import type { RouteTable } from '../route-table';

/** An editor without the id of its record creates one. */
export type TripRouteParams = {
  Trips: undefined;
  TripDetail: { tripId: string };
  TripEditor: { tripId: string } | undefined;
  /** Without `tripId`, the flight goes into a trip that covers its date, or into a new one. */
  FlightEditor: { tripId?: string; itemId?: string; initialValues?: Partial<FlightFormValues> } | undefined;
  HotelEditor: { tripId: string; itemId?: string };
  CarEditor: { tripId: string; itemId?: string };
};

export const TRIP_ROUTES: RouteTable<TripRouteParams> = {
  Trips: { component: TripsScreen, level: 'tab', options: { title: 'My Trips', headerShown: false } },
  TripDetail: { component: TripDetailScreen, level: 'tab', options: { title: '' } },
  TripEditor: { component: TripEditorScreen, level: 'modal', options: { title: '' } },
  FlightEditor: { component: FlightEditorScreen, level: 'modal', options: { title: '' } },
  HotelEditor: { component: HotelEditorScreen, level: 'modal', options: { title: '' } },
  CarEditor: { component: CarEditorScreen, level: 'modal', options: { title: '' } },
};
