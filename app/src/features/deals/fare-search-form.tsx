import { findAirport, HOME_AIRPORT } from '@airport/domain/airports';
import { type FareSearch, getEarliestDepartureDate, MAX_PASSENGER_COUNT } from '@airport/domain/fares';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { AirportField } from '../../components/forms/airport-field';
import { DateTimeField } from '../../components/forms/date-time-field';
import { FieldRow } from '../../components/forms/field-frame';
import { IconButton } from '../../components/icon-button';
import { ScrollScreen } from '../../components/screen';
import { StepperRow } from '../../components/stepper-row';
import { TextButton } from '../../components/text-button';
import { useNowMs } from '../../hooks/use-now-ms';
import { spacing } from '../../theme/metrics';
import { PopularRoutes } from './popular-routes';
import type { FareForm } from './use-fare-form';

/** Centers the button on the gap between the fields, whether or not an error is shown below them. */
const SWAP_BUTTON_OFFSET = 42;

interface FareSearchFormProps {
  form: FareForm;
  onSubmit: (search: FareSearch) => void;
}

function getAirportValue(code: string): { code: string; city: string } {
  return { code, city: findAirport(code)?.city ?? '' };
}

export function FareSearchForm({ form, onSubmit }: FareSearchFormProps): ReactElement {
  const { control } = form;
  const { fontScale } = useWindowDimensions();
  const { errors, isSubmitted } = useFormState({ control });
  const [originCode, destinationCode, departureDate, returnDate, passengerCount] = useWatch({
    control,
    name: ['originCode', 'destinationCode', 'departureDate', 'returnDate', 'passengerCount'],
  });
  const earliestDate = getEarliestDepartureDate(originCode, useNowMs());
  const isInbound = destinationCode === HOME_AIRPORT.code && originCode !== HOME_AIRPORT.code;

  // The rules relate fields to each other, so a change validates the whole form.
  function changeValues(changes: Partial<FareSearch>): void {
    form.setValues(changes);
    if (isSubmitted) void form.trigger();
  }

  function selectPopularRoute(airportCode: string): void {
    changeValues(
      isInbound
        ? { originCode: airportCode }
        : { originCode: HOME_AIRPORT.code, destinationCode: airportCode },
    );
  }

  return (
    <ScrollScreen>
      <View style={styles.route}>
        <View style={styles.airports}>
          <FieldRow error={errors.originCode?.message}>
            <AirportField
              label="From"
              value={getAirportValue(originCode)}
              hasError={Boolean(errors.originCode)}
              onChange={(airport) => changeValues({ originCode: airport.code })}
            />
          </FieldRow>
          <FieldRow error={errors.destinationCode?.message}>
            <AirportField
              label="To"
              value={getAirportValue(destinationCode)}
              hasError={Boolean(errors.destinationCode)}
              onChange={(airport) => changeValues({ destinationCode: airport.code })}
            />
          </FieldRow>
        </View>
        <View style={{ marginTop: SWAP_BUTTON_OFFSET * fontScale }}>
          <IconButton
            icon={ArrowUpDown}
            variant="soft"
            accessibilityLabel="Swap airports"
            onPress={() => changeValues({ originCode: destinationCode, destinationCode: originCode })}
          />
        </View>
      </View>
      <FieldRow error={errors.departureDate?.message ?? errors.returnDate?.message}>
        <DateTimeField
          mode="date"
          label="Depart"
          value={departureDate}
          minimumDate={earliestDate}
          hasError={Boolean(errors.departureDate)}
          onChange={(date) => changeValues({ departureDate: date })}
        />
        <DateTimeField
          mode="date"
          label="Return (optional)"
          placeholder="One way"
          value={returnDate}
          initialValue={departureDate}
          minimumDate={departureDate}
          hasError={Boolean(errors.returnDate)}
          onChange={(date) => changeValues({ returnDate: date })}
        />
      </FieldRow>
      {returnDate !== '' && (
        <View style={styles.removeReturn}>
          <TextButton label="Remove return" onPress={() => changeValues({ returnDate: '' })} />
        </View>
      )}
      <RowGroup>
        <StepperRow
          title="Passengers"
          value={passengerCount}
          min={1}
          max={MAX_PASSENGER_COUNT}
          onChange={(count) => changeValues({ passengerCount: count })}
        />
      </RowGroup>
      <Button label="Search fares" icon={Search} onPress={() => void form.handleSubmit(onSubmit)()} />
      <PopularRoutes
        title={`Popular nonstops ${isInbound ? 'to' : 'from'} ${HOME_AIRPORT.city}`}
        selectedCode={isInbound ? originCode : destinationCode}
        onSelect={selectPopularRoute}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  airports: { flex: 1, gap: spacing.sm },
  removeReturn: { alignItems: 'flex-end', marginVertical: -spacing.md },
});
