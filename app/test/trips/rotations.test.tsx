import { screen } from '@testing-library/react-native';

import { buildFlight, buildLeg } from '../../../domain/test/builders';
import { buildSegment, buildTrip } from '../../../domain/test/trip-builders';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { openFirstFlight } from '../flights/board-actions';
import { buildDeparture, createPermittedDevice, insertTrip } from '../following/saved-flights';
import { advanceTime, openTab, pressElement, renderApp } from '../render-app';
import {
  createLookupApiClient,
  pickValue,
  readStoredTrips,
  renderTripDetail,
  renderTrips,
  saveEditor,
  typeText,
} from './trip-actions';

const FIRST_LEG = buildLeg({
  origin: { scheduled: '2027-01-10T07:00:00Z' },
  destination: { scheduled: '2027-01-10T09:40:00Z' },
});
const SECOND_LEG = buildLeg({ id: `${FIRST_LEG.id}-2`, rotation: 2 });
const FIRST_SEGMENT = buildSegment({ depart: '2027-01-10T02:00', arrive: '2027-01-10T05:40' });
const WINTER_TRIP = buildTrip({ startDate: '2027-01-10', flights: [FIRST_SEGMENT] });

describe('a typed flight that the board lists as the second rotation', () => {
  async function renderFollowedTrip(now = '2027-01-10T15:00:00Z') {
    const first = buildDeparture({ gate: '1', scheduled: '2027-01-10T16:00:00Z', otherAirport: {} });
    const second = buildDeparture({ id: `${first.id}-2`, rotation: 2, gate: '4' });
    const app = await renderApp({
      now,
      apiClient: createFakeApiClient({ flights: [first, second] }),
      device: await createPermittedDevice(),
      seedDatabase: (database) => insertTrip(database, [{}], { isFollowed: true }),
    });
    await advanceTime(50);
    return app;
  }

  it('shows that rotation’s gate on Home', async () => {
    await renderFollowedTrip('2027-01-10T17:12:00Z');

    expect(screen.getByTestId('next-flight-card')).toHaveAccessibleName(/Gate 4/);
  });

  it('subscribes to that rotation', async () => {
    const { apiClient } = await renderFollowedTrip();

    expect(apiClient.subscriptions.putSubscription.mock.lastCall?.[0]).toMatchObject({ rotation: 2 });
  });

  it('schedules reminders that open that rotation', async () => {
    const { services } = await renderFollowedTrip();

    expect(services.notifications.replaceReminders.mock.lastCall?.[0]).toMatchObject([
      { flightId: 'AA1391-STT-MIA-2027-01-10-2' },
    ]);
  });
});

it('saves the looked-up second rotation beside the first', async () => {
  const { device } = await renderTrips([WINTER_TRIP], {
    apiClient: createLookupApiClient([FIRST_LEG, SECOND_LEG]),
  });
  await pressElement('Add a flight');
  await typeText('Flight number', 'AA943');
  await pickValue('Departure date', '2027-01-10');
  await pressElement(/9:50.AM EST –/);

  await saveEditor();

  const [trip] = await readStoredTrips(device);
  expect(trip?.flights.map(({ rotation }) => rotation).sort()).toEqual([2, null]);
});

it('adds the second rotation from the board beside the first', async () => {
  const otherAirport = { timeZone: 'America/New_York', scheduled: '2027-01-10T14:50:00Z' };
  const flights = [buildFlight({ id: SECOND_LEG.id, rotation: 2, otherAirport })];
  const { device } = await renderTrips([WINTER_TRIP], { apiClient: createFakeApiClient({ flights }) });
  await openTab('Flights');
  await openFirstFlight();

  await pressElement('Add to My Trips');

  const [trip] = await readStoredTrips(device);
  expect(trip?.flights.map(({ rotation }) => rotation).sort()).toEqual([2, null]);
});

it.each([
  ['keeps the rotation after an edited time', 'Departure time', '02:10', 2],
  ['clears the rotation after an edited date', 'Departure date', '2027-01-11', null],
])('%s while the server is down', async (_description, label, value, expectedRotation) => {
  const { device } = await renderTripDetail({ ...WINTER_TRIP, flights: [{ ...FIRST_SEGMENT, rotation: 2 }] });
  await pressElement('Edit AA 943 to St. Thomas');
  await pickValue(label, value);

  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([{ flights: [{ rotation: expectedRotation }] }]);
});
