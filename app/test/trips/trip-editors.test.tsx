import { fireEvent, screen } from '@testing-library/react-native';

import { buildSegment, buildStay, buildTrip } from '../../../domain/test/trip-builders';
import { createFakeApiClient } from '../fakes/fake-api-client';
import { advanceTime, pressElement } from '../render-app';
import { runAccessibilityAction } from '../row-actions';
import {
  pickAirport,
  pickValue,
  readStoredTrips,
  renderTripDetail,
  renderTrips,
  saveEditor,
  typeText,
} from './trip-actions';

const SEARCH_LABEL = 'Search hotels, or type below';

afterEach(() => jest.restoreAllMocks());

async function fillNewTrip() {
  await pressElement('Add');
  await typeText('Trip name', 'Summer');
  await pickValue('Start date', '2027-06-01');
  await pickValue('End date', '2027-06-07');
}

describe('trip editor', () => {
  it('saves one trip on a double tap', async () => {
    const { device } = await renderTrips();
    await fillNewTrip();

    fireEvent.press(screen.getByText('Save'));
    await saveEditor();

    expect(await readStoredTrips(device)).toHaveLength(1);
  });

  it('saves without a global crypto', async () => {
    const { device } = await renderTrips();
    await fillNewTrip();
    const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto') ?? { value: undefined };
    Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });

    await pressElement('Add hotel');
    await typeText('Name', 'Villa');
    await saveEditor().finally(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

    expect(await readStoredTrips(device)).toMatchObject([
      { name: 'Summer', hotels: [{ hotelName: 'Villa' }] },
    ]);
  });

  it('reports a failed write and keeps the form', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { device, services } = await renderTrips();
    await fillNewTrip();
    device.sqlDatabase.run('pragma query_only = on');

    await saveEditor();

    expect(services.dialogs.showAlert).toHaveBeenCalledWith('Couldn’t save', expect.any(String));
    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Summer');
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const { services } = await renderTrips();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillNewTrip();

    await pressElement('Cancel');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Summer');
  });

  it('keeps the trip when the user declines to delete it', async () => {
    const { device, services } = await renderTripDetail(buildTrip());
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressElement('Edit trip');

    await pressElement('Delete trip');

    expect(await readStoredTrips(device)).toHaveLength(1);
  });

  it('deletes an item through its accessibility action', async () => {
    const { device } = await renderTripDetail(buildTrip({ hotels: [buildStay()] }));
    await pressElement('Edit trip');

    await runAccessibilityAction('Harbour View Inn, Jun 1 – 7', 'Delete');

    expect(await readStoredTrips(device)).toMatchObject([{ hotels: [] }]);
  });

  it('keeps the dates that an item’s editor extended', async () => {
    const { device } = await renderTripDetail(buildTrip());
    await pressElement('Edit trip');
    await pressElement('Add hotel');
    await typeText('Name', 'Villa');
    await pickValue('Check-out', '2027-06-09');
    await pressElement('Extend trip');
    await saveEditor();

    await saveEditor();

    expect(await readStoredTrips(device)).toMatchObject([{ endDate: '2027-06-09' }]);
  });
});

describe('hotel editor', () => {
  async function openHotelSearch() {
    const apiClient = createFakeApiClient();
    apiClient.hotelSearch.searchHotels.mockResolvedValue([
      { id: 'lp1', name: 'Bay Inn', address: 'Red Hook', price: 1260, currency: 'USD' },
    ]);
    const app = await renderTripDetail(buildTrip({ flights: [buildSegment({ to: 'SJU' })] }), { apiClient });
    await pressElement('Add flight, hotel or car');
    await pressElement('Hotel');
    return app;
  }

  it('searches once for fast typing, near the destination and for the stay’s dates', async () => {
    const { apiClient } = await openHotelSearch();

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'ba');
    await advanceTime(100);
    await typeText(SEARCH_LABEL, 'bay ');

    expect(apiClient.hotelSearch.searchHotels.mock.calls).toEqual([
      [{ q: 'bay', airportCode: 'SJU', checkIn: '2027-06-01', checkOut: '2027-06-07' }],
    ]);
  });

  it('saves a picked hotel with its address and reference', async () => {
    const { device } = await openHotelSearch();
    await typeText(SEARCH_LABEL, 'bay');

    await pressElement('$1,260');
    await saveEditor();

    expect(await readStoredTrips(device)).toMatchObject([
      { hotels: [{ hotelName: 'Bay Inn', address: 'Red Hook', hotelRef: 'lp1' }] },
    ]);
  });

  it('keeps the text of a failed search as the name, and shows the stay on the timeline', async () => {
    await renderTripDetail(buildTrip());
    await pressElement('Add hotel');

    await typeText(SEARCH_LABEL, 'Villa Kismet');
    await saveEditor();

    expect(screen.getByLabelText('Check in, Villa Kismet, 6 nights')).toBeOnTheScreen();
  });

  it('saves the whole text when typing continues after a failed search', async () => {
    const { device } = await renderTripDetail(buildTrip());
    await pressElement('Add hotel');
    await typeText(SEARCH_LABEL, 'Villa');

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'Villa Kismet');
    await saveEditor();

    expect(await readStoredTrips(device)).toMatchObject([{ hotels: [{ hotelName: 'Villa Kismet' }] }]);
  });

  it('warns about a stay outside the trip, and saves it', async () => {
    const { device } = await renderTripDetail(buildTrip());
    await pressElement('Add hotel');
    await typeText('Name', 'Villa');
    await pickValue('Check-out', '2027-06-09');
    expect(screen.getByText('This stay is outside your trip (Jun 1 – 7).')).toBeOnTheScreen();

    await saveEditor();

    expect(await readStoredTrips(device)).toMatchObject([{ hotels: [{ checkOut: '2027-06-09' }] }]);
  });

  it('clears the check-out error when the check-in is corrected', async () => {
    await renderTripDetail(buildTrip());
    await pressElement('Add hotel');
    await pickValue('Check-in', '2027-06-09');
    await saveEditor();

    await pickValue('Check-in', '2027-06-02');

    expect(screen.queryByText('Check-out must be after check-in.')).not.toBeOnTheScreen();
  });
});

it('saves a car’s pickup and drop-off each in its own zone', async () => {
  const { device } = await renderTripDetail(buildTrip());
  await pressElement('Add car');
  await typeText('Rental company', 'Hertz');
  await pickAirport('Pickup time zone', 'JFK');
  await pickAirport('Drop-off time zone', 'ORD');

  await saveEditor();

  expect(await readStoredTrips(device)).toMatchObject([
    { cars: [{ pickupTimeZone: 'America/New_York', dropoffTimeZone: 'America/Chicago' }] },
  ]);
});
