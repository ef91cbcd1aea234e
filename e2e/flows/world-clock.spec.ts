import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';
import { addClockCities, pressButton, startDrag, startSwipe } from '../harness/list-actions';

function getClockRows(page: Page): Locator {
  return page.getByLabel(/(ahead|behind)$/);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'World clock');
  await addClockCities(page, ['London', 'Tokyo']);
});

test('deletes a swiped city and restores it on Undo', async ({ page }) => {
  await startSwipe(getClockRows(page).first());
  await page.mouse.up();
  await expect(getClockRows(page)).toHaveText([/Tokyo/]);

  await pressButton(page, 'Undo');

  await expect(getClockRows(page)).toHaveText([/London/, /Tokyo/]);
});

test('moves a dragged city', async ({ page }) => {
  await startDrag(getClockRows(page).last(), -80);
  await page.mouse.up();

  await expect(getClockRows(page)).toHaveText([/Tokyo/, /London/]);
});
