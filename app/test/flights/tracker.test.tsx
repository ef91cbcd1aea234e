import type { Flight, Position } from '@airport/domain/flights';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildFlight, buildLeg, buildPosition } from '../../../domain/test/builders';
import { ApiError } from '../../src/api/api-error';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { HangingMapView } from '../fakes/fake-platform-components';
import { advanceTime, confirmPicker, DEFAULT_NOW, pressElement, renderApp } from '../render-app';
import { getRowLabels, openFirstFlight, renderBoard } from './board-actions';

const AIRBORNE_FLIGHT = buildFlight({ status: 'departed', estimated: '2027-01-10T17:31:00Z' });

async function renderTracker(
  flight: Flight = AIRBORNE_FLIGHT,
  position: Position | null = buildPosition(),
  options = {},
) {
  const app = await renderBoard([flight], options);
  const { getPosition } = app.apiClient.positionSource;
  getPosition.mockResolvedValue(position);
  await openFirstFlight();
  await pressElement('Track');
  return { ...app, getPosition };
}

function getMapProps() {
  return screen.getByTestId('map').props;
}

describe('with a position', () => {
  it('centers on the aircraft', async () => {
    await renderTracker();

    expect(getMapProps().camera.center).toEqual({ lat: 19.25, lon: -66 });
  });

  it('shows altitude, speed and heading', async () => {
    await renderTracker();

    expect(screen.getByLabelText('Altitude 24,275 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed 468 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading 133° SE')).toBeOnTheScreen();
  });

  it('adds the position of each 15 s refresh to the trail', async () => {
    const { getPosition } = await renderTracker();
    getPosition.mockResolvedValue(buildPosition({ lat: 19.2, time: Date.parse('2027-01-10T17:12:15Z') }));

    await advanceTime(15_500);

    expect(getMapProps().lines).toContainEqual(
      expect.objectContaining({
        id: 'trail',
        points: [expect.objectContaining({ lat: 19.25 }), expect.objectContaining({ lat: 19.2 })],
      }),
    );
  });

  it('leaves the camera to the user after a gesture', async () => {
    await renderTracker();

    fireEvent(screen.getByTestId('map'), 'userGesture');

    expect(getMapProps().camera).toBeNull();
  });

  it('labels a position older than 5 minutes as stale', async () => {
    await renderTracker(AIRBORNE_FLIGHT, buildPosition({ time: Date.parse('2027-01-10T17:06:00Z') }));

    expect(screen.getByText('Stale · 6 min ago')).toBeOnTheScreen();
  });

  it('tracks the callsign of the feed instead of the derived one', async () => {
    const { getPosition } = await renderTracker(
      buildFlight({ number: 'AA3901', status: 'departed', callsign: 'ENY3901' }),
    );

    expect(getPosition).toHaveBeenCalledWith('ENY3901');
  });

  it('derives the callsign when the feed has none', async () => {
    const { getPosition } = await renderTracker(buildFlight({ number: 'B61234', status: 'departed' }));

    expect(getPosition).toHaveBeenCalledWith('JBU1234');
  });
});

describe.each(['rateLimited', 'unavailable', 'timeout'] as const)('after a %s error', (kind) => {
  async function renderFailingTracker() {
    const app = await renderTracker();
    app.getPosition.mockRejectedValue(new ApiError(kind, 'Position request failed'));
    await advanceTime(15_500);
    return app;
  }

  it('keeps the last position and marks it stale', async () => {
    await renderFailingTracker();

    expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
    expect(getMapProps().camera.center).toEqual({ lat: 19.25, lon: -66 });
  });

  it('backs off to 60 s', async () => {
    const { getPosition } = await renderFailingTracker();
    getPosition.mockClear();

    await advanceTime(58_000);
    expect(getPosition).not.toHaveBeenCalled();

    await advanceTime(3000);
    expect(getPosition).toHaveBeenCalledTimes(1);
  });
});

describe('without a position', () => {
  it('keeps the arrival time and names the lack of coverage', async () => {
    await renderTracker(AIRBORNE_FLIGHT, null);

    expect(screen.getByText(/out of coverage/)).toBeOnTheScreen();
    expect(screen.getByText('in 19 min')).toBeOnTheScreen();
  });

  it('requests no position for a landed flight', async () => {
    const { getPosition } = await renderTracker(buildFlight({ status: 'landed' }));

    expect(screen.getByText('This flight has landed in St. Thomas.')).toBeOnTheScreen();
    expect(getPosition).not.toHaveBeenCalled();
  });

  it('ignores a fix from before the departure', async () => {
    await renderTracker(AIRBORNE_FLIGHT, buildPosition({ time: Date.parse('2027-01-10T13:30:00Z') }));

    expect(screen.getByText('No live position')).toBeOnTheScreen();
  });

  it('does not show the airborne flight of today for the same number three weeks ahead', async () => {
    const apiClient = createFakeApiClient();
    apiClient.positionSource.getPosition.mockResolvedValue(buildPosition({ callsign: 'AAL778' }));
    const leg = buildLeg({
      number: 'AA778',
      departureDate: '2027-01-31',
      origin: { scheduled: '2027-01-31T14:50:00Z' },
      destination: { scheduled: '2027-01-31T17:30:00Z' },
    });
    await renderApp({ apiClient });
    await pressElement('Tracker');
    fireEvent.changeText(screen.getByLabelText('Any flight number'), 'aa778');
    await pressElement('Look up AA 778');
    apiClient.flights.lookUpFlight.mockResolvedValue({ legs: [leg], fetchedAt: DEFAULT_NOW });
    await pressElement('Other date');
    await confirmPicker('2027-01-31');

    await openFirstFlight();

    expect(screen.getByText('No live position')).toBeOnTheScreen();
  });
});

describe('map states', () => {
  it('shows "Offline" without a connection', async () => {
    const { setOnline } = await renderTracker();

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows "Map unavailable" with the marker when the basemap times out', async () => {
    await renderTracker(AIRBORNE_FLIGHT, buildPosition(), { components: { MapView: HangingMapView } });

    await advanceTime(10_000);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByTestId('aircraft-marker')).toBeOnTheScreen();
  });
});

it('lists only the flights in the air behind the Tracker tile', async () => {
  await renderApp({
    apiClient: createFakeApiClient({ flights: [AIRBORNE_FLIGHT, buildFlight({ number: 'AA831' })] }),
  });

  await pressElement('Tracker');

  expect(getRowLabels()).toEqual([expect.stringContaining('AA 943')]);
});
