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
