import type { z } from 'zod';

import { buildLeg } from '../../test/builders';
import { DEVICE_TIME_ZONES, setProcessTimeZone } from '../../test/process-time-zone';
import { buildRental, buildSegment, buildStay, buildTrip } from '../../test/trip-builders';
import { formatDuration, getMinutesBetween } from '../time';
import { carFormSchema, convertRentalToForm, createCarForm } from './car-form';
import { convertLegToSegment, convertSegmentToForm, flightFormSchema } from './flight-form';
import { getArrivalMs, getDepartureMs } from './flight-segment';
import { convertStayToForm, createHotelForm, hotelFormSchema } from './hotel-form';
import { tripFormSchema } from './trip-form';
import { flightSegmentSchema } from './trip-schemas';

function getErrors(schema: z.ZodType, values: object) {
  return (
    schema.safeParse(values).error?.issues.map((issue) => `${issue.path.join()}: ${issue.message}`) ?? []
  );
}

const FLIGHT_VALUES = convertSegmentToForm(buildSegment());

describe.each([...DEVICE_TIME_ZONES, 'America/New_York'])('with the device in %s', (timeZone) => {
  setProcessTimeZone(timeZone);

  it.each([
    ['HND', '2027-06-01T17:00', 'EWR', '2027-06-01T16:45', '12 h 45 min'],
    ['LAX', '2027-06-01T23:40', 'JFK', '2027-06-02T07:50', '5 h 10 min'],
    ['STT', '2027-01-20T14:00', 'MIA', '2027-01-20T16:10', '3 h 10 min'],
    ['STT', '2027-07-20T14:00', 'MIA', '2027-07-20T17:10', '3 h 10 min'],
  ])('accepts %s %s to %s %s, which takes %s', (from, depart, to, arrive, expectedDuration) => {
    const flight = flightFormSchema.parse(convertSegmentToForm(buildSegment({ from, depart, to, arrive })));

    expect(formatDuration(getMinutesBetween(getDepartureMs(flight), getArrivalMs(flight)))).toBe(
      expectedDuration,
    );
  });

  it('rejects a flight whose arrival is later on the clock but earlier in time', () => {
    const values = convertSegmentToForm(
      buildSegment({ depart: '2027-01-20T10:00', arrive: '2027-01-20T10:30' }),
    );

    expect(getErrors(flightFormSchema, values)).toEqual([
      'arriveTime: This flight would land before it leaves. Use each airport’s local time.',
    ]);
  });

  it('rejects a pickup time that daylight saving skips in New York', () => {
    const rental = buildRental({ pickupAt: '2027-03-14T02:30', pickupTimeZone: 'America/New_York' });

    expect(getErrors(carFormSchema, convertRentalToForm(rental))).toEqual([
      'pickupTime: Clocks skip this time for daylight saving. Choose another.',
    ]);
  });

  it('keeps the same pickup time in St. Thomas, which has no daylight saving', () => {
    const values = convertRentalToForm(buildRental({ pickupAt: '2027-03-14T02:30' }));

    expect(carFormSchema.parse(values).pickupAt).toBe('2027-03-14T02:30');
  });

  it('converts a leg to its scheduled local times, ignoring a delay', () => {
    const leg = buildLeg({ destination: { estimated: '2027-01-10T18:12:00Z' } });

    expect(convertLegToSegment(leg)).toMatchObject({
      depart: '2027-01-10T09:50',
      arrive: '2027-01-10T13:30',
    });
  });
});

