import { expect, test } from '../harness/fixtures';
import {
  addPackingItems,
  createPackingList,
  pressButton,
  startDrag,
  startSwipe,
} from '../harness/list-actions';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Packing');
  await createPackingList(page, 'Carry-on');
});

test('adds items in a row without losing focus', async ({ page }) => {
  await page.getByLabel('Add an item').click();

  await page.keyboard.type('Hat\nFins\nMask\n');

  await expect(page.getByRole('checkbox')).toHaveText(['Hat', 'Fins', 'Mask']);
  await expect(page.getByLabel('Add an item')).toBeFocused();
});

test('keeps a dragged order after a restart', async ({ page, openApp }) => {
  await addPackingItems(page, ['Hat', 'Fins', 'Mask']);

  await startDrag(page.getByRole('checkbox', { name: 'Mask' }), -115);
  await page.mouse.up();
  await expect(page.getByRole('checkbox').first()).toHaveText('Mask');
  await openApp();
  await pressButton(page, 'Packing');
  await page.getByRole('button', { name: 'Carry-on' }).click();

  await expect(page.getByRole('checkbox', { checked: false })).toHaveText(['Mask', 'Hat', 'Fins']);
});

test('deletes a swiped item and restores it on Undo', async ({ page }) => {
  await addPackingItems(page, ['Hat', 'Fins', 'Mask']);

  await startSwipe(page.getByRole('checkbox', { name: 'Fins' }));
  await page.mouse.up();
  await expect(page.getByRole('checkbox')).toHaveText(['Hat', 'Mask']);
  await pressButton(page, 'Undo');

  await expect(page.getByRole('checkbox', { checked: false })).toHaveText(['Hat', 'Fins', 'Mask']);
});

test('scrolls to an item that is added below the visible rows', async ({ page }) => {
  await addPackingItems(
    page,
    Array.from({ length: 30 }, (_value, index) => `Item ${index + 1}`),
  );

  await expect(page.getByRole('checkbox', { name: 'Item 30' })).toBeInViewport();
});
