import { screen } from '@testing-library/react-native';

import { pressElement } from '../render-app';
import { renderWorldClock } from '../world-clock/clock-actions';

const TWENTY_CITY_NAMES = `Tokyo Mumbai Karachi Delhi Moscow Istanbul Dhaka Cairo Seoul Jakarta
  London Tehran Lima Manila Osaka Chicago Bangkok Sydney Paris Lagos`.split(/\s+/);

it('check 6, world clock limit: Add with 20 cities is refused with "Limit of 20 cities"', async () => {
  const { services } = await renderWorldClock(TWENTY_CITY_NAMES);

  await pressElement('Add');

  expect(services.dialogs.showAlert.mock.lastCall[0]).toBe('Limit of 20 cities');
  expect(screen.queryByLabelText('City or country')).not.toBeOnTheScreen();
});
