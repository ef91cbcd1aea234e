import { formatAge, MINUTE_MS } from '@airport/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';

import { useWeatherQuery } from '../../api/use-weather-query';
import { RowGroup } from '../../components/card';
import { ErrorState } from '../../components/error-state';
import { Notice } from '../../components/notice';
import { RefreshControl } from '../../components/refresh-control';
import { ScrollScreen } from '../../components/screen';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { useCurrentWeather } from '../../components/weather/use-current-weather';
import { WeatherRow } from '../../components/weather/weather-row';
import { selectActiveWarnings } from '../../components/weather/weather-warnings';
import { useNowMs } from '../../hooks/use-now-ms';
import { WarningCard } from './warning-card';

const CURRENT_REPORT_MAX_AGE_MS = 15 * MINUTE_MS;

export function WeatherWarningsScreen(): ReactElement {
  const { data, refresh } = useWeatherQuery();
  const nowMs = useNowMs();
  const hasCurrentWeather = useCurrentWeather() !== null;
  const report = data?.warningReport;
  const warnings = selectActiveWarnings(report, nowMs);
  const reportAgeMs = report ? nowMs - Date.parse(report.fetchedAt) : Infinity;
  const isReportCurrent = reportAgeMs <= CURRENT_REPORT_MAX_AGE_MS;

  function renderContent(): ReactElement {
    if (warnings.length > 0) {
      return (
        <>
          {!isReportCurrent && (
            <Notice icon={Clock} message={`Last checked ${formatAge(reportAgeMs)}. This may have changed.`} />
          )}
          {warnings.map((warning) => (
            <WarningCard key={warning.id} warning={warning} nowMs={nowMs} />
          ))}
          {hasCurrentWeather && (
            <RowGroup>
              <WeatherRow />
            </RowGroup>
          )}
          <Text variant="caption" color="textSecondary" align="center">
            Source: National Weather Service
          </Text>
        </>
      );
    }
    return isReportCurrent ? (
      <StateView
        icon={CloudSun}
        tone="success"
        title="The warning has ended"
        message="The National Weather Service lists no other warning for St. Thomas."
      />
    ) : (
      <ErrorState
        title="Couldn’t check for warnings"
        message="The last warning has run out, but there may be a newer one."
        onRetry={refresh}
      />
    );
  }

  return (
    <ScrollScreen refreshControl={<RefreshControl onRefresh={refresh} />}>{renderContent()}</ScrollScreen>
  );
}
