import {
  listTripItems,
  tripFormSchema,
  type TripFormValues,
  type TripWithItems,
} from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/button';
import { RowGroup } from '../../../components/card';
import { DateTimeField } from '../../../components/forms/date-time-field';
import { EditorScreen } from '../../../components/forms/editor-screen';
import { FieldRow } from '../../../components/forms/field-frame';
import { TextField } from '../../../components/forms/text-field';
import { SectionHeader } from '../../../components/section-header';
import { createId } from '../../../database/create-id';
import { useDatabaseWrite } from '../../../database/database-hooks';
import { deleteTrip, saveTrip } from '../../../database/trip-repository';
import type { ScreenProps } from '../../../navigation/route-types';
import { usePlatformServices } from '../../../platform/platform-context';
import { AddItemRows } from '../add-item-rows';
import { GoBack } from '../go-back';
import type { ItemEditorRoute } from '../item-kinds';
import { useTodayDate, useTrip } from '../trip-hooks';
import { TripItemRow } from './trip-item-row';
import { useEditorForm } from './use-editor-form';

function DeleteTripButton({ trip }: { trip: TripWithItems }): ReactElement {
  const { dialogs } = usePlatformServices();
  const writeDatabase = useDatabaseWrite();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${trip.name}”?`,
      message: 'Its flights, hotels and cars are deleted too. Packing lists are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) writeDatabase((database) => deleteTrip(database, trip.id));
  }

  return (
    <Button label="Delete trip" icon={Trash2} variant="destructive" onPress={() => void confirmDeletion()} />
  );
}

function TripEditor({ tripId, trip }: { tripId: string; trip: TripWithItems | null }): ReactElement {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const todayDate = useTodayDate();
  const items = useMemo(() => (trip ? listTripItems(trip) : []), [trip]);
  const { form, values, getError, setValues } = useEditorForm(
    tripFormSchema,
    { name: trip?.name ?? '', startDate: trip?.startDate ?? '', endDate: trip?.endDate ?? '' },
    // An item's editor can extend the trip while this form is open behind it.
    { followsStoredValues: true },
  );

  function saveValues(validValues: TripFormValues): boolean {
    return writeDatabase((database) => saveTrip(database, tripId, validValues));
  }

  /** An item belongs to a stored trip and takes its default dates from it, so the trip is saved first. */
  function addItem(editorRoute: ItemEditorRoute): void {
    void form.handleSubmit((validValues) => {
      if (!saveValues(validValues)) return;
      form.reset(validValues, { keepDirtyValues: false });
      Keyboard.dismiss();
      navigation.navigate(editorRoute, { tripId });
    })();
  }

  return (
    <EditorScreen title={trip ? 'Edit trip' : 'New trip'} form={form} onSave={saveValues}>
      <TextField
        control={form.control}
        name="name"
        label="Trip name"
        placeholder="Like Summer in St. Thomas"
        autoCapitalize="sentences"
        autoFocus={!trip}
        returnKeyType="done"
      />
      <FieldRow error={getError('startDate', 'endDate')}>
        <DateTimeField
          mode="date"
          label="Start date"
          value={values.startDate}
          initialValue={values.endDate}
          hasError={Boolean(getError('startDate'))}
          onChange={(startDate) => setValues({ startDate })}
        />
        <DateTimeField
          mode="date"
          label="End date"
          value={values.endDate}
          initialValue={values.startDate}
          hasError={Boolean(getError('endDate'))}
          onChange={(endDate) => setValues({ endDate })}
        />
      </FieldRow>
      <SectionHeader title="Plans" />
      {items.length > 0 && (
        <RowGroup>
          {items.map((item) => (
            <TripItemRow key={item.record.id} item={item} todayDate={todayDate} />
          ))}
        </RowGroup>
      )}
      <AddItemRows onAdd={addItem} />
      {trip && <DeleteTripButton trip={trip} />}
    </EditorScreen>
  );
}

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>): ReactElement {
  const [tripId] = useState(() => route.params?.tripId ?? createId());
  const trip = useTrip(tripId);
  const [wasStored, setWasStored] = useState(route.params !== undefined);
  if (trip && !wasStored) setWasStored(true);
  return wasStored && !trip ? <GoBack /> : <TripEditor tripId={tripId} trip={trip} />;
}
