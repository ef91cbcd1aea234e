import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { createRequiredContext } from '../hooks/create-required-context';
import { useDeviceLocale } from '../platform/use-device-locale';
import { useDatabaseQuery } from './database-hooks';
import { getStoredSettings, type Settings } from './settings-repository';

const [SettingsContext, useSettings] = createRequiredContext<Settings>('Settings');

export { useSettings };

/** Provides the stored settings over the device's defaults. A context keeps `useSettings` cheap in list rows. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const deviceLocale = useDeviceLocale();
  const storedSettings = useDatabaseQuery(['settings'], getStoredSettings);
  const settings = useMemo(
    () => ({
      homeCurrency: deviceLocale.currencyCode ?? 'USD',
      use24h: deviceLocale.uses24hClock,
      useMetricUnits: deviceLocale.usesMetricUnits,
      areRemindersEnabled: true,
      ...storedSettings,
    }),
    [deviceLocale, storedSettings],
  );
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
