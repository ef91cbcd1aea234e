import {
  createConnectionForm,
  createReturnForm,
  departsOnLastDay,
  type FlightFormValues,
  type FlightSegment,
  formatSegmentTitle,
  sortByDeparture,
} from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useLayoutEffect } from 'react';

import { Button } from '../../../components/button';
import { ScrollScreen } from '../../../components/screen';
import { StateView } from '../../../components/state-view';
import { TextButton } from '../../../components/text-button';
import { useOpenInCurrentTab } from '../../../hooks/use-open-in-current-tab';
import { GoBack } from '../go-back';
import { useTrip } from '../trip-hooks';

interface FlightAddedViewProps {
  flight: FlightSegment;
  /** False when the editor was opened from the trip, to which Done returns. */
  isTripImplicit: boolean;
  onAddNext: (initialValues: Partial<FlightFormValues>) => void;
}

export function FlightAddedView({ flight, isTripImplicit, onAddNext }: FlightAddedViewProps): ReactElement {
  const navigation = useNavigation();
  const openInCurrentTab = useOpenInCurrentTab();
  const trip = useTrip(flight.tripId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: '',
      headerLeft: () => null,
      headerBackVisible: false,
      headerRight: () => <TextButton label="Done" variant="headline" onPress={() => navigation.goBack()} />,
    });
  }, [navigation]);

  if (!trip) return <GoBack />;
  // The last day of a trip that began as a flight is only that of its latest flight.
  const leavesOnLastDay = !isTripImplicit && departsOnLastDay(trip, flight);
  const isFlightHome = leavesOnLastDay || sortByDeparture(trip.flights)[0]?.from === flight.to;
  return (
    <ScrollScreen>
      <StateView
        icon={Check}
        tone="success"
        title="Flight added"
        message={`${formatSegmentTitle(flight)} is saved in\n“${trip.name}”`}
      >
        {!isFlightHome && (
          <Button label="Add return" onPress={() => onAddNext(createReturnForm(trip, flight))} />
        )}
        <Button
          label="Add connecting flight"
          variant="secondary"
          onPress={() => onAddNext(createConnectionForm(flight))}
        />
        {isTripImplicit && (
          <TextButton label="View trip" onPress={() => openInCurrentTab('TripDetail', { tripId: trip.id })} />
        )}
      </StateView>
    </ScrollScreen>
  );
}
