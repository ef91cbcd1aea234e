import { expect, test } from '../harness/fixtures';

test('opens on the home screen', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText('Cyril E. King Airport')).toBeVisible();
});
