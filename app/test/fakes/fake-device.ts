import initSqlJs from 'sql.js';

import type { DeviceLocale } from '../../src/platform/platform-services';
import { createSqlJsClient } from './sql-js-client';

const sqlJsPromise = initSqlJs();

const ST_THOMAS_LOCALE: DeviceLocale = {
  timeZone: 'America/St_Thomas',
  uses24hClock: false,
  usesMetricUnits: false,
  currencyCode: 'USD',
  decimalSeparator: '.',
};

/** A permission that has not been requested yet, and that the user grants when asked. */
function createFakePermission() {
  const getPermission = jest.fn().mockResolvedValue('undetermined');
  const requestPermission = jest.fn(async () => {
    getPermission.mockResolvedValue('granted');
    return true;
  });
  return { getPermission, requestPermission };
}

interface FakeDeviceOptions {
  isOnline?: boolean;
  locale?: Partial<DeviceLocale>;
  databaseBytes?: Uint8Array;
}

/** A phone whose services are Jest mocks. Its database lasts across `restartApp`. Dialogs are confirmed. */
export async function createFakeDevice({ isOnline = true, locale, databaseBytes }: FakeDeviceOptions = {}) {
  const { Database } = await sqlJsPromise;
  const sqlDatabase = new Database(databaseBytes);
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isOnline;

  const services = {
    sqlite: { openDatabase: jest.fn(() => createSqlJsClient(sqlDatabase)), copyDatabase: jest.fn() },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      copyText: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true), showAlert: jest.fn() },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    locale: { getDeviceLocale: jest.fn(() => ({ ...ST_THOMAS_LOCALE, ...locale })) },
    location: {
      ...createFakePermission(),
      getCoordinates: jest.fn().mockResolvedValue({ lat: 18.3419, lon: -64.9307 }),
    },
    notifications: {
      ...createFakePermission(),
      getPushToken: jest.fn().mockResolvedValue('ExponentPushToken[test]'),
      replaceReminders: jest.fn().mockResolvedValue(undefined),
      subscribeToPushTokenChanges: jest.fn((_listener: () => void) => () => {}),
      subscribeToTaps: jest.fn((_listener: (flightId: string) => void) => () => {}),
    },
    adConsent: {
      arePrivacyOptionsRequired: jest.fn().mockResolvedValue(false),
      showPrivacyOptions: jest.fn().mockResolvedValue(undefined),
    },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(isCurrentlyOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
  };

  function setOnline(newIsOnline: boolean) {
    isCurrentlyOnline = newIsOnline;
    connectivityListeners.forEach((listener) => listener(newIsOnline));
  }

  return { services, sqlDatabase, setOnline };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
