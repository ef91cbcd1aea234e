import { act, screen } from '@testing-library/react-native';

import { buildFlight } from '../../../domain/test/builders';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { getRowLabels, openFirstFlight, renderBoard } from '../flights/board-actions';
import { advanceTime, openTab, pressElement, renderApp } from '../render-app';

const FLIGHT_ID = 'AA943-MIA-STT-2027-01-10';

describe('a tap on a notification', () => {
  it('opens the flight from a cold start, with the board behind it', async () => {
    const device = await createFakeDevice();
    device.services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
      listener(FLIGHT_ID);
      return () => {};
    });

    await renderApp({ device, apiClient: createFakeApiClient({ flights: [buildFlight()] }) });
    expect(screen.getByText('Follow this flight')).toBeOnTheScreen();

    await openTab('Flights');
    await advanceTime(50);
    expect(getRowLabels()).toHaveLength(1);
  });

  it('opens the flight while the tracker shows another one', async () => {
    const { services } = await renderBoard([buildFlight(), buildFlight({ number: 'AA778', gate: '7' })]);
    await openFirstFlight();
    await pressElement('Track');

    await act(async () =>
      services.notifications.subscribeToTaps.mock.lastCall?.[0]('AA778-MIA-STT-2027-01-10'),
    );
    await advanceTime(50);

    expect(screen.getByLabelText('Gate: 7')).toBeOnTheScreen();
  });
});