describe('flight form', () => {
  it.each(['aa 0943', ' AA-943 ', 'AAL943'])('normalizes the number "%s"', (number) => {
    expect(flightFormSchema.parse({ ...FLIGHT_VALUES, number }).number).toBe('AA943');
  });

  it('derives an empty airline from the number', () => {
    expect(flightFormSchema.parse({ ...FLIGHT_VALUES, number: '9k8651', airline: ' ' }).airline).toBe(
      'Cape Air',
    );
  });

  it.each([
    ['aa.com/checkin', 'https://aa.com/checkin'],
    [' HTTP://aa.com/In?x=1 ', 'http://aa.com/In?x=1'],
    ['', null],
  ])('stores the check-in link "%s" as %s', (checkInUrl, expectedUrl) => {
    expect(flightFormSchema.parse({ ...FLIGHT_VALUES, checkInUrl }).checkInUrl).toBe(expectedUrl);
  });

  it.each(['javascript:alert(1)', 'tel:911', 'file:///a.txt', 'check in', 'https://'])(
    'rejects the check-in link "%s"',
    (checkInUrl) => {
      expect(getErrors(flightFormSchema, { ...FLIGHT_VALUES, checkInUrl })).toEqual([
        'checkInUrl: Enter a web address, like aa.com/checkin.',
      ]);
    },
  );

  it('rejects the same airport at both ends', () => {
    expect(getErrors(flightFormSchema, { ...FLIGHT_VALUES, destination: FLIGHT_VALUES.origin })).toEqual([
      'destination: Choose two different airports.',
    ]);
  });

  it('converts no leg that lacks a scheduled time', () => {
    expect(convertLegToSegment(buildLeg({ origin: { scheduled: undefined } }))).toBeUndefined();
  });

  it('reports an unknown zone in a stored row without throwing', () => {
    expect(getErrors(flightSegmentSchema, buildSegment({ departTimeZone: 'Mars/Olympus' }))).toEqual([
      'departTimeZone: Expected an IANA time zone name',
    ]);
  });
});

describe('trip form', () => {
  it('accepts a trip of one day', () => {
    expect(getErrors(tripFormSchema, { name: 'A', startDate: '2027-06-01', endDate: '2027-06-01' })).toEqual(
      [],
    );
  });

  it('reports a blank name and a reversed range together', () => {
    expect(getErrors(tripFormSchema, { name: ' ', startDate: '2027-06-02', endDate: '2027-06-01' })).toEqual([
      'name: Give your trip a name.',
      'endDate: The trip can’t end before it starts.',
    ]);
  });
});

describe('hotel form', () => {
  it('rejects a check-out on the day of the check-in', () => {
    expect(getErrors(hotelFormSchema, convertStayToForm(buildStay({ checkOut: '2027-06-01' })))).toEqual([
      'checkOut: Check-out must be after check-in.',
    ]);
  });

  it('defaults to the nights after the existing stay', () => {
    const trip = buildTrip({ hotels: [buildStay({ checkOut: '2027-06-04' })] });

    expect(createHotelForm(trip)).toMatchObject({ checkIn: '2027-06-04', checkOut: '2027-06-07' });
  });
});

describe('car form', () => {
  it('compares pickup and drop-off across their zones', () => {
    const rental = buildRental({
      pickupAt: '2027-06-01T10:00',
      pickupTimeZone: 'America/Los_Angeles',
      dropoffAt: '2027-06-01T10:30',
      dropoffTimeZone: 'America/Denver',
    });

    expect(getErrors(carFormSchema, convertRentalToForm(rental))).toEqual([
      'dropoffTime: Drop-off must be after pickup.',
    ]);
  });

  it('defaults to the origin of a trip’s only flight when that leaves on the last day', () => {
    const flightHome = buildSegment({
      from: 'STT',
      to: 'MIA',
      depart: '2027-06-07T15:00',
      arrive: '2027-06-07T18:00',
    });

    expect(createCarForm(buildTrip({ flights: [flightHome] }))).toMatchObject({
      pickupPlace: 'St. Thomas airport (STT)',
      pickupDate: '2027-06-01',
      dropoffTime: '12:00',
    });
  });

  it('defaults to the landing and to three hours before the flight home', () => {
    const flights = [
      buildSegment({ from: 'STT', to: 'DFW', arrive: '2027-06-01T15:00' }),
      buildSegment({
        number: 'AA2',
        from: 'DFW',
        to: 'STT',
        depart: '2027-06-07T09:00',
        arrive: '2027-06-07T15:00',
      }),
    ];

    expect(createCarForm(buildTrip({ flights }))).toMatchObject({
      pickupDate: '2027-06-01',
      pickupTime: '15:00',
      pickupTimeZone: 'America/Chicago',
      dropoffDate: '2027-06-07',
      dropoffTime: '06:00',
    });
  });
});
