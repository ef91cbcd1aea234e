import { type FlightLeg, parseFlightNumber } from '@airport/domain/flights';
import { addDays, getDaysBetween } from '@airport/domain/time';
import {
  convertLegToForm,
  findAirlineName,
  flightFormSchema,
  type FlightFormValues,
  type FlightSegment,
  type ItemDetails,
  type Trip,
} from '@airport/domain/trips';
import { type ReactElement, useState } from 'react';

import { DateTimeField } from '../../../components/forms/date-time-field';
import { EditorScreen } from '../../../components/forms/editor-screen';
import { FieldRow } from '../../../components/forms/field-frame';
import { TextField } from '../../../components/forms/text-field';
import { SectionHeader } from '../../../components/section-header';
import { ConfirmationField } from './confirmation-field';
import { FlightLookup } from './flight-lookup';
import { FlightScheduleFields } from './flight-schedule-fields';
import { OutsideTripNotice } from './outside-trip-notice';
import { useDebouncedText } from './use-debounced-text';
import { useEditorForm } from './use-editor-form';

interface FlightFormProps {
  title: string;
  initialValues: FlightFormValues;
  /** The trip whose dates the flight is checked against. */
  trip: Trip | null;
  isDuplicate: (details: ItemDetails<FlightSegment>) => boolean;
  onSave: (details: ItemDetails<FlightSegment>) => boolean;
  onSaved?: () => void;
}

export function FlightForm({
  title,
  initialValues,
  trip,
  isDuplicate,
  onSave,
  onSaved,
}: FlightFormProps): ReactElement {
  const { form, values, getError, setValues } = useEditorForm(flightFormSchema, initialValues);
  // Opening a saved flight requests nothing; a changed number or date does.
  const [isLookupActive, setIsLookupActive] = useState(false);
  // Neither a late lookup response nor a changed departure date overwrites these fields.
  const [manualChanges, setManualChanges] = useState<Partial<FlightFormValues>>({});
  const [isFilledByLookup, setIsFilledByLookup] = useState(false);
  const flightNumber = parseFlightNumber(values.number) ?? '';
  const debouncedNumber = useDebouncedText(flightNumber);

  /** The route and times that a lookup found for one number must not be saved under another. */
  function clearLookupValues(): void {
    const { origin, destination, departTime, arriveTime } = initialValues;
    setIsFilledByLookup(false);
    setValues({
      origin,
      destination,
      departTime,
      arriveTime,
      arriveDate: values.departDate,
      ...manualChanges,
    });
  }

  function changeNumber(numberText: string): void {
    setIsLookupActive(true);
    if (isFilledByLookup && parseFlightNumber(numberText) !== flightNumber) clearLookupValues();
    // `values.number` is still the previous text. A name that the user typed stays while the airline does.
    const airline = findAirlineName(numberText);
    if (airline !== findAirlineName(values.number)) setValues({ airline: airline ?? '' });
  }

  function changeDepartureDate(departDate: string): void {
    setIsLookupActive(true);
    const dayOffset =
      values.departDate && values.arriveDate ? getDaysBetween(values.departDate, values.arriveDate) : 0;
    setValues({ departDate, arriveDate: manualChanges.arriveDate ?? addDays(departDate, dayOffset) });
  }

  function changeSchedule(changes: Partial<FlightFormValues>): void {
    setManualChanges({ ...manualChanges, ...changes });
    setValues(changes);
  }

  function selectLeg(leg: FlightLeg): void {
    const { airline, origin, destination, departTime, arriveDate, arriveTime } = convertLegToForm(leg);
    setManualChanges({});
    setIsFilledByLookup(true);
    setValues({ airline, origin, destination, departTime, arriveDate, arriveTime });
  }

  function fillFromSingleLeg(leg: FlightLeg): void {
    if (Object.keys(manualChanges).length === 0) selectLeg(leg);
  }

  function saveFlight(details: ItemDetails<FlightSegment>): boolean {
    if (!isDuplicate(details)) return onSave(details);
    form.setError('number', { message: 'This flight is already in your trip.' }, { shouldFocus: true });
    return false;
  }

  return (
    <EditorScreen title={title} form={form} onSave={saveFlight} onSaved={onSaved}>
      <TextField
        control={form.control}
        name="number"
        label="Flight number"
        placeholder="Like AA 943"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={initialValues.number === ''}
        returnKeyType="done"
        onChangeText={changeNumber}
      />
      <FieldRow error={getError('departDate')}>
        <DateTimeField
          mode="date"
          label="Departure date"
          value={values.departDate}
          initialValue={values.arriveDate || trip?.startDate}
          hasError={Boolean(getError('departDate'))}
          onChange={changeDepartureDate}
        />
      </FieldRow>
      {trip && (
        <OutsideTripNotice trip={trip} subject="flight" dates={[values.departDate, values.arriveDate]} />
      )}
      {isLookupActive && flightNumber !== '' && values.departDate !== '' && (
        <FlightLookup
          flightNumber={flightNumber}
          isEnabled={flightNumber === debouncedNumber}
          values={values}
          onSelect={selectLeg}
          onSingleLeg={fillFromSingleLeg}
        />
      )}
      <FlightScheduleFields values={values} getError={getError} onChange={changeSchedule} />
      <SectionHeader title="Booking" />
      <ConfirmationField control={form.control} />
      <TextField
        control={form.control}
        name="airline"
        label="Airline"
        placeholder="Filled in from the flight number"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextField
        control={form.control}
        name="checkInUrl"
        label="Check-in link (optional)"
        placeholder="Like aa.com/checkin"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </EditorScreen>
  );
}
