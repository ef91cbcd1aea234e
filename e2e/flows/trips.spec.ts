import { expect, test } from '../harness/fixtures';
import { createTrip, getButton } from '../harness/trip-actions';

test('a trip entered offline is there after a restart', async ({ page, openApp, goOffline }) => {
  await goOffline();
  await openApp();
  await page.getByLabel('Trips tab').click();
  await createTrip(page, 'Summer', '2027-06-01', '2027-06-07');
  await getButton(page, /^Summer/).click();
  await page.getByText('Add hotel').click();
  await page.getByLabel('Search hotels, or type below').fill('Villa Kismet');
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Villa Kismet');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Check in, Villa Kismet/)).toBeVisible();

  await openApp();
  await page.getByLabel('Trips tab').click();

  await expect(getButton(page, 'Summer, Jun 1 – 7, In 142 days, 1 hotel')).toBeVisible();
});
