import { HOME_AIRPORT } from '@airport/domain/airports';
import { isKnownTimeZone } from '@airport/domain/time';
import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '../platform-services';

export const localeService: LocaleService = {
  getDeviceLocale() {
    const [{ measurementSystem, currencyCode, decimalSeparator }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      // A device can report a zone that the bundled rules lack, such as "GMT+05:30".
      timeZone: timeZone && isKnownTimeZone(timeZone) ? timeZone : HOME_AIRPORT.tz,
      uses24hClock: uses24hourClock ?? false,
      usesMetricUnits: measurementSystem === 'metric',
      currencyCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    };
  },
};
