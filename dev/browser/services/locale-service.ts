import type { LocaleService } from '@airport/app/src/platform/platform-services';

export const localeService: LocaleService = {
  getDeviceLocale() {
    const { language } = navigator;
    const { timeZone, hour12 } = new Intl.DateTimeFormat(language, { hour: 'numeric' }).resolvedOptions();
    return {
      timeZone,
      uses24hClock: !hour12,
      usesMetricUnits: !language.endsWith('-US'),
      // Browsers do not expose the user's currency.
      currencyCode: null,
      decimalSeparator: (1.5).toLocaleString(language).includes(',') ? ',' : '.',
    };
  },
};
