import { screen } from '@testing-library/react-native';

import { createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { pressElement, renderApp } from '../render-app';
import { createRatesApiClient, openTool, pickCurrency, renderTool, typeAmount } from './tool-actions';

const RATES = { USD: 1, EUR: 0.9, CAD: 1.4, JPY: 149.56 };

it('starts at USD to the currency of the device', async () => {
  const device = await createFakeDevice({ locale: { currencyCode: 'CAD' } });

  await renderTool('Currency', { device, apiClient: createRatesApiClient(RATES) });

  expect(screen.getByLabelText('140.00 CAD')).toBeOnTheScreen();
});

it('converts to a currency found by its country', async () => {
  await renderTool('Currency', { apiClient: createRatesApiClient(RATES) });
  typeAmount('10');

  await pressElement('Convert to Euro');
  await pickCurrency('japan', 'Japanese Yen');

  expect(screen.getByLabelText('1,496 JPY')).toBeOnTheScreen();
});

it('keeps a swapped pair after a restart', async () => {
  const { restartApp } = await renderTool('Currency');
  await pressElement('Swap currencies');

  await restartApp();
  await openTool('Currency');

  expect(screen.getByLabelText('111.11 USD')).toBeOnTheScreen();
});

it('reads and writes amounts with the separators of the device', async () => {
  await renderTool('Currency', { device: await createFakeDevice({ locale: { decimalSeparator: ',' } }) });

  typeAmount('2.000');

  expect(screen.getByLabelText('1.800,00 EUR')).toBeOnTheScreen();
});

it('names the cause of an invalid amount, and shows no result', async () => {
  await renderTool('Currency');

  typeAmount('-5');

  expect(screen.getByText('The amount can’t be negative.')).toBeOnTheScreen();
  expect(screen.getByLabelText('No result')).toBeOnTheScreen();
});

it('shows "No rate for XCD" and no number when the table lacks the rate', async () => {
  await renderTool('Currency', { device: await createFakeDevice({ locale: { currencyCode: 'XCD' } }) });

  expect(screen.getByText('No rate for XCD')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/\d XCD$/)).toBeNull();
});

it('works offline on its first use, with rates that Home prefetched', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);

  await openTool('Currency');

  expect(screen.getByLabelText('90.00 EUR')).toBeOnTheScreen();
});

it('asks for a connection when it is offline and has never loaded rates', async () => {
  await renderTool('Currency', { device: await createFakeDevice({ isOnline: false }) });

  expect(screen.getByText('No rates yet')).toBeOnTheScreen();
});

it('shows a toast for a failed request, although earlier silent requests also failed', async () => {
  const apiClient = createFakeApiClient();
  apiClient.travel.getRates.mockRejectedValue(SERVER_ERROR);

  await renderTool('Currency', { apiClient });

  expect(screen.getByText('Couldn’t update exchange rates')).toBeOnTheScreen();
});

it('loads the converter on Retry after a failed first request', async () => {
  const apiClient = createFakeApiClient();
  apiClient.travel.getRates.mockRejectedValue(SERVER_ERROR);
  await renderTool('Currency', { apiClient });
  apiClient.travel.getRates.mockImplementation(createRatesApiClient(RATES).travel.getRates);

  await pressElement('Retry');

  expect(screen.getByLabelText('90.00 EUR')).toBeOnTheScreen();
});

it('shows a skeleton of both currency cards while the rates load', async () => {
  const apiClient = createFakeApiClient();
  apiClient.travel.getRates.mockReturnValue(new Promise(() => {}));
  await renderApp({ apiClient });

  await pressElement('Currency');

  expect(screen.getAllByTestId('currency-card-skeleton')).toHaveLength(2);
});
