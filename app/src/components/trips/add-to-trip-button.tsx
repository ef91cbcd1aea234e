import { type FlightLeg, getFlightKey } from '@airport/domain/flights';
import { convertLegToForm, convertLegToSegment } from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createId } from '../../database/create-id';
import { useDatabaseQuery, useDatabaseWrite } from '../../database/database-hooks';
import type { Database } from '../../database/open-database';
import { findOrCreateTrip, findSavedFlight, saveTripItem } from '../../database/trip-repository';
import { playHaptic } from '../../platform/haptics';
import { Button } from '../button';
import { showToast } from '../toast';

interface AddToTripButtonProps {
  leg: FlightLeg;
  style?: StyleProp<ViewStyle>;
}

/** Saves the leg to a trip. Once it is in one, the button opens that trip. */
export function AddToTripButton({ leg, style }: AddToTripButtonProps): ReactElement {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const findSavedLeg = (database: Database) => findSavedFlight(database, getFlightKey(leg), leg.codeshares);
  const savedFlight = useDatabaseQuery(['savedFlight', leg.id], findSavedLeg);

  function addFlight(): void {
    const details = convertLegToSegment(leg);
    if (!details) {
      navigation.navigate('FlightEditor', { initialValues: convertLegToForm(leg) });
      return;
    }
    const isSaved = writeDatabase((database) => {
      // A second tap arrives before the button has changed.
      if (findSavedLeg(database)) return;
      const tripId = findOrCreateTrip(database, details);
      saveTripItem(database, { kind: 'flight', record: { ...details, id: createId(), tripId } });
    });
    if (!isSaved) return;
    playHaptic('success');
    showToast({ message: 'Added to My Trips' });
  }

  return savedFlight ? (
    <Button
      label="In My Trips"
      icon={Check}
      variant="secondary"
      style={style}
      onPress={() => navigation.navigate('TripDetail', { tripId: savedFlight.tripId })}
    />
  ) : (
    <Button label="Add to My Trips" icon={Plus} variant="secondary" style={style} onPress={addFlight} />
  );
}
