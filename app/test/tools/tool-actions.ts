import type { RateTable } from '@airport/domain/currency';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApiClient } from '../fakes/fake-api-client';
import { openTab, pressElement, renderApp } from '../render-app';

type ToolName = 'Currency' | 'Emergency' | 'Settings';

/** 8:02 PM on January 9 in St. Thomas. */
const RATES_FETCHED_AT = '2027-01-10T00:02:00Z';

export function createRatesApiClient(rates: RateTable['rates']) {
  const apiClient = createFakeApiClient();
  apiClient.travel.getRates.mockResolvedValue({ base: 'USD', rates, fetchedAt: RATES_FETCHED_AT });
  return apiClient;
}

export async function openTool(name: ToolName) {
  await openTab('Tools');
  await pressElement(name);
}

export async function renderTool(name: ToolName, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTool(name);
  return app;
}

export function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);
}

/** Searches the open currency picker, and presses the row of `currencyName`. */
export async function pickCurrency(searchText: string, currencyName: string) {
  fireEvent.changeText(screen.getByLabelText('Currency or country'), searchText);
  await pressElement(currencyName);
}
