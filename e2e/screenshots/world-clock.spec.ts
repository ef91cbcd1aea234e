import { expect, test } from '../harness/fixtures';
import { addClockCities, pressButton, startDrag } from '../harness/list-actions';

const MANY_CITY_NAMES =
  `Petropavlovsk Kamchatskiy, Mumbai, Karachi, Delhi, Moscow, Istanbul, Dhaka, Cairo, Seoul,
  Jakarta, London, Tehran, Lima, Manila, Osaka, Chicago, Bangkok, Sydney, Paris, Lagos`.split(/,\s+/);

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'World clock');
});

test('world clock', async ({ page, captureScreen }) => {
  await captureScreen('clock-empty');
  await addClockCities(page, ['Los Angeles', 'New York', 'London', 'Kathmandu', 'Sydney']);
  await captureScreen('clock-list', { includeNarrow: true });
  await startDrag(page.getByText('London'), -50);
  await captureScreen('clock-dragging');
});

test('city search', async ({ page, captureScreen }) => {
  await addClockCities(page, ['London']);
  await pressButton(page, 'Add');
  await captureScreen('clock-suggestions');
  await page.getByLabel('City or country').fill('lon');
  await captureScreen('clock-search', { includeNarrow: true });
  await page.getByLabel('City or country').fill('zzzz');
  await captureScreen('clock-no-match');
  await page.getByLabel('City or country').fill('saint thomas');
  await page.getByText('U.S. Virgin Islands').click();
  await captureScreen('clock-duplicate');
});

test('world clock limit', async ({ page, captureScreen }) => {
  await addClockCities(page, MANY_CITY_NAMES);
  await pressButton(page, 'Add');
  await expect(page.getByText('Limit of 20 cities')).toBeVisible();
  await captureScreen('clock-limit', { includeNarrow: true });
});

test.describe('away from the island', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('world clock offers St. Thomas', async ({ page, captureScreen }) => {
    await expect(page.getByText('Add St. Thomas')).toBeVisible();
    await captureScreen('clock-away');
  });
});
