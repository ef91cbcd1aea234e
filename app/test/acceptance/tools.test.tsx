import { screen } from '@testing-library/react-native';

import { pressElement } from '../render-app';
import { createRatesApiClient, openTool, renderTool, typeAmount } from '../tools/tool-actions';

it('check 4, currency conversion: 100 USD at 0.9 is 90.00 EUR', async () => {
  await renderTool('Currency', { apiClient: createRatesApiClient({ USD: 1, EUR: 0.9 }) });

  typeAmount('100');

  expect(screen.getByLabelText('90.00 EUR')).toHaveTextContent('90.00');
});

it('check 5, currency offline: stored rates convert, under the "as of" banner', async () => {
  const { setOnline, restartApp } = await renderTool('Currency', {
    apiClient: createRatesApiClient({ USD: 1, EUR: 0.9 }),
  });
  await setOnline(false);
  await restartApp();
  await openTool('Currency');

  typeAmount('50');

  expect(screen.getByLabelText('45.00 EUR')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Rates as of Jan 9, 8:02 PM.')).toBeOnTheScreen();
});

it('check 12, emergency call: the police number opens the dialer with 911', async () => {
  const { services } = await renderTool('Emergency');

  await pressElement('Police, call 911');

  expect(services.links.openUrl.mock.calls).toEqual([['tel:911']]);
});
