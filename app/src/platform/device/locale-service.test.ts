import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';

import { localeService } from './locale-service';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceSettings(locale: Partial<Locale>, calendar: Partial<Calendar>): void {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

it('maps the settings of a German device', () => {
  setDeviceSettings(
    { measurementSystem: 'metric', currencyCode: 'EUR', decimalSeparator: ',' },
    { timeZone: 'Europe/Berlin', uses24hourClock: true },
  );

  expect(localeService.getDeviceLocale()).toEqual({
    timeZone: 'Europe/Berlin',
    uses24hClock: true,
    usesMetricUnits: true,
    currencyCode: 'EUR',
    decimalSeparator: ',',
  });
});

it("falls back to the airport's conventions for null settings", () => {
  setDeviceSettings(
    { measurementSystem: null, currencyCode: null, decimalSeparator: null },
    { timeZone: null, uses24hourClock: null },
  );

  expect(localeService.getDeviceLocale()).toEqual({
    timeZone: 'America/St_Thomas',
    uses24hClock: false,
    usesMetricUnits: false,
    currencyCode: null,
    decimalSeparator: '.',
  });
});

it("falls back to the airport's zone for an unknown zone", () => {
  setDeviceSettings({}, { timeZone: 'GMT+05:30' });

  expect(localeService.getDeviceLocale().timeZone).toBe('America/St_Thomas');
});
