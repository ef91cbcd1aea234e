import { act, screen } from '@testing-library/react-native';

import { openTab, pressElement, renderApp } from './render-app';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

function loadAllAds() {
  screen.getAllByTestId('ad-banner', INCLUDING_HIDDEN).forEach((banner) => banner.props.onLoad());
}

it('keeps no space for an ad that has not loaded', async () => {
  await renderApp();

  expect(screen.getByTestId('ad-slot', INCLUDING_HIDDEN)).toHaveStyle({ height: 0 });
});

it.each(['Home', 'Flights', 'Explore'] as const)('shows a loaded ad on the %s tab', async (tab) => {
  await renderApp();
  await openTab(tab);

  await act(async () => loadAllAds());

  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

it.each(['Emergency', 'My Trips', 'Currency', 'Deals'])('shows no ad on %s', async (tile) => {
  await renderApp();
  await pressElement(tile);

  await act(async () => loadAllAds());

  expect(screen.queryByTestId('ad-banner')).not.toBeOnTheScreen();
});
