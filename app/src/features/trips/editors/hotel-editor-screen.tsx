import type { Hotel } from '@airport/domain/hotels';
import {
  convertStayToForm,
  createHotelForm,
  findTripDestination,
  hotelFormSchema,
  type HotelStay,
  type ItemDetails,
  type TripWithItems,
} from '@airport/domain/trips';
import { type ReactElement, useRef } from 'react';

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
import { useTodayDate, useTrip } from '../trip-hooks';
import { ConfirmationField } from './confirmation-field';
import { HotelSearch } from './hotel-search';
import { OutsideTripNotice } from './outside-trip-notice';
import { useEditorForm } from './use-editor-form';

function HotelEditor({ trip, itemId }: { trip: TripWithItems; itemId?: string }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const todayDate = useTodayDate();
  const stay = trip.hotels.find(({ id }) => id === itemId);
  const { form, values, getError, setValues } = useEditorForm(
    hotelFormSchema,
    stay ? convertStayToForm(stay) : createHotelForm(trip),
  );
  const fallbackNameRef = useRef('');
  const { checkIn, checkOut } = values;
  const canBePriced = checkIn >= todayDate && checkOut > checkIn;

  function selectHotel(hotel: Hotel): void {
    setValues({ hotelName: hotel.name, address: hotel.address ?? '', hotelRef: hotel.id });
  }

  /** Carries the search text over to the name, unless the user has already chosen or typed one. */
  function keepSearchText(searchText: string): void {
    if (values.hotelName !== '' && values.hotelName !== fallbackNameRef.current) return;
    fallbackNameRef.current = searchText;
    setValues({ hotelName: searchText });
  }

  function saveStay(details: ItemDetails<HotelStay>): boolean {
    const record = { ...details, id: stay?.id ?? createId(), tripId: trip.id };
    return writeDatabase((database) => saveTripItem(database, { kind: 'hotel', record }));
  }

  return (
    <EditorScreen title={itemId ? 'Edit hotel' : 'Add hotel'} form={form} onSave={saveStay}>
      <HotelSearch
        request={{
          airportCode: findTripDestination(trip).airport.code,
          ...(canBePriced && { checkIn, checkOut }),
        }}
        onSelect={selectHotel}
        onFallback={keepSearchText}
      />
      <SectionHeader title="Hotel" />
      <TextField
        control={form.control}
        name="hotelName"
        label="Name"
        placeholder="Hotel, villa or rental"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
        onChangeText={() => setValues({ hotelRef: '' })}
      />
      <TextField
        control={form.control}
        name="address"
        label="Address (optional)"
        placeholder="Street and town"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SectionHeader title="Dates" />
      <FieldRow error={getError('checkIn', 'checkOut')}>
        <DateTimeField
          mode="date"
          label="Check-in"
          value={checkIn}
          onChange={(date) => setValues({ checkIn: date })}
        />
        <DateTimeField
          mode="date"
          label="Check-out"
          value={checkOut}
          hasError={Boolean(getError('checkOut'))}
          onChange={(date) => setValues({ checkOut: date })}
        />
      </FieldRow>
      <OutsideTripNotice trip={trip} subject="stay" dates={[checkIn, checkOut]} />
      <SectionHeader title="Booking" />
      <ConfirmationField control={form.control} />
    </EditorScreen>
  );
}

export function HotelEditorScreen({ route }: ScreenProps<'HotelEditor'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  return trip ? <HotelEditor trip={trip} itemId={route.params.itemId} /> : <GoBack />;
}
