import type { FlightSegment } from '@airport/domain/trips';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { showToast } from '../../../components/toast';
import { useDatabaseWrite } from '../../../database/database-hooks';
import { rescheduleFlight } from '../../../database/trip-repository';
import { spacing } from '../../../theme/metrics';

interface ScheduleChangeNoticeProps {
  message: string;
  /** Replaces the saved segment on "Update trip". */
  updatedSegment: FlightSegment;
}

export function ScheduleChangeNotice({ message, updatedSegment }: ScheduleChangeNoticeProps): ReactElement {
  const writeDatabase = useDatabaseWrite();

  function updateTrip(): void {
    const isSaved = writeDatabase((database) => rescheduleFlight(database, updatedSegment));
    if (isSaved) showToast({ message: 'Trip updated' });
  }

  return (
    <View style={styles.notice}>
      <Notice icon={CalendarClock} message={message} />
      <Button label="Update trip" size="small" variant="secondary" onPress={updateTrip} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.sm, paddingBottom: spacing.sm } });
