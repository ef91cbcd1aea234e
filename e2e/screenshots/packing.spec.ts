import { expect, test } from '../harness/fixtures';
import { addPackingItems, createPackingList, pressButton, startSwipe } from '../harness/list-actions';

const ITEM_TEXTS = [
  'Passport',
  'Mineral sunscreen',
  'Snorkel and mask',
  'Phone charger',
  'Water shoes',
  'Insect repellent',
  'Cash for taxis',
];

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Packing');
});

test('packing lists', async ({ page, captureScreen }) => {
  await captureScreen('packing-no-lists', { includeNarrow: true });
  await page.getByRole('button', { name: 'Sailing trip' }).click();
  await captureScreen('packing-new-list');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'Passport' }).click();
  await pressButton(page, 'List options');
  await captureScreen('packing-list-menu');
  await pressButton(page, 'Cancel');
  await page.getByLabel('Packing, back').click();
  await captureScreen('packing-lists');
});

test('packing list', async ({ page, captureScreen }) => {
  await createPackingList(page, 'Beach week');
  await captureScreen('packing-empty');
  await addPackingItems(page, ITEM_TEXTS);
  for (const name of ['Passport', 'Phone charger']) await page.getByRole('checkbox', { name }).click();
  await captureScreen('packing-in-progress', { includeNarrow: true });
  await page.getByTestId('row-handle').nth(2).click();
  await captureScreen('packing-item-menu');
  await pressButton(page, 'Edit');
  await captureScreen('packing-item-editor');
  await pressButton(page, 'Cancel');
  await startSwipe(page.getByRole('checkbox', { name: 'Water shoes' }));
  await captureScreen('packing-swiped');
  await page.mouse.up();
  await expect(page.getByText('Deleted Water shoes')).toBeVisible();
  await captureScreen('packing-undo');
});

test('packing list with everything packed', async ({ page, captureScreen }) => {
  await createPackingList(page, 'Beach week');
  await addPackingItems(page, ITEM_TEXTS);
  for (const name of ITEM_TEXTS) await page.getByRole('checkbox', { name }).click();
  await captureScreen('packing-all-packed');
});

test('packing limits', async ({ page, captureScreen }) => {
  const longText =
    'Waterproof camera, with the spare battery, both memory cards and the floating wrist strap';
  await createPackingList(page, 'Two weeks of sailing with the whole extended family');
  await addPackingItems(page, [longText, `${longText} from last year`]);
  await page.getByRole('checkbox').click();
  await captureScreen('packing-long-text', { includeNarrow: true });
  await addPackingItems(
    page,
    Array.from({ length: 300 }, (_value, index) => `Item ${index + 2}`),
  );
  await expect(page.getByText('Added 299 items at the end')).toBeVisible();
  await captureScreen('packing-limit');
});
