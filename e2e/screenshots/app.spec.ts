import { expect, test } from '../harness/fixtures';

test('database failed to open', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('database', btoa('not a SQLite file')));
  await openApp();
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await captureScreen('app-database-failed', { includeNarrow: true });
});

test('screen crashed', async ({ page, openApp, captureScreen }) => {
  // The preview's locale service throws a RangeError for this language tag, during a render.
  await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'invalid_tag' }));
  await openApp();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('app-crashed');
});
