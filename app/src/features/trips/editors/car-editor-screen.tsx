import {
  carFormSchema,
  type CarRental,
  convertRentalToForm,
  createCarForm,
  type ItemDetails,
  type TripWithItems,
} from '@airport/domain/trips';
import { Fragment, type ReactElement } from 'react';

import { DateTimeField } from '../../../components/forms/date-time-field';
import { EditorScreen } from '../../../components/forms/editor-screen';
import { FieldRow } from '../../../components/forms/field-frame';
import { TextField } from '../../../components/forms/text-field';
import { SectionHeader } from '../../../components/section-header';
import { createId } from '../../../database/create-id';
import { useDatabaseWrite } from '../../../database/database-hooks';
import { saveTripItem } from '../../../database/trip-repository';
import type { ScreenProps } from '../../../navigation/route-types';
import { GoBack } from '../go-back';
import { useTrip } from '../trip-hooks';
import { ConfirmationField } from './confirmation-field';
import { OutsideTripNotice } from './outside-trip-notice';
import { TimeZoneField } from './time-zone-field';
import { useEditorForm } from './use-editor-form';

const STEPS = [
  { step: 'pickup', label: 'Pickup', placeholder: 'Airport or address' },
  { step: 'dropoff', label: 'Drop-off', placeholder: 'Same as pickup' },
] as const;

function CarEditor({ trip, itemId }: { trip: TripWithItems; itemId?: string }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const rental = trip.cars.find(({ id }) => id === itemId);
  const { form, values, getError, setValues } = useEditorForm(
    carFormSchema,
    rental ? convertRentalToForm(rental) : createCarForm(trip),
  );

  /** The drop-off zone follows the pickup zone while the two are equal. */
  function changeTimeZone(step: 'pickup' | 'dropoff', timeZone: string): void {
    const changesBoth = step === 'pickup' && values.dropoffTimeZone === values.pickupTimeZone;
    setValues({ [`${step}TimeZone`]: timeZone, ...(changesBoth && { dropoffTimeZone: timeZone }) });
  }

  function saveRental(details: ItemDetails<CarRental>): boolean {
    const record = { ...details, id: rental?.id ?? createId(), tripId: trip.id };
    return writeDatabase((database) => saveTripItem(database, { kind: 'car', record }));
  }

  function renderStepFields({ step, label, placeholder }: (typeof STEPS)[number]): ReactElement {
    return (
      <Fragment key={step}>
        <SectionHeader title={label} />
        <TextField
          control={form.control}
          name={`${step}Place`}
          label={`${label} place`}
          placeholder={placeholder}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FieldRow error={getError(`${step}Date`, `${step}Time`)}>
          <DateTimeField
            mode="date"
            label={`${label} date`}
            value={values[`${step}Date`]}
            initialValue={values.pickupDate}
            hasError={Boolean(getError(`${step}Date`))}
            onChange={(date) => setValues({ [`${step}Date`]: date })}
          />
          <DateTimeField
            mode="time"
            label={`${label} time`}
            value={values[`${step}Time`]}
            hasError={Boolean(getError(`${step}Time`))}
            onChange={(time) => setValues({ [`${step}Time`]: time })}
          />
        </FieldRow>
        <FieldRow>
          <TimeZoneField
            label={`${label} time zone`}
            timeZone={values[`${step}TimeZone`]}
            date={values[`${step}Date`]}
            onChange={(timeZone) => changeTimeZone(step, timeZone)}
          />
        </FieldRow>
      </Fragment>
    );
  }

  return (
    <EditorScreen title={itemId ? 'Edit car' : 'Add car'} form={form} onSave={saveRental}>
      <TextField
        control={form.control}
        name="company"
        label="Rental company"
        placeholder="Who you booked with"
        autoCapitalize="words"
        autoFocus={!itemId}
        returnKeyType="done"
      />
      {STEPS.map(renderStepFields)}
      <OutsideTripNotice trip={trip} subject="rental" dates={[values.pickupDate, values.dropoffDate]} />
      <SectionHeader title="Booking" />
      <ConfirmationField control={form.control} />
    </EditorScreen>
  );
}

export function CarEditorScreen({ route }: ScreenProps<'CarEditor'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  return trip ? <CarEditor trip={trip} itemId={route.params.itemId} /> : <GoBack />;
}
