import { expect, test } from '../harness/fixtures';

test('follows an arriving aircraft from the board as it moves', async ({
  page,
  openApp,
  advanceToLaterSample,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Arrivals' }).click();
  await page.getByRole('button', { name: /AA 943 from Miami/ }).click();
  await page.getByRole('button', { name: 'Track', exact: true }).click();
  const distanceLabel = page.getByText(/mi to St. Thomas/);
  const initialDistanceMiles = parseInt(await distanceLabel.innerText());

  await advanceToLaterSample();

  await expect.poll(async () => parseInt(await distanceLabel.innerText())).toBeLessThan(initialDistanceMiles);
});
