import { type FlightKey, formatFlightNumber, isDataRecent, parseFlightId } from '@airport/domain/flights';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Radar from 'lucide-react-native/icons/radar';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useLayoutEffect } from 'react';

import { useFlightLegQuery } from '../../api/use-flight-leg-query';
import { Button } from '../../components/button';
import { FactCard } from '../../components/fact-card';
import { DataAgeNotice, isQueryCurrent } from '../../components/flights/data-age-notice';
import { getFlightConclusion } from '../../components/flights/flight-conclusion';
import { FlightNotFound } from '../../components/flights/flight-not-found';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { RefreshControl } from '../../components/refresh-control';
import { ScrollScreen } from '../../components/screen';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { usePlatformServices } from '../../platform/platform-context';
import { getFlightFacts } from './flight-facts';
import { createFlightShareText } from './flight-share-text';
import { FlightSummaryCard } from './flight-summary-card';
import { UpdatedLabel } from './updated-label';

function ShareButton({ text }: { text: string }): ReactElement {
  const { sharing, dialogs } = usePlatformServices();

  function shareStatus(): void {
    sharing.shareText(text).catch(() => dialogs.showAlert('Couldn’t share this flight', 'Please try again.'));
  }

  return <IconButton icon={Share} accessibilityLabel="Share flight status" onPress={shareStatus} />;
}

function FlightDetail({ flightKey }: { flightKey: FlightKey }): ReactElement {
  const navigation = useNavigation();
  const legQuery = useFlightLegQuery(flightKey);
  const nowMs = useNowMs();
  const { use24h } = useSettings();
  const shareText = legQuery.data && createFlightShareText(legQuery.data, nowMs, use24h);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: formatFlightNumber(flightKey.flightNumber),
      headerRight: shareText ? () => <ShareButton text={shareText} /> : undefined,
    });
  }, [navigation, flightKey.flightNumber, shareText]);

  if (!legQuery.data) {
    return (
      <ScrollScreen>
        {legQuery.isMissingFromFeed ? (
          <FlightNotFound />
        ) : (
          <FlightsPlaceholder query={legQuery} subject="this flight" />
        )}
      </ScrollScreen>
    );
  }

  const { leg, fetchedAt } = legQuery.data;
  const isRecent = isDataRecent(fetchedAt, nowMs) && !legQuery.isMissingFromFeed;
  return (
    <ScrollScreen refreshControl={<RefreshControl onRefresh={legQuery.refresh} />}>
      {legQuery.isMissingFromFeed ? (
        <Notice icon={Info} message="This flight is no longer listed. This is its last known status." />
      ) : (
        <DataAgeNotice query={legQuery} nowMs={nowMs} subject="status" />
      )}
      <FlightSummaryCard
        leg={leg}
        conclusion={getFlightConclusion(leg, { nowMs, isRecent, use24h })}
        nowMs={nowMs}
      />
      <Button
        label="Track"
        icon={Radar}
        onPress={() => navigation.navigate('Tracker', { flightId: leg.id })}
      />
      <FactCard facts={getFlightFacts(leg)} />
      {isRecent && isQueryCurrent(legQuery, nowMs) && <UpdatedLabel fetchedAt={fetchedAt} nowMs={nowMs} />}
    </ScrollScreen>
  );
}

export function FlightDetailScreen({ route }: ScreenProps<'FlightDetail'>): ReactElement {
  const flightKey = parseFlightId(route.params.flightId);
  return flightKey ? <FlightDetail flightKey={flightKey} /> : <FlightNotFound />;
}
