import { expect, type Locator, type Page } from '@playwright/test';

/** Screens lower in the stack stay in the page, so the last visible match is the one on top. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, label).click();
  await page.getByTestId('date-time-input').fill(value);
  await getButton(page, 'Done').click();
}

export async function createTrip(
  page: Page,
  name: string,
  startDate: string,
  endDate: string,
): Promise<void> {
  await getButton(page, 'Add').click();
  await page.getByLabel('Trip name').fill(name);
  await pickValue(page, 'Start date', startDate);
  await pickValue(page, 'End date', endDate);
  await getButton(page, 'Save').click();
}

export async function openItemEditor(page: Page, kind: 'Flight' | 'Hotel' | 'Car'): Promise<void> {
  await getButton(page, 'Add flight, hotel or car').click();
  await page.getByRole('dialog').getByText(kind, { exact: true }).click();
}

/** Fills the open flight editor through a lookup. */
export async function lookUpFlight(page: Page, flightNumber: string, date: string): Promise<void> {
  await page.getByLabel('Flight number', { exact: true }).fill(flightNumber);
  await pickValue(page, 'Departure date', date);
  await expect(page.getByRole('radio').first()).toBeVisible();
}
