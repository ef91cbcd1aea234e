import { type FlightSegment, formatZonedTime } from '@airport/domain/trips';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { showToast } from '../../../components/toast';
import { useDatabaseWrite } from '../../../database/database-hooks';
import { saveTripItem } from '../../../database/trip-repository';
import { useSettings } from '../../../database/use-settings';
import { spacing } from '../../../theme/metrics';

export function RetimedNotice({ retimedSegment }: { retimedSegment: FlightSegment }): ReactElement {
  const { use24h } = useSettings();
  const writeDatabase = useDatabaseWrite();
  const departureText = formatZonedTime(retimedSegment.depart, retimedSegment.departTimeZone, use24h);
  const arrivalText = formatZonedTime(retimedSegment.arrive, retimedSegment.arriveTimeZone, use24h);

  function updateTrip(): void {
    const isSaved = writeDatabase((database) =>
      saveTripItem(database, { kind: 'flight', record: retimedSegment }),
    );
    if (isSaved) showToast({ message: 'Trip updated' });
  }

  return (
    <View style={styles.notice}>
      <Notice
        icon={CalendarClock}
        message={`The airline changed this flight. It now leaves at ${departureText} and lands at ${arrivalText}.`}
      />
      <Button label="Update trip" size="small" variant="secondary" onPress={updateTrip} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm, paddingBottom: spacing.sm } });
