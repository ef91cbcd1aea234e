import '@expo/metro-runtime';
import './preview.css';

import { createApiClient } from '@airport/app/src/api/api-client';
import { App } from '@airport/app/src/app';
import { registerRootComponent } from 'expo';

import { AdBanner, adConsentService } from './ad-banner';
import { cancelClicksAfterDrags } from './cancel-clicks-after-drags';
import { MapView } from './map/map-view';
import { DateTimePicker } from './overlays/date-time-picker';
import { isWideWindow, PhoneFrame } from './phone-frame';
import { connectivityService } from './services/connectivity-service';
import { dialogService } from './services/dialog-service';
import { linkService } from './services/link-service';
import { localeService } from './services/locale-service';
import { locationService } from './services/location-service';
import { notificationService } from './services/notification-service';
import { sharingService } from './services/sharing-service';
import { createSqliteService } from './services/sqlite-service';

async function startPreview(): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with "npm run dev".');
  }
  const apiClient = createApiClient(apiUrl);
  const platformServices = {
    sqlite: await createSqliteService(),
    sharing: sharingService,
    dialogs: dialogService,
    links: linkService,
    connectivity: connectivityService,
    locale: localeService,
    location: locationService,
    notifications: notificationService,
    adConsent: adConsentService,
  };
  const platformComponents = { MapView, DateTimePicker, AdBanner };

  cancelClicksAfterDrags();
  registerRootComponent(() => (
    <App apiClient={apiClient} platformServices={platformServices} platformComponents={platformComponents} />
  ));
}

if (isWideWindow()) {
  registerRootComponent(PhoneFrame);
} else {
  void startPreview();
}
