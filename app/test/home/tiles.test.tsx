import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { pressElement, renderApp } from '../render-app';

function getCurrentRoute() {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.getCurrentRoute();
}

it.each([
  ['Arrivals', { name: 'Board', params: { direction: 'arr' } }],
  ['Departures', { name: 'Board', params: { direction: 'dep' } }],
  ['Tracker', { name: 'TrackerList' }],
  ['Airport', { name: 'Airport' }],
  ['Deals', { name: 'Deals' }],
  ['Next flight', { name: 'NextFlight' }],
  ['My Trips', { name: 'Trips' }],
  ['Packing', { name: 'PackingLists' }],
  ['Explore', { name: 'Explore' }],
  ['Currency', { name: 'Currency' }],
  ['World clock', { name: 'WorldClock' }],
  ['Emergency', { name: 'Emergency' }],
  ['Settings', { name: 'Settings' }],
])('opens the screen of "%s"', async (label, expectedRoute) => {
  await renderApp();

  await pressElement(label);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
