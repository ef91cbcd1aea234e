import { calculateTaxiFare, getTaxiDestination, TAXI_TARIFF, type TaxiRide } from '@airport/domain/taxi';
import { formatDate } from '@airport/domain/time';
import { type ReactElement, useState } from 'react';

import { BulletRow } from '../../components/article/article-text-rows';
import { formatClockTemplate } from '../../components/article/clock-template';
import { RowGroup } from '../../components/card';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { StepperRow } from '../../components/stepper-row';
import { SwitchRow } from '../../components/switch-row';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import type { ScreenProps } from '../../navigation/route-types';
import { TaxiDestinationRow } from './taxi-destination-row';
import { TaxiTotalCard } from './taxi-total-card';

const DEFAULT_DESTINATION_ID = 'charlotte-amalie';
const MAX_PASSENGER_COUNT = 20;
const MAX_BAG_COUNT = 40;

const TAXI_NOTES = [
  'Agree on the total before you get in, and have cash ready.',
  `An item larger than 30 × 20 inches can cost up to $${TAXI_TARIFF.maxOversizeItemFeeUsd}.`,
  `Waiting is $${TAXI_TARIFF.waitingFeePerMinuteUsd} a minute once ${TAXI_TARIFF.freeWaitingMinutes} minutes have passed.`,
];

export function TaxiFareScreen({ route }: ScreenProps<'TaxiFare'>): ReactElement {
  const { use24h } = useSettings();
  const [ride, setRide] = useState<TaxiRide>({
    destination: getTaxiDestination(route.params?.destinationId ?? DEFAULT_DESTINATION_ID),
    passengerCount: 1,
    bagCount: 0,
    isAtNight: false,
  });

  function updateRide(changes: Partial<TaxiRide>): void {
    setRide((currentRide) => ({ ...currentRide, ...changes }));
  }

  return (
    <ScrollScreen>
      <TaxiTotalCard fare={calculateTaxiFare(ride)} />
      <RowGroup>
        <TaxiDestinationRow
          destination={ride.destination}
          onChange={(destination) => updateRide({ destination })}
        />
        <StepperRow
          title="Passengers"
          value={ride.passengerCount}
          min={1}
          max={MAX_PASSENGER_COUNT}
          onChange={(passengerCount) => updateRide({ passengerCount })}
        />
        <StepperRow
          title="Bags"
          subtitle={`$${TAXI_TARIFF.bagFeeUsd} each`}
          value={ride.bagCount}
          min={0}
          max={MAX_BAG_COUNT}
          onChange={(bagCount) => updateRide({ bagCount })}
        />
        <SwitchRow
          title="Night ride"
          subtitle={`Midnight to ${formatClockTemplate('{06:00}', use24h)}, $${TAXI_TARIFF.nightSurchargeUsd} more each`}
          value={ride.isAtNight}
          onChange={(isAtNight) => updateRide({ isAtNight })}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Taxicab Commission rates of {formatDate(TAXI_TARIFF.effectiveDate, 'monthDayYear')}
      </Text>
      <SectionHeader title="Good to know" />
      <RowGroup>
        {TAXI_NOTES.map((note) => (
          <BulletRow key={note} text={note} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
