import { formatDate } from '@airport/domain/time';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Luggage from 'lucide-react-native/icons/luggage';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../components/action-sheet';
import { FieldRow } from '../../components/forms/field-frame';
import { PickerField } from '../../components/forms/picker-field';
import { Text } from '../../components/text';
import { useDatabaseQuery } from '../../database/database-hooks';
import { listTripSummaries } from '../../database/trip-repository';
import { spacing } from '../../theme/metrics';

interface TripFieldProps {
  tripId: string | null;
  onChange: (tripId: string | null) => void;
}

export function TripField({ tripId, onChange }: TripFieldProps): ReactElement {
  const trips = useDatabaseQuery(['trips'], listTripSummaries);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (trips.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        Once you have a trip, you can link this list to it.
      </Text>
    );
  }

  return (
    <>
      <FieldRow>
        <PickerField
          label="Trip (optional)"
          valueText={trips.find((trip) => trip.id === tripId)?.name}
          placeholder="Not linked"
          onPress={() => setIsSheetVisible(true)}
        />
      </FieldRow>
      <ActionSheet
        isVisible={isSheetVisible}
        title="Link to a trip"
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: 'No trip', icon: Link2Off, tone: 'neutral', onPress: () => onChange(null) },
          ...trips.map((trip) => ({
            id: trip.id,
            label: trip.name,
            description: formatDate(trip.startDate, 'monthDayYear'),
            icon: Luggage,
            onPress: () => onChange(trip.id),
          })),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: spacing.xs } });
