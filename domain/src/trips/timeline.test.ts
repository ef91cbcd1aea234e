import { DEVICE_TIME_ZONES, setProcessTimeZone } from '../../test/process-time-zone';
import { buildRental, buildSegment, buildStay, buildTrip } from '../../test/trip-builders';
import { createTimeline } from './timeline';
import { formatDateRange, groupTrips } from './trip-dates';
import type { TripWithItems } from './trip-schemas';

function getEventKeys(items: Partial<TripWithItems>) {
  return createTimeline(buildTrip(items)).map((event) => event.key);
}

describe.each(DEVICE_TIME_ZONES)('with the device in %s', (timeZone) => {
  setProcessTimeZone(timeZone);

  it('puts check-in after the flight in, and check-out before the flight home', () => {
    const flightHome = buildSegment({
      number: 'AA2',
      from: 'STT',
      to: 'MIA',
      depart: '2027-06-07T07:00',
      arrive: '2027-06-07T10:00',
    });

    expect(getEventKeys({ flights: [flightHome, buildSegment()], hotels: [buildStay()] })).toEqual([
      'AA943',
      'stay-checkIn',
      'stay-checkOut',
      'AA2',
    ]);
  });

  it('puts check-out before the next check-in on the same day', () => {
    const hotels = [
      buildStay({ id: 'second', checkIn: '2027-06-04' }),
      buildStay({ id: 'first', checkOut: '2027-06-04' }),
    ];

    expect(getEventKeys({ hotels })).toEqual([
      'first-checkIn',
      'first-checkOut',
      'second-checkIn',
      'second-checkOut',
    ]);
  });

  it('keeps true time order when a flight lands on the previous date', () => {
    const items = {
      flights: [
        buildSegment({ from: 'HND', depart: '2027-06-02T00:30', to: 'LAX', arrive: '2027-06-01T18:30' }),
      ],
      cars: [buildRental({ pickupAt: '2027-06-01T19:30', pickupTimeZone: 'America/Los_Angeles' })],
      hotels: [buildStay({ checkOut: '2027-06-02' })],
    };

    expect(getEventKeys(items)).toEqual([
      'AA943',
      'rental-pickup',
      'stay-checkIn',
      'stay-checkOut',
      'rental-dropoff',
    ]);
  });

  it.each([
    ['2027-06-01', '2027-06-07', 'Jun 1 – 7'],
    ['2027-06-01', '2027-06-01', 'Jun 1'],
    ['2026-04-26', '2026-05-03', 'Apr 26 – May 3, 2026'],
    ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate }, '2027-01-10')).toBe(expectedText);
  });

  it.each([
    ['2027-06-07', 0],
    ['2027-06-08', 1],
  ])('on %s, counts a trip that ends on June 7 as past %i times', (todayDate, expectedCount) => {
    expect(groupTrips([buildTrip()], todayDate).pastTrips).toHaveLength(expectedCount);
  });
});
