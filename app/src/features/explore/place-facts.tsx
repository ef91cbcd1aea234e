import type { Place } from '@airport/domain/places';
import { formatPassengerFares, getTaxiDestination } from '@airport/domain/taxi';
import { useNavigation } from '@react-navigation/native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Clock from 'lucide-react-native/icons/clock';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';

import { AirportSectionRow } from '../../components/article/airport-section-row';
import { formatClockTemplate } from '../../components/article/clock-template';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { useSettings } from '../../database/use-settings';

const FERRY_DIRECTIONS: Partial<Record<Place['island'], string>> = {
  'St. John': 'Red Hook to Cruz Bay, St. John, takes 15 to 20 minutes.',
  'Water Island': 'Crown Bay Marina to Water Island takes about 10 minutes.',
};

/** How to reach the place, and when it is open. */
export function PlaceFacts({ place }: { place: Place }): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const ferryDirections = FERRY_DIRECTIONS[place.island];
  const taxiDestination = place.taxiDestinationId ? getTaxiDestination(place.taxiDestinationId) : undefined;
  return (
    <>
      {ferryDirections && (
        <AirportSectionRow sectionId="ferries" title="You’ll need a ferry" subtitle={ferryDirections} />
      )}
      {place.island === 'Hassel Island' && (
        <ListRow
          accessible
          title="You’ll need a boat"
          subtitle="No road leads to Hassel Island."
          leading={<IconBadge icon={Ship} tone="neutral" />}
        />
      )}
      <ListRow
        accessible
        title="Hours"
        subtitle={place.hours ? formatClockTemplate(place.hours, use24h) : 'Not listed. Check before you go.'}
        leading={<IconBadge icon={Clock} tone="neutral" />}
      />
      {taxiDestination && (
        <ListRow
          title="Taxi from the airport"
          subtitle={formatPassengerFares(taxiDestination)}
          leading={<IconBadge icon={CarTaxiFront} />}
          onPress={() => navigation.navigate('TaxiFare', { destinationId: taxiDestination.id })}
        />
      )}
    </>
  );
}
