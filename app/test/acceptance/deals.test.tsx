import { screen } from '@testing-library/react-native';

import { chooseDate, renderDeals, searchMiami } from '../deals/deals-actions';
import { createFakeDevice } from '../fakes/fake-device';
import { pressElement, renderApp } from '../render-app';

it('search rule: the "to" field is required', async () => {
  const { fares } = await renderDeals();

  await pressElement('Search fares');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose where you’re flying to.');
  expect(fares.searchFares).not.toHaveBeenCalled();
});

it('search rule: the depart date must not be in the past', async () => {
  const { fares } = await renderDeals();
  await chooseDate('Depart', '2027-01-09');

  await searchMiami();

  expect(screen.getByRole('alert')).toHaveTextContent('The departure date can’t be in the past.');
  expect(fares.searchFares).not.toHaveBeenCalled();
});

it('search rule: the return date must not precede the depart date', async () => {
  const { fares } = await renderDeals();
  await chooseDate('Return (optional)', '2027-01-15');
  await chooseDate('Depart', '2027-01-16');

  await searchMiami();

  expect(screen.getByRole('alert')).toHaveTextContent('The return can’t be before the departure.');
  expect(fares.searchFares).not.toHaveBeenCalled();
});

it.each(['Deals', 'Next flight'])('offline rule: %s shows "Needs connection"', async (tileLabel) => {
  await renderApp({ device: await createFakeDevice({ isOnline: false }) });

  await pressElement(tileLabel);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
