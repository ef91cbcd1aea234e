import { MINUTE_MS } from '@airport/domain/time';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildLeg } from '../../../domain/test/builders';
import { buildRental, buildSegment, buildTrip } from '../../../domain/test/trip-builders';
import { advanceTime, pressElement } from '../render-app';
import { runAccessibilityAction } from '../row-actions';
import { createLookupApiClient, readStoredTrips, renderTripDetail, renderTrips } from './trip-actions';

const AA943 = buildSegment({
  depart: '2027-01-10T09:50',
  arrive: '2027-01-10T13:30',
  confirmation: 'QXK7LM',
});
const WINTER_TRIP = buildTrip({
  name: 'Winter',
  startDate: '2027-01-10',
  endDate: '2027-01-17',
  flights: [AA943],
});
const BEFORE_DEPARTURE = '2027-01-10T13:00:00Z';
const WEEK_BEFORE = '2027-01-03T13:00:00Z';

describe('a saved flight', () => {
  it('shows its live status and gate near its date', async () => {
    const apiClient = createLookupApiClient([
      buildLeg({ origin: { gate: 'D4', estimated: '2027-01-10T15:32:00Z' } }),
    ]);

    await renderTripDetail(WINTER_TRIP, { apiClient, now: BEFORE_DEPARTURE });

    expect(screen.getByText('Delayed 42 min')).toBeOnTheScreen();
    expect(screen.getByText('Gate D4 · 2 h 40 min')).toBeOnTheScreen();
  });

  it('is not polled a week ahead', async () => {
    const apiClient = createLookupApiClient([buildLeg()]);
    await renderTripDetail(WINTER_TRIP, { apiClient, now: WEEK_BEFORE });
    apiClient.flights.lookUpFlight.mockClear();

    await advanceTime(3 * MINUTE_MS);

    expect(apiClient.flights.lookUpFlight).not.toHaveBeenCalled();
  });

  it('shows its saved times, and no failure toast, while the server is down', async () => {
    await renderTripDetail(buildTrip({ flights: [buildSegment()] }));

    expect(screen.getByText('11:20 AM EDT')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t look up the flight')).not.toBeOnTheScreen();
  });

  it('takes the airline’s new schedule on "Update trip"', async () => {
    const apiClient = createLookupApiClient([buildLeg({ origin: { scheduled: '2027-01-10T14:20:00Z' } })]);
    const { device } = await renderTripDetail(WINTER_TRIP, { apiClient, now: WEEK_BEFORE });

    await pressElement('Update trip');

    expect(await readStoredTrips(device)).toMatchObject([
      { flights: [{ ...AA943, depart: '2027-01-10T09:20' }] },
    ]);
  });

  it('shows the status of the nearest flight when its number flies the route twice that day', async () => {
    const earlyLeg = buildLeg({ origin: { gate: 'D1', scheduled: '2027-01-10T11:00:00Z' } });
    const savedLeg = buildLeg({ id: `${earlyLeg.id}-2`, rotation: 2, origin: { gate: 'D4' } });
    const apiClient = createLookupApiClient([earlyLeg, savedLeg]);

    await renderTripDetail(WINTER_TRIP, { apiClient, now: BEFORE_DEPARTURE });

    expect(screen.getByText('Gate D4 · 2 h 40 min')).toBeOnTheScreen();
  });

  it('warns when a delay leaves under 45 minutes to connect', async () => {
    const connection = {
      number: '9K8621',
      from: 'STT',
      to: 'STX',
      depart: '2027-01-10T15:00',
      arrive: '2027-01-10T15:25',
    };
    const apiClient = createLookupApiClient([
      buildLeg({ destination: { estimated: '2027-01-10T18:30:00Z' } }),
    ]);

    await renderTripDetail({ ...WINTER_TRIP, flights: [AA943, buildSegment(connection)] }, { apiClient });

    expect(screen.getByText('A delay leaves only 30 min to connect in St. Thomas.')).toBeOnTheScreen();
  });

  it('opens the airline’s check-in page', async () => {
    const { services } = await renderTripDetail(WINTER_TRIP);

    await pressElement('Check in');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.aa.com/reservation/flightCheckInViewReservationsAccess.do',
    );
  });

  it('offers no check-in once it is past', async () => {
    await renderTripDetail(WINTER_TRIP, { now: '2027-02-01T13:00:00Z' });

    expect(screen.queryByText('Check in')).not.toBeOnTheScreen();
  });

  it('opens the tracker', async () => {
    await renderTripDetail(WINTER_TRIP, {
      apiClient: createLookupApiClient([buildLeg({ status: 'departed' })]),
    });

    await pressElement('Track');

    expect(await screen.findByText('No live position')).toBeOnTheScreen();
  });

  it('copies its confirmation code', async () => {
    const { services } = await renderTripDetail(WINTER_TRIP);

    await pressElement('QXK7LM');

    expect(services.sharing.copyText).toHaveBeenCalledWith('QXK7LM');
  });
});

