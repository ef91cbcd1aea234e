import { searchCities } from '@airport/domain/cities';
import { fireEvent, screen } from '@testing-library/react-native';

import { addClockCity } from '../../src/database/clock-repository';
import { createFakeDevice } from '../fakes/fake-device';
import { pressElement, renderApp } from '../render-app';

/** Opens the world clock with the first match of each of `cityNames` saved. */
export async function renderWorldClock(cityNames: string[], timeZone = 'America/St_Thomas') {
  const app = await renderApp({
    device: await createFakeDevice({ locale: { timeZone } }),
    seedDatabase: (database) =>
      cityNames.flatMap((name) => searchCities(name, 1)).forEach((city) => addClockCity(database, city)),
  });
  await pressElement('World clock');
  return app;
}

export async function searchForCity(searchText: string) {
  await pressElement('Add');
  fireEvent.changeText(screen.getByLabelText('City or country'), searchText);
}

export function getClockLabels() {
  return screen.queryAllByLabelText(/(ahead|behind|same time)$/).map((row) => row.props.accessibilityLabel);
}
