import { expect, test } from '../harness/fixtures';

const SECTION_BUTTON_NAMES = {
  overview: /^Overview/,
  terminals: /^Terminals/,
  parking: /^Parking/,
  transport: /^Ground transport/,
  facilities: /^Facilities/,
  contacts: /^Contacts/,
  departure: /^Flying out/,
  ferries: /^Ferries/,
};

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Airport', exact: true }).click();
  await expect(page.getByText('Arrive 3 hours early')).toBeVisible();
});

test('airport', async ({ captureScreen }) => {
  await captureScreen('airport', { includeNarrow: true });
});

test('sections', async ({ page, captureScreen }) => {
  for (const [sectionId, name] of Object.entries(SECTION_BUTTON_NAMES)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(`airport-${sectionId}`, { includeNarrow: sectionId === 'ferries' });
    await page.getByLabel(/back/i).filter({ visible: true }).click();
  }
});

test('taxi fare', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: /^Taxi fares/ }).click();
  await page.getByRole('button', { name: /^Destination/ }).click();
  await captureScreen('taxi-destinations');
  await page.getByPlaceholder('Resort, beach or area').fill('red hook');
  await page.getByRole('button', { name: /^Red Hook/ }).click();
  await page.getByLabel('Increase passengers').click({ clickCount: 2 });
  await page.getByLabel('Increase bags').click({ clickCount: 4 });
  await expect(page.getByText('$63')).toBeVisible();
  await page.getByRole('switch', { name: /^Night ride/ }).click();
  await captureScreen('taxi-fare', { includeNarrow: true });
});
