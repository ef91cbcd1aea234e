import type { Weather } from '@airport/domain/weather';

import { expect, test } from '../harness/fixtures';
import { SAMPLE_CLOCK } from '../harness/sample-clock';

const HOUR_MS = 3_600_000;

const WEATHER: Weather = {
  observation: {
    observedAt: SAMPLE_CLOCK,
    condition: 'rain',
    temperatureC: 26,
    windSpeedMs: 14,
    windGustMs: 21,
    windDirectionDeg: 50,
  },
  warnings: [
    {
      id: 'storm',
      event: 'Tropical Storm Warning',
      severity: 'severe',
      headline: 'Tropical Storm Warning issued January 10 at 11:00AM AST by NWS San Juan PR',
      description:
        'Tropical storm conditions are expected within 36 hours, with winds of 40 to 50 mph and gusts to 65 mph.\n\nRainfall of 3 to 6 inches may flood low roads.',
      instruction: 'Finish preparations now. Stay indoors and away from the shore once the wind rises.',
      endsAt: '2027-01-11T12:00:00Z',
    },
    {
      id: 'surf',
      event: 'High Surf Advisory',
      severity: 'minor',
      description: 'Breaking waves of 10 to 14 feet.',
      endsAt: '2027-01-11T00:00:00Z',
    },
  ],
  fetchedAt: SAMPLE_CLOCK,
};

test('weather warning', async ({ page, openApp, stubApi, goOffline, advanceClock, captureScreen }) => {
  stubApi('/weather', { json: WEATHER });
  await openApp();
  await captureScreen('weather-banner');
  await page.getByText('Tropical Storm Warning').click();
  await captureScreen('weather-warning', { includeNarrow: true });
  await goOffline();
  await advanceClock(2 * HOUR_MS);
  await captureScreen('weather-warning-old');
  await advanceClock(24 * HOUR_MS);
  await expect(page.getByText('Couldn’t check for warnings')).toBeVisible();
  await captureScreen('weather-warning-unknown');
});
