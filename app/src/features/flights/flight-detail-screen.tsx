import {
  createFlightId,
  type FlightKey,
  formatFlightNumber,
  isDataRecent,
  isFlightNear,
  isLegOver,
  parseFlightId,
  usesHomeAirport,
} from '@airport/domain/flights';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Luggage from 'lucide-react-native/icons/luggage';
import Radar from 'lucide-react-native/icons/radar';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FlightLegQuery, useFlightLegQuery } from '../../api/use-flight-leg-query';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { FactCard } from '../../components/fact-card';
import { DataAgeNotice, isQueryCurrent } from '../../components/flights/data-age-notice';
import { FindFlightButton } from '../../components/flights/find-flight-button';
import { getFlightConclusion } from '../../components/flights/flight-conclusion';
import { FlightNotFound } from '../../components/flights/flight-not-found';
import { getPrimarySide } from '../../components/flights/flight-status-label';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { LateInboundNotice } from '../../components/flights/late-inbound-notice';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { RefreshControl } from '../../components/refresh-control';
import { ScrollScreen } from '../../components/screen';
import { AddToTripButton } from '../../components/trips/add-to-trip-button';
import { useCurrentWeather } from '../../components/weather/use-current-weather';
import { WeatherRow } from '../../components/weather/weather-row';
import { useSavedFlights } from '../../database/saved-flight-repository';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { usePlatformServices } from '../../platform/platform-context';
import { spacing } from '../../theme/metrics';
import { getFlightFacts } from './flight-facts';
import { createFlightShareText } from './flight-share-text';
import { FlightSummaryCard } from './flight-summary-card';
import { FollowFlightRow } from './follow-flight-row';
import { UpdatedLabel } from './updated-label';

function ShareButton({ text }: { text: string }): ReactElement {
  const { sharing, dialogs } = usePlatformServices();

  function shareStatus(): void {
    sharing.shareText(text).catch(() => dialogs.showAlert('Couldn’t share this flight', 'Please try again.'));
  }

  return <IconButton icon={Share} accessibilityLabel="Share flight status" onPress={shareStatus} />;
}

/** Says why the leg on screen may not be current. */
function SourceNotice({ legQuery, nowMs }: { legQuery: FlightLegQuery; nowMs: number }): ReactElement {
  if (!legQuery.data) {
    return (
      <Notice
        icon={Luggage}
        tone="neutral"
        message="No live status yet. Showing the times saved in your trip."
      />
    );
  }
  if (legQuery.isMissingFromFeed) {
    return <Notice icon={Info} message="This flight is no longer listed. This is its last known status." />;
  }
  return <DataAgeNotice query={legQuery} nowMs={nowMs} subject="status" />;
}

function FlightDetail({ flightKey }: { flightKey: FlightKey }): ReactElement {
  const navigation = useNavigation();
  const legQuery = useFlightLegQuery(flightKey);
  const nowMs = useNowMs();
  const { use24h } = useSettings();
  const { isNarrow } = useCompactLayout();
  const weather = useCurrentWeather();
  const flightId = createFlightId(flightKey);
  const savedFlight = useSavedFlights(flightKey.departureDate).find(({ id }) => id === flightId);
  const shareText = legQuery.data && createFlightShareText(legQuery.data, nowMs, use24h);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: formatFlightNumber(flightKey.flightNumber),
      headerRight: shareText ? () => <ShareButton text={shareText} /> : undefined,
    });
  }, [navigation, flightKey.flightNumber, shareText]);

  const followRow = <FollowFlightRow flightId={flightId} savedFlight={savedFlight} />;
  const leg = legQuery.data?.leg ?? savedFlight?.tripFlight?.leg;
  if (!leg) {
    return (
      <ScrollScreen>
        {savedFlight?.isFollowed && <RowGroup>{followRow}</RowGroup>}
        {legQuery.isMissingFromFeed ? (
          <FlightNotFound />
        ) : (
          <FlightsPlaceholder query={legQuery} subject="this flight" />
        )}
      </ScrollScreen>
    );
  }

  const fetchedAt = legQuery.data?.fetchedAt;
  const isRecent = fetchedAt !== undefined && isDataRecent(fetchedAt, nowMs) && !legQuery.isMissingFromFeed;
  // A passenger needs the departure gate, where someone who meets the flight needs the arrival.
  const isBeforeOwnDeparture =
    savedFlight?.tripFlight && ['scheduled', 'delayed', 'boarding'].includes(leg.status);
  const side = isBeforeOwnDeparture ? 'origin' : getPrimarySide(leg);
  const canChange = leg.status !== 'landed' && !isLegOver(leg, nowMs);
  const isCancelled = leg.status === 'cancelled';
  const hasFollowRow = canChange || savedFlight?.isFollowed;
  const hasWeatherRow = weather !== null && usesHomeAirport(flightKey) && isFlightNear(flightKey, nowMs);
  return (
    <ScrollScreen refreshControl={<RefreshControl onRefresh={legQuery.refresh} />}>
      <SourceNotice legQuery={legQuery} nowMs={nowMs} />
      <FlightSummaryCard
        leg={leg}
        conclusion={getFlightConclusion(leg, { nowMs, isRecent, use24h, side })}
        nowMs={nowMs}
      />
      <LateInboundNotice leg={leg} />
      <View style={[styles.actions, !isNarrow && !isCancelled && styles.actionRow]}>
        {isCancelled ? (
          <FindFlightButton leg={leg} />
        ) : (
          <Button
            label="Track"
            icon={Radar}
            style={styles.action}
            onPress={() => navigation.navigate('Tracker', { flightId })}
          />
        )}
        <AddToTripButton leg={leg} style={styles.action} />
      </View>
      {legQuery.data && <FactCard facts={getFlightFacts(leg, side)} />}
      {(hasFollowRow || hasWeatherRow) && (
        <RowGroup>
          {hasFollowRow && followRow}
          {hasWeatherRow && <WeatherRow />}
        </RowGroup>
      )}
      {isRecent && isQueryCurrent(legQuery, nowMs) && <UpdatedLabel fetchedAt={fetchedAt} nowMs={nowMs} />}
    </ScrollScreen>
  );
}

export function FlightDetailScreen({ route }: ScreenProps<'FlightDetail'>): ReactElement {
  const flightKey = parseFlightId(route.params.flightId);
  return flightKey ? <FlightDetail flightKey={flightKey} /> : <FlightNotFound />;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: 'row' },
  action: { flexGrow: 1 },
});
