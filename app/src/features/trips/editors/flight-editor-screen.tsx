import {
  convertSegmentToForm,
  EMPTY_FLIGHT_FORM,
  type FlightFormValues,
  type FlightSegment,
  getSegmentFlightId,
  getSegmentFlightKey,
  type ItemDetails,
  type TripWithItems,
} from '@airport/domain/trips';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { resolveCachedRotation } from '../../../api/segment-rotation';
import { createId } from '../../../database/create-id';
import { useDatabase, useDatabaseWrite } from '../../../database/database-hooks';
import {
  extendTrip,
  findOrCreateTrip,
  findSavedFlight,
  saveTripItem,
} from '../../../database/trip-repository';
import type { ScreenProps } from '../../../navigation/route-types';
import { GoBack } from '../go-back';
import { useTrip } from '../trip-hooks';
import { FlightAddedView } from './flight-added-view';
import { FlightForm } from './flight-form';

/** The flight being edited. "Add return" and "Add connecting flight" start another one in the same modal. */
interface Draft {
  itemId: string;
  tripId?: string;
  initialValues?: Partial<FlightFormValues>;
}

/** A trip's first flight defaults to its first day. */
function createInitialValues(draft: Draft, trip: TripWithItems | null): FlightFormValues {
  const segment = trip?.flights.find(({ id }) => id === draft.itemId);
  if (segment) return convertSegmentToForm(segment);
  const date = trip?.flights.length === 0 ? trip.startDate : '';
  return { ...EMPTY_FLIGHT_FORM, departDate: date, arriveDate: date, ...draft.initialValues };
}

export function FlightEditorScreen({ navigation, route }: ScreenProps<'FlightEditor'>): ReactElement {
  const queryClient = useQueryClient();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const [draft, setDraft] = useState<Draft>(() => ({
    ...route.params,
    itemId: route.params?.itemId ?? createId(),
  }));
  const [addedFlight, setAddedFlight] = useState<FlightSegment>();
  const trip = useTrip(draft.tripId);
  const isEditing = route.params?.itemId !== undefined;
  // A user who started from a flight has chosen no trip dates, so the trip grows with each further flight.
  const isTripImplicit = route.params?.tripId === undefined;

  /** The form has no rotation field. An edit keeps the stored one while the number, route and date are unchanged. */
  function assignRotation(formDetails: ItemDetails<FlightSegment>): ItemDetails<FlightSegment> {
    const stored = trip?.flights.find(({ id }) => id === draft.itemId);
    const edited = { ...formDetails, rotation: stored?.rotation ?? null };
    const details =
      stored && getSegmentFlightId(stored) === getSegmentFlightId(edited) ? edited : formDetails;
    return { ...details, rotation: resolveCachedRotation(queryClient, details) };
  }

  function isDuplicate(details: ItemDetails<FlightSegment>): boolean {
    if (!trip) return findSavedFlight(database, getSegmentFlightKey(details)) !== null;
    return trip.flights.some(
      (flight) => flight.id !== draft.itemId && getSegmentFlightId(flight) === getSegmentFlightId(details),
    );
  }

  function saveFlight(details: ItemDetails<FlightSegment>): boolean {
    let record: FlightSegment | undefined;
    const isSaved = writeDatabase((transaction) => {
      record = { ...details, id: draft.itemId, tripId: trip?.id ?? findOrCreateTrip(transaction, details) };
      saveTripItem(transaction, { kind: 'flight', record });
      if (trip && isTripImplicit) {
        extendTrip(transaction, trip, [details.depart.slice(0, 10), details.arrive.slice(0, 10)]);
      }
    });
    if (isSaved && !isEditing) setAddedFlight(record);
    return isSaved;
  }

  function closeAfterEdit(): void {
    if (isEditing) navigation.goBack();
  }

  function startNextFlight(tripId: string, initialValues: Partial<FlightFormValues>): void {
    setDraft({ itemId: createId(), tripId, initialValues });
    setAddedFlight(undefined);
  }

  if (draft.tripId !== undefined && !trip) return <GoBack />;
  if (addedFlight) {
    return (
      <FlightAddedView
        flight={addedFlight}
        isTripImplicit={isTripImplicit}
        onAddNext={(initialValues) => startNextFlight(addedFlight.tripId, initialValues)}
      />
    );
  }
  return (
    <FlightForm
      title={isEditing ? 'Edit flight' : 'Add flight'}
      initialValues={createInitialValues(draft, trip)}
      trip={isTripImplicit ? null : trip}
      isDuplicate={(details) => isDuplicate(assignRotation(details))}
      onSave={(details) => saveFlight(assignRotation(details))}
      onSaved={closeAfterEdit}
    />
  );
}
