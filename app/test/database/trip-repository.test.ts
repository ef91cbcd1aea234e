import { addDays } from '@airport/domain/time';
import {
  carFormSchema,
  carRentalSchema,
  convertRentalToForm,
  convertSegmentToForm,
  convertStayToForm,
  flightFormSchema,
  flightSegmentSchema,
  hotelFormSchema,
  hotelStaySchema,
  type TripItem,
  type TripWithItems,
} from '@airport/domain/trips';
import fc from 'fast-check';
import type { z } from 'zod';

import { DEVICE_TIME_ZONES, setProcessTimeZone } from '../../../domain/test/process-time-zone';
import { buildRental, buildSegment, buildStay, buildTrip } from '../../../domain/test/trip-builders';
import { openDatabase } from '../../src/database/open-database';
import {
  findOrCreateTrip,
  findTrip,
  listTripSummaries,
  saveTripItem,
} from '../../src/database/trip-repository';
import { createFakeDevice } from '../fakes/fake-device';
import { seedTrip } from '../trips/seed-trip';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 12 }).filter((text) => !text.includes('\0'));
const dateArbitrary = fc.nat(1000).map((dayCount) => addDays('2026-01-01', dayCount));
const timeArbitrary = fc
  .nat(24 * 60 - 1)
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
const timeZoneArbitrary = fc.constantFrom(
  'America/St_Thomas',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
);
const airportArbitrary = fc.record({
  code: fc.stringMatching(/^[A-Z]{3}$/),
  city: textArbitrary,
  timeZone: timeZoneArbitrary,
});

async function openSummerDatabase() {
  const device = await createFakeDevice();
  const database = await openDatabase(device.services.sqlite);
  seedTrip(database, buildTrip());
  return { device, database };
}

interface RoundTripCase<Row> {
  kind: TripItem['kind'];
  valuesArbitrary: fc.Arbitrary<object>;
  formSchema: z.ZodType<object>;
  rowSchema: z.ZodType<Row>;
  getRows: (trip: TripWithItems) => Row[];
  convertToForm: (row: Row) => object;
}

/** Saves generated form values, then reopens the stored row in its form and saves it again. Returns the failure report, if any. */
async function checkRoundTrip<Row>(testCase: RoundTripCase<Row>) {
  const { kind, valuesArbitrary, formSchema, rowSchema, getRows, convertToForm } = testCase;
  const { database } = await openSummerDatabase();

  function saveAndRead(values: object) {
    const record = { ...formSchema.parse(values), id: 'item', tripId: 'summer' };
    saveTripItem(database, { kind, record } as TripItem);
    const trip = findTrip(database, 'summer');
    return rowSchema.parse(trip && getRows(trip)[0]);
  }

  return fc.defaultReportMessage(
    fc.check(
      fc.property(valuesArbitrary, (values) => {
        fc.pre(formSchema.safeParse(values).success);
        const storedRow = saveAndRead(values);
        expect(storedRow).toMatchObject(formSchema.parse(values));
        expect(saveAndRead(convertToForm(storedRow))).toEqual(storedRow);
      }),
      PROPERTY_OPTIONS,
    ),
  );
}

describe.each(DEVICE_TIME_ZONES)('with the device in %s', (timeZone) => {
  setProcessTimeZone(timeZone);

  it('changes nothing when any flight is saved, reopened and saved', async () => {
    const failureReport = await checkRoundTrip({
      kind: 'flight',
      valuesArbitrary: fc.record({
        number: fc.stringMatching(/^(aa|B6|9k|JBU|ZZZ) ?[1-9][0-9]{0,3}$/),
        airline: textArbitrary,
        origin: airportArbitrary,
        destination: airportArbitrary,
        departDate: dateArbitrary,
        departTime: timeArbitrary,
        arriveDate: dateArbitrary,
        arriveTime: timeArbitrary,
        confirmation: textArbitrary,
        checkInUrl: fc.oneof(fc.constant(''), fc.domain(), fc.webUrl({ withQueryParameters: true })),
      }),
      formSchema: flightFormSchema,
      rowSchema: flightSegmentSchema,
      getRows: (trip) => trip.flights,
      convertToForm: convertSegmentToForm,
    });

    expect(failureReport).toBeUndefined();
  });

  it('changes nothing when any hotel stay is saved, reopened and saved', async () => {
    const failureReport = await checkRoundTrip({
      kind: 'hotel',
      valuesArbitrary: fc.record({
        hotelName: textArbitrary,
        address: textArbitrary,
        checkIn: dateArbitrary,
        checkOut: dateArbitrary,
        confirmation: textArbitrary,
        hotelRef: textArbitrary,
      }),
      formSchema: hotelFormSchema,
      rowSchema: hotelStaySchema,
      getRows: (trip) => trip.hotels,
      convertToForm: convertStayToForm,
    });

    expect(failureReport).toBeUndefined();
  });

  it('changes nothing when any car rental is saved, reopened and saved', async () => {
    const failureReport = await checkRoundTrip({
      kind: 'car',
      valuesArbitrary: fc.record({
        company: textArbitrary,
        pickupPlace: textArbitrary,
        pickupDate: dateArbitrary,
        pickupTime: timeArbitrary,
        pickupTimeZone: timeZoneArbitrary,
        dropoffPlace: textArbitrary,
        dropoffDate: dateArbitrary,
        dropoffTime: timeArbitrary,
        dropoffTimeZone: timeZoneArbitrary,
        confirmation: textArbitrary,
      }),
      formSchema: carFormSchema,
      rowSchema: carRentalSchema,
      getRows: (trip) => trip.cars,
      convertToForm: convertRentalToForm,
    });

    expect(failureReport).toBeUndefined();
  });
});

it('counts the items of each trip by kind', async () => {
  const { database } = await openSummerDatabase();
  const flights = ['AA1', 'AA2'].map((number) => buildSegment({ number, tripId: 'winter' }));
  const hotels = [buildStay({ tripId: 'winter' })];
  seedTrip(database, buildTrip({ id: 'winter', startDate: '2027-01-10', flights, hotels }));
  saveTripItem(database, { kind: 'car', record: buildRental() });

  expect(listTripSummaries(database)).toMatchObject([
    { id: 'winter', flightCount: 2, hotelCount: 1, carCount: 0 },
    { id: 'summer', flightCount: 0, hotelCount: 0, carCount: 1 },
  ]);
});

it('summarizes 500 trips in 1 statement', async () => {
  const { device, database } = await openSummerDatabase();
  for (let index = 1; index < 500; index += 1) {
    const ids = { id: `item-${index}`, tripId: `trip-${index}` };
    seedTrip(
      database,
      buildTrip({
        id: ids.tripId,
        flights: [buildSegment(ids)],
        hotels: [buildStay(ids)],
        cars: [buildRental(ids)],
      }),
    );
  }
  const prepareSpy = jest.spyOn(device.sqlDatabase, 'prepare');

  const tripCount = listTripSummaries(database).length;

  expect({ tripCount, statementCount: prepareSpy.mock.calls.length }).toEqual({
    tripCount: 500,
    statementCount: 1,
  });
});

it('assigns an overnight flight to the trip that starts on the day it lands', async () => {
  const { database } = await openSummerDatabase();

  expect(findOrCreateTrip(database, buildSegment({ depart: '2027-05-31T23:30' }))).toBe('summer');
});
