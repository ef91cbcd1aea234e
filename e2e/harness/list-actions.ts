import { expect, type Locator, type Page } from '@playwright/test';

/** Longer than the delay after which the list's pan gesture activates. */
const HOLD_DURATION_MS = 600;
const MOVE_STEP_COUNT = 20;

/** Presses the mouse on `row` and moves it by the offset, without releasing it. */
async function movePressedMouse(
  row: Locator,
  offset: { x: number; y: number },
  holdMs: number,
): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error(`Row is not visible (locator=${row})`);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const page = row.page();
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: MOVE_STEP_COUNT });
}

/** The caller releases the mouse. */
export function startDrag(row: Locator, offsetY: number): Promise<void> {
  return movePressedMouse(row, { x: 0, y: offsetY }, HOLD_DURATION_MS);
}

/** The caller releases the mouse. */
export function startSwipe(row: Locator): Promise<void> {
  return movePressedMouse(row, { x: -140, y: 0 }, 0);
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function createPackingList(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New');
  await page.getByLabel('Name').fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByText('Nothing to pack yet')).toBeVisible();
}

export async function addPackingItems(page: Page, itemTexts: string[]): Promise<void> {
  await page.getByLabel('Add an item').fill(itemTexts.join('\n'));
  await pressButton(page, 'Add to list');
}

export async function addClockCities(page: Page, cityNames: string[]): Promise<void> {
  for (const name of cityNames) {
    await pressButton(page, 'Add');
    await page.getByLabel('City or country').fill(name);
    await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
    await expect(page.getByLabel('City or country')).toBeHidden();
  }
}
