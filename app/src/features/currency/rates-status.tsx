import type { RateTable } from '@airport/domain/currency';
import { convertToLocalDateTime, DAY_MS, formatClockTime, formatDate } from '@airport/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ApiQuery } from '../../api/use-api-query';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { useDeviceLocale } from '../../platform/use-device-locale';

const MAX_CURRENT_AGE_MS = 2 * DAY_MS;
/** From this age on, a date without its year could mislead. */
const MAX_AGE_WITHOUT_YEAR_MS = 180 * DAY_MS;

interface RatesStatusProps {
  query: ApiQuery<RateTable>;
  rateTable: RateTable;
}

/** Says when the rates were fetched, in a banner if they may be out of date. */
export function RatesStatus({ query, rateTable }: RatesStatusProps): ReactElement {
  const { use24h } = useSettings();
  const { timeZone } = useDeviceLocale();
  const fetchedAtMs = Date.parse(rateTable.fetchedAt);
  const ageMs = useNowMs() - fetchedAtMs;
  const localDateTime = convertToLocalDateTime(fetchedAtMs, timeZone);
  const dateFormat = ageMs > MAX_AGE_WITHOUT_YEAR_MS ? 'monthDayYear' : 'monthDay';
  const timeText = `${formatDate(localDateTime.slice(0, 10), dateFormat)}, ${formatClockTime(localDateTime, use24h)}`;

  if (query.isOffline) return <Notice icon={WifiOff} message={`Offline. Rates as of ${timeText}.`} />;
  if (query.hasFailed) {
    const action = { label: 'Retry', onPress: () => void query.refresh() };
    return <Notice icon={CloudOff} message={`Can’t update. Rates as of ${timeText}.`} action={action} />;
  }
  if (ageMs > MAX_CURRENT_AGE_MS) {
    return <Notice icon={Clock} message={`Rates as of ${timeText}. They may have changed.`} />;
  }
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {`Updated ${timeText}`}
    </Text>
  );
}
