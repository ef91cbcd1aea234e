import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatformServices } from '../platform/platform-context';
import type { RouteParams } from './route-types';

/** Opens the flight of a tapped notification. The tap that launched the app is delivered once `isNavigationReady`. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RouteParams>,
  isNavigationReady: boolean,
): void {
  const { notifications } = usePlatformServices();
  useEffect(() => {
    if (!isNavigationReady) return;
    return notifications.subscribeToTaps((flightId) =>
      navigation.navigate(
        'Tabs',
        // `initial: false` keeps the board behind the flight, and `pop` closes a route that covers the tabs.
        { screen: 'FlightsTab', params: { screen: 'FlightDetail', params: { flightId }, initial: false } },
        { pop: true },
      ),
    );
  }, [navigation, notifications, isNavigationReady]);
}
