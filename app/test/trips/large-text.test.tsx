import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildTrip } from '../../../domain/test/trip-builders';
import { pressElement } from '../render-app';
import { renderTripDetail, typeText } from './trip-actions';

async function openHotelEditor(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  await renderTripDetail(buildTrip());
  await pressElement('Add hotel');
}

it.each([
  [1, 'row'],
  [2, 'column'],
] as const)(
  'at font scale %d, lays out a notice and its action as a %s',
  async (fontScale, flexDirection) => {
    await openHotelEditor(fontScale);

    await typeText('Search hotels, or type below', 'Harbour');

    expect(screen.getByTestId('notice')).toHaveStyle({ flexDirection });
  },
);

it('shortens the hotel search placeholder at font scale 2', async () => {
  await openHotelEditor(2);

  expect(screen.getByPlaceholderText('Search hotels')).toBeOnTheScreen();
});
