import { expect, test } from '../harness/fixtures';

test('without a trip', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByText('Next arrival')).toBeVisible();
  await captureScreen('home', { includeNarrow: true });
});
