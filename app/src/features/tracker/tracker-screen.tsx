import { type FlightKey, isDataRecent, parseFlightId } from '@airport/domain/flights';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ObservedLeg, useFlightLegQuery } from '../../api/use-flight-leg-query';
import { FlightNotFound } from '../../components/flights/flight-not-found';
import { FlightsPlaceholder } from '../../components/flights/flights-placeholder';
import { IconButton } from '../../components/icon-button';
import { screenStyles, ScrollScreen } from '../../components/screen';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { TrackerMap } from './tracker-map';
import { TrackerPanel } from './tracker-panel';
import { TrackingPill } from './tracking-pill';
import { useTracking } from './use-tracking';

const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;
const INITIAL_PANEL_HEIGHT = 250;
const STALENESS_CHECK_INTERVAL_MS = 15_000;

function Toolbar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
      <IconButton
        icon={ChevronLeft}
        variant="floating"
        color="text"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

function TrackerMessage({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollScreen contentContainerStyle={{ paddingTop: insets.top + TOOLBAR_HEIGHT + spacing.lg }}>
        {children}
      </ScrollScreen>
      <Toolbar />
    </>
  );
}

function LegTracker({ leg, fetchedAt }: ObservedLeg): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tracking = useTracking(leg, useNowMs(STALENESS_CHECK_INTERVAL_MS));
  // Countdowns use the whole minute, so that they agree with the board and Flight Detail.
  const nowMs = useNowMs();
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const [isCameraFollowing, setIsCameraFollowing] = useState(true);
  return (
    <View style={screenStyles.fill}>
      <TrackerMap
        leg={leg}
        tracking={tracking}
        insets={{ top: insets.top + TOOLBAR_HEIGHT, bottom: panelHeight }}
        isCameraFollowing={isCameraFollowing}
        onUserGesture={() => setIsCameraFollowing(false)}
      />
      <Toolbar>
        <TrackingPill tracking={tracking} />
        <IconButton
          icon={LocateFixed}
          variant="floating"
          color={isCameraFollowing ? 'accent' : 'textSecondary'}
          accessibilityLabel="Center the map"
          onPress={() => setIsCameraFollowing(true)}
        />
      </Toolbar>
      <View style={styles.panel} onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.panelContent,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <TrackerPanel
            leg={leg}
            tracking={tracking}
            statusContext={{ nowMs, isRecent: isDataRecent(fetchedAt, nowMs) }}
          />
        </ScrollView>
      </View>
    </View>
  );
}

function FlightTracker({ flightKey }: { flightKey: FlightKey }): ReactElement {
  const legQuery = useFlightLegQuery(flightKey);
  if (legQuery.data) return <LegTracker {...legQuery.data} />;
  return (
    <TrackerMessage>
      {legQuery.isMissingFromFeed ? (
        <FlightNotFound />
      ) : (
        <FlightsPlaceholder query={legQuery} subject="this flight" />
      )}
    </TrackerMessage>
  );
}

export function TrackerScreen({ route }: ScreenProps<'Tracker'>): ReactElement {
  const flightKey = parseFlightId(route.params.flightId);
  return flightKey ? (
    <FlightTracker flightKey={flightKey} />
  ) : (
    <TrackerMessage>
      <FlightNotFound />
    </TrackerMessage>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingTop: 20 },
}));
