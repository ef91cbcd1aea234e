import type { Airport } from '@airport/domain/airports';
import type { AirportFieldValue, FlightFormValues } from '@airport/domain/trips';
import type { ReactElement } from 'react';

import { AirportField } from '../../../components/forms/airport-field';
import { DateTimeField } from '../../../components/forms/date-time-field';
import { FieldRow } from '../../../components/forms/field-frame';
import { SectionHeader } from '../../../components/section-header';

function convertAirportToField({ code, city, tz }: Airport): AirportFieldValue {
  return { code, city, timeZone: tz };
}

interface FlightScheduleFieldsProps {
  values: FlightFormValues;
  getError: (...names: (keyof FlightFormValues)[]) => string | undefined;
  onChange: (changes: Partial<FlightFormValues>) => void;
}

/** The fields that a lookup fills in. */
export function FlightScheduleFields({
  values,
  getError,
  onChange,
}: FlightScheduleFieldsProps): ReactElement {
  return (
    <>
      <SectionHeader title="Route" />
      <FieldRow error={getError('origin', 'destination')}>
        <AirportField
          label="From"
          value={values.origin}
          hasError={Boolean(getError('origin'))}
          onChange={(airport) => onChange({ origin: convertAirportToField(airport) })}
        />
        <AirportField
          label="To"
          value={values.destination}
          hasError={Boolean(getError('destination'))}
          onChange={(airport) => onChange({ destination: convertAirportToField(airport) })}
        />
      </FieldRow>
      <SectionHeader title="Local times" />
      <FieldRow error={getError('departTime', 'arriveTime')}>
        <DateTimeField
          mode="time"
          label="Departure time"
          value={values.departTime}
          hasError={Boolean(getError('departTime'))}
          onChange={(departTime) => onChange({ departTime })}
        />
        <DateTimeField
          mode="time"
          label="Arrival time"
          value={values.arriveTime}
          initialValue={values.departTime}
          hasError={Boolean(getError('arriveTime'))}
          onChange={(arriveTime) => onChange({ arriveTime })}
        />
      </FieldRow>
      <FieldRow error={getError('arriveDate')}>
        <DateTimeField
          mode="date"
          label="Arrival date"
          value={values.arriveDate}
          initialValue={values.departDate}
          hasError={Boolean(getError('arriveDate'))}
          onChange={(arriveDate) => onChange({ arriveDate })}
        />
      </FieldRow>
    </>
  );
}