describe('a saved flight that the feed lists only on the previous day', () => {
  const previousDayLeg = buildLeg({
    departureDate: '2027-01-09',
    origin: { scheduled: '2027-01-09T23:00:00Z' },
    destination: { scheduled: '2027-01-10T01:40:00Z' },
  });

  async function renderMovedFlight() {
    const apiClient = createLookupApiClient([previousDayLeg]);
    const app = await renderTripDetail(WINTER_TRIP, { apiClient, now: WEEK_BEFORE });
    await advanceTime(50);
    return app;
  }

  it('says when it is listed', async () => {
    await renderMovedFlight();

    expect(screen.getByText(/isn’t listed on Jan 10, but is on Jan 9, 6:00 PM EST/)).toBeOnTheScreen();
  });

  it('moves to that day on "Update trip", and the trip covers it', async () => {
    const { device } = await renderMovedFlight();

    await pressElement('Update trip');

    expect(await readStoredTrips(device)).toMatchObject([
      { startDate: '2027-01-09', flights: [{ depart: '2027-01-09T18:00', confirmation: 'QXK7LM' }] },
    ]);
  });
});

it('opens an address in the maps app', async () => {
  const rental = buildRental({ pickupPlace: '1 Bay & Hill #2' });
  const { services } = await renderTripDetail(buildTrip({ cars: [rental] }));

  await pressElement('1 Bay & Hill #2');

  const mapsUrlPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  expect(services.links.openUrl).toHaveBeenCalledWith(`${mapsUrlPrefix}?q=1%20Bay%20%26%20Hill%20%232`);
});

it('restores a deleted item with the same id on Undo', async () => {
  const { device } = await renderTripDetail(buildTrip({ cars: [buildRental()] }));
  await runAccessibilityAction(/^Pick up car/, 'Delete');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();

  await pressElement('Undo');

  expect(await readStoredTrips(device)).toMatchObject([{ cars: [buildRental()] }]);
});

it('collapses the earlier days of a current trip until asked', async () => {
  await renderTripDetail(buildTrip({ cars: [buildRental()] }), { now: '2027-06-05T16:00:00Z' });
  expect(screen.queryByText('Pick up car')).not.toBeOnTheScreen();

  await pressElement('Show earlier days');

  expect(screen.getByText('Pick up car')).toBeOnTheScreen();
});

describe('sharing', () => {
  it('opens one sheet on a double tap, with a safe file name and the name intact', async () => {
    const { services } = await renderTripDetail(buildTrip({ name: 'A/B #1?' }));

    await pressElement('Share');
    await pressElement('Share');

    expect(services.sharing.shareFile.mock.calls).toEqual([
      [{ fileName: 'A-B-1.txt', mimeType: 'text/plain', contents: 'A/B #1?\nJun 1 – 7, 2027' }],
    ]);
  });

  it('copies the itinerary', async () => {
    const { services } = await renderTripDetail(buildTrip());
    await pressElement('More ways to share');

    await pressElement('Copy itinerary');

    expect(services.sharing.copyText).toHaveBeenCalledWith('Summer\nJun 1 – 7, 2027');
  });

  it('shares a calendar file', async () => {
    const { services } = await renderTripDetail(buildTrip({ flights: [buildSegment()] }));
    await pressElement('More ways to share');

    await pressElement('Add to calendar');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Summer.ics',
      mimeType: 'text/calendar',
      contents: expect.stringContaining('DTSTART:20270601T152000Z'),
    });
  });
});

describe('at scale', () => {
  it('renders only the first of 500 trips', async () => {
    await renderTrips(Array.from({ length: 500 }, (_, index) => buildTrip({ id: `trip-${index}` })));

    expect(screen.getAllByText('Summer').length).toBeLessThan(20);
  });

  it('renders only the first of 100 items', async () => {
    const cars = Array.from({ length: 100 }, (_, index) => buildRental({ id: `rental-${index}` }));

    await renderTripDetail(buildTrip({ cars }));

    expect(screen.getAllByText('Pick up car').length).toBeLessThan(20);
  });
});
