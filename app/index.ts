import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createApiClient } from './src/api/api-client';
import { App } from './src/app';
import { AdBanner } from './src/platform/device/ads/ad-banner';
import { adConsentService } from './src/platform/device/ads/ad-consent';
import { createConnectivityService } from './src/platform/device/connectivity-service';
import { DateTimePicker } from './src/platform/device/date-time-picker/date-time-picker';
import { dialogService } from './src/platform/device/dialog-service';
import { linkService } from './src/platform/device/link-service';
import { localeService } from './src/platform/device/locale-service';
import { locationService } from './src/platform/device/location-service';
import { MapView } from './src/platform/device/map/map-view';
import { createNotificationService } from './src/platform/device/notification-service';
import { sharingService } from './src/platform/device/sharing-service';
import { createSqliteService } from './src/platform/device/sqlite-service';

function createDeviceApiClient(): ReturnType<typeof createApiClient> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return createApiClient(apiUrl);
}

const appProps = {
  apiClient: createDeviceApiClient(),
  platformServices: {
    sqlite: createSqliteService(),
    sharing: sharingService,
    dialogs: dialogService,
    links: linkService,
    connectivity: createConnectivityService(),
    locale: localeService,
    location: locationService,
    notifications: createNotificationService(),
    adConsent: adConsentService,
  },
  platformComponents: { MapView, DateTimePicker, AdBanner },
};

// App hides the splash screen once the fonts and the database are ready.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, appProps));
