import { screen } from '@testing-library/react-native';

import { buildFlight } from '../../domain/test/builders';
import { createFakeDevice } from './fakes/fake-device';
import { getRowLabels, openFirstFlight, renderBoard } from './flights/board-actions';
import { openTab, pressElement, renderApp } from './render-app';

afterEach(() => jest.restoreAllMocks());

it('shows the airport with its local time on Home', async () => {
  await renderApp({ device: await createFakeDevice({ locale: { timeZone: 'Asia/Tokyo' } }) });

  expect(screen.getByLabelText('Local time 1:12 PM AST')).toBeOnTheScreen();
});

it('opens on Retry after the database failed to open', async () => {
  const device = await createFakeDevice();
  device.services.sqlite.openDatabase.mockImplementationOnce(() => {
    throw new Error('SQLITE_CANTOPEN');
  });
  await renderApp({ device });
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  await pressElement('Retry');

  expect(await screen.findByText('Cyril E. King Airport')).toBeOnTheScreen();
});

it('replaces a corrupt cached board', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { device, restartApp } = await renderBoard([buildFlight()]);
  device.sqlDatabase.run(`update cached_responses set body = '{"flights":'`);

  await restartApp();
  await openTab('Flights');

  expect(getRowLabels()).toHaveLength(1);
});

describe('when a screen throws', () => {
  function ThrowingMapView(): never {
    throw new Error('MapView failed to render');
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await renderBoard([buildFlight()], { components: { MapView: ThrowingMapView } });
    await openFirstFlight();
    await pressElement('Track');
  });

  it('shows the error boundary', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the previous screen on "Go back"', async () => {
    await pressElement('Go back');

    expect(screen.getByLabelText('To St. Thomas, 1:30 PM AST')).toBeOnTheScreen();
  });
});
