import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { type ApiClient, ApiClientContext } from './api/api-client';
import { createQueryClient, subscribeToDeviceState } from './api/query-client';
import { ErrorBoundary } from './components/error-boundary';
import { ToastHost } from './components/toast';
import { DatabaseProvider } from './database/database-provider';
import { SettingsProvider } from './database/use-settings';
import { RootNavigator } from './navigation/root-navigator';
import { NotificationProvider } from './notifications/notification-provider';
import type { PlatformComponents } from './platform/platform-components';
import { PlatformComponentsContext, PlatformServicesContext } from './platform/platform-context';
import type { PlatformServices } from './platform/platform-services';
import { createStyleHook } from './theme/theme';
import { fontAssets } from './theme/typography';

export interface AppProps {
  apiClient: ApiClient;
  platformServices: PlatformServices;
  platformComponents: PlatformComponents;
}

function hideSplashScreen(): void {
  void hideAsync();
}

export function App({ apiClient, platformServices, platformComponents }: AppProps): ReactElement | null {
  const styles = useStyles();
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => subscribeToDeviceState(platformServices.connectivity), [platformServices]);

  // After a font error the app runs in the system typeface.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary onError={hideSplashScreen}>
            <PlatformServicesContext value={platformServices}>
              <PlatformComponentsContext value={platformComponents}>
                <ApiClientContext value={apiClient}>
                  <QueryClientProvider client={queryClient}>
                    <DatabaseProvider onSettled={hideSplashScreen}>
                      <SettingsProvider>
                        <NotificationProvider>
                          <RootNavigator />
                        </NotificationProvider>
                      </SettingsProvider>
                    </DatabaseProvider>
                  </QueryClientProvider>
                </ApiClientContext>
              </PlatformComponentsContext>
            </PlatformServicesContext>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook((colors) => ({ root: { flex: 1, backgroundColor: colors.background } }));
