import { coversDate, formatDateRange, type Trip } from '@airport/domain/trips';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/notice';
import { useDatabaseWrite } from '../../../database/database-hooks';
import { extendTrip } from '../../../database/trip-repository';
import { useTodayDate } from '../trip-hooks';

interface OutsideTripNoticeProps {
  trip: Trip;
  subject: 'flight' | 'stay' | 'rental';
  /** The item's dates; empty strings are ignored. */
  dates: string[];
}

/** A warning that does not block saving. Renders nothing while the trip covers every date. */
export function OutsideTripNotice({ trip, subject, dates }: OutsideTripNoticeProps): ReactElement | null {
  const writeDatabase = useDatabaseWrite();
  const todayDate = useTodayDate();
  const outsideDates = dates.filter((date) => date !== '' && !coversDate(trip, date));
  if (outsideDates.length === 0) return null;
  return (
    <Notice
      icon={TriangleAlert}
      message={`This ${subject} is outside your trip (${formatDateRange(trip, todayDate)}).`}
      action={{
        label: 'Extend trip',
        onPress: () => writeDatabase((database) => extendTrip(database, trip, outsideDates)),
      }}
    />
  );
}
