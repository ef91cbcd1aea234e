import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/fake-device';
import { pressElement, renderApp } from '../render-app';

async function renderAirport(deviceOptions?: Parameters<typeof createFakeDevice>[0]) {
  const app = await renderApp({ device: await createFakeDevice(deviceOptions) });
  await pressElement('Airport');
  return app;
}

function pressRepeatedly(label: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) fireEvent.press(screen.getByLabelText(label));
}

it('shows a section offline', async () => {
  await renderAirport({ isOnline: false });

  await pressElement('Parking');

  expect(screen.getByLabelText('Level 2: Public, covered')).toBeOnTheScreen();
});

it('shows times in the 24-hour format of the settings', async () => {
  await renderAirport({ locale: { uses24hClock: true } });

  await pressElement('Terminals');

  expect(screen.getByText(/open from 06:00 to 23:00/)).toBeOnTheScreen();
});

it('dials a phone number', async () => {
  const { services } = await renderAirport();
  await pressElement('Contacts');

  await pressElement(/^Call Cyril E. King Airport/);

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+13407745100');
});

it('opens a link', async () => {
  const { services } = await renderAirport();
  await pressElement('Contacts');

  await pressElement('Airport website');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.viport.com/cekastt');
});

it('totals $63 for three people with four bags to Red Hook by day', async () => {
  await renderAirport();
  await pressElement('Ground transport');
  await pressElement('Taxi fare calculator');
  await pressElement(/^Destination/);
  fireEvent.changeText(screen.getByLabelText('Resort, beach or area'), 'red hook');
  await pressElement('Red Hook (St. John ferry)');

  pressRepeatedly('Increase passengers', 2);
  pressRepeatedly('Increase bags', 4);

  expect(screen.getByLabelText('Total $63. Fares $51, Bags $12, Night $0')).toBeOnTheScreen();
});

it('adds the night surcharge', async () => {
  await renderAirport();
  await pressElement('Taxi fares');

  await pressElement('Night ride');

  expect(screen.getByLabelText('Total $14. Fares $11, Bags $0, Night $3')).toBeOnTheScreen();
});

it('states the date of the tariff', async () => {
  await renderAirport();

  await pressElement('Taxi fares');

  expect(screen.getByText('Taxicab Commission rates of Oct 24, 2022')).toBeOnTheScreen();
});
