import { screen } from '@testing-library/react-native';

import { DEVICE_TIME_ZONES, setProcessTimeZone } from '../../../domain/test/process-time-zone';
import { buildRental, buildSegment, buildTrip } from '../../../domain/test/trip-builders';
import { formatPickerValue } from '../../src/platform/device/date-time-picker/picker-value';
import { createFakeDevice } from '../fakes/fake-device';
import { pressElement } from '../render-app';
import { readStoredTrips, renderTripDetail, renderTrips, saveEditor } from './trip-actions';

const OVERNIGHT_FLIGHT = buildSegment({
  from: 'LAX',
  depart: '2027-06-01T23:40',
  to: 'JFK',
  arrive: '2027-06-02T07:50',
});

describe.each(DEVICE_TIME_ZONES)('with the device in %s', (timeZone) => {
  setProcessTimeZone(timeZone);

  it('shows the trip’s dates and each item’s local time', async () => {
    const device = await createFakeDevice({ locale: { timeZone } });

    await renderTripDetail(buildTrip({ cars: [buildRental()], flights: [OVERNIGHT_FLIGHT] }), { device });

    expect(screen.getByText('Jun 1 – 7 · 6 nights')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pick up car, Island Rentals, Jun 1, 9:00 PM AST')).toBeOnTheScreen();
    expect(screen.getByText('7:50 AM EDT +1')).toBeOnTheScreen();
  });

  it('leaves an overnight flight unchanged after reopening and saving three times', async () => {
    const device = await createFakeDevice({ locale: { timeZone } });
    await renderTripDetail(buildTrip({ flights: [OVERNIGHT_FLIGHT] }), { device });

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await pressElement(/^Edit AA 943/);
      await saveEditor();
    }

    expect(await readStoredTrips(device)).toMatchObject([{ flights: [OVERNIGHT_FLIGHT] }]);
  });

  it.each([7, 23])('reads June 1 from a picker that returns June 1 at hour %i', (hour) => {
    expect(formatPickerValue('date', new Date(2027, 5, 1, hour))).toBe('2027-06-01');
  });

  it('moves a trip to Past by the device’s date', async () => {
    const device = await createFakeDevice({ locale: { timeZone } });

    // It is June 7 in St. Thomas and Los Angeles, and June 8 in Kiritimati.
    await renderTrips([buildTrip()], { device, now: '2027-06-07T18:00:00Z' });

    expect(screen.getByText(timeZone === 'Pacific/Kiritimati' ? 'Past' : 'Happening now')).toBeOnTheScreen();
  });
});

describe('with the device in Europe/London', () => {
  setProcessTimeZone('Europe/London');

  it('shows a pickup at STT in St. Thomas time', async () => {
    const device = await createFakeDevice({ locale: { timeZone: 'Europe/London' } });

    await renderTripDetail(buildTrip({ cars: [buildRental()] }), { device });

    expect(screen.getByLabelText('Pick up car, Island Rentals, Jun 1, 9:00 PM AST')).toBeOnTheScreen();
  });
});

describe('with the device in Asia/Tokyo', () => {
  setProcessTimeZone('Asia/Tokyo');

  it('reads June 1 from a picker that returns June 1, 07:00', () => {
    expect(formatPickerValue('date', new Date('2027-05-31T22:00:00Z'))).toBe('2027-06-01');
  });
});
