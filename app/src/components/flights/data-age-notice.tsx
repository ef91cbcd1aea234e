import { isDataRecent } from '@airport/domain/flights';
import { formatAge } from '@airport/domain/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ApiQuery } from '../../api/use-api-query';
import { Notice } from '../notice';

type TimedQuery = ApiQuery<{ fetchedAt: string }>;

export function isQueryCurrent({ data, isOffline, hasFailed }: TimedQuery, nowMs: number): boolean {
  return data !== undefined && !isOffline && !hasFailed && isDataRecent(data.fetchedAt, nowMs);
}

interface DataAgeNoticeProps {
  query: TimedQuery;
  nowMs: number;
  /** What is shown, as in "Showing flights from 25 min ago." */
  subject: string;
}

/** Says how old the visible data is, and why. Renders nothing while it is current. */
export function DataAgeNotice({ query, nowMs, subject }: DataAgeNoticeProps): ReactElement | null {
  if (!query.data || isQueryCurrent(query, nowMs)) return null;
  const ageText = `Showing ${subject} from ${formatAge(nowMs - Date.parse(query.data.fetchedAt))}.`;
  if (query.isOffline) return <Notice icon={WifiOff} message={`Offline. ${ageText}`} />;
  if (!query.hasFailed) return <Notice icon={Clock} message={`${ageText} Times may have changed.`} />;
  return (
    <Notice
      icon={CloudOff}
      message={`Can’t update. ${ageText}`}
      action={{ label: 'Retry', onPress: () => void query.refresh() }}
    />
  );
}
