import { HOME_CITY } from '@airport/domain/cities';
import { screen } from '@testing-library/react-native';

import { addClockCity } from '../../src/database/clock-repository';
import { openTab, renderApp } from '../render-app';

it('shows St. Thomas once when it is also a saved city', async () => {
  await renderApp({ seedDatabase: (database) => addClockCity(database, HOME_CITY) });

  await openTab('Tools');

  expect(screen.getByLabelText('World clock, St. Thomas 1:12 PM')).toBeOnTheScreen();
});
