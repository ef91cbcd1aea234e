import { addDays } from '@airport/domain/time';
import fc from 'fast-check';

import { getUserData, replaceUserData } from '../../src/database/backup-repository';
import type { UserData } from '../../src/database/backup-schema';
import { openDatabase } from '../../src/database/open-database';
import { parseBackup, serializeBackup } from '../../src/features/settings/backup-file';
import { createFakeDevice } from '../fakes/fake-device';

const CREATED_AT = '2027-01-10T17:12:00.000Z';
const DEVICE_TABLE_NAMES = ['__drizzle_migrations', 'cached_responses', 'confirmed_subscriptions'];

const unit = fc.oneof(
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'"\'\\%\ufffd🤿'),
);
const text = fc.string({ unit, maxLength: 10 }).map((suffix) => `A${suffix}`.replace(/\s/g, ''));
const timeZone = fc.constantFrom(
  'America/St_Thomas',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Europe/London',
);
const currencyCode = fc.constantFrom('USD', 'EUR', 'XCD');
const startDate = fc.nat(100).map((dayCount) => addDays('2027-01-01', dayCount));
const endDate = fc.nat(100).map((dayCount) => addDays('2027-06-01', dayCount));
const createdAt = fc.constant(CREATED_AT);
const id = fc.uuid();

function createRowsArbitrary<Row>(fields: { [Key in keyof Row]: fc.Arbitrary<Row[Key]> }, minLength = 0) {
  return fc.uniqueArray(fc.record({ ...fields, id }), { minLength, maxLength: 5, selector: (row) => row.id });
}

function createUserDataArbitrary(trips: UserData['trips'], listIds: string[]): fc.Arbitrary<UserData> {
  const tripId = fc.constantFrom(...trips.map((trip) => trip.id));
  const itemFields = { tripId, confirmation: fc.option(text) };
  const startTime = startDate.map((date) => `${date}T23:59`);
  const endTime = endDate.map((date) => `${date}T00:10`);
  return fc.record({
    settings: fc.record(
      {
        homeCurrency: currencyCode,
        use24h: fc.boolean(),
        useMetricUnits: fc.boolean(),
        areRemindersEnabled: fc.boolean(),
        currencyPair: fc.record(
          { sourceCurrency: currencyCode, targetCurrency: currencyCode },
          { noNullPrototype: true },
        ),
        recentCurrencies: fc.uniqueArray(currencyCode),
      },
      { requiredKeys: [] },
    ),
    trips: fc.constant(trips),
    flightSegments: createRowsArbitrary({
      ...itemFields,
      number: fc.constantFrom('AA943', '9K8621'),
      airline: text,
      from: fc.constant('MIA'),
      fromCity: text,
      depart: startTime,
      departTimeZone: timeZone,
      to: fc.constant('STT'),
      toCity: text,
      arrive: endTime,
      arriveTimeZone: timeZone,
      rotation: fc.option(fc.integer({ min: 2, max: 99 })),
      checkInUrl: fc.option(fc.constant('https://aa.com/checkin?a=1&b=%20')),
    }),
    hotelStays: createRowsArbitrary({
      ...itemFields,
      hotelName: text,
      address: fc.option(text),
      checkIn: startDate,
      checkOut: endDate,
      hotelRef: fc.option(text),
    }),
    carRentals: createRowsArbitrary({
      ...itemFields,
      company: text,
      pickupPlace: text,
      pickupAt: startTime,
      pickupTimeZone: timeZone,
      dropoffPlace: text,
      dropoffAt: endTime,
      dropoffTimeZone: timeZone,
    }),
    packingLists: fc.tuple(
      ...listIds.map((listId) =>
        fc.record({ id: fc.constant(listId), name: text, tripId: fc.option(tripId), createdAt }),
      ),
    ),
    packingItems: createRowsArbitrary({
      listId: fc.constantFrom(...listIds),
      text,
      checked: fc.boolean(),
      sortOrder: fc.integer(),
    }),
    clockCities: createRowsArbitrary({ name: text, region: text, tz: timeZone, sortOrder: fc.integer() }),
    followedFlights: fc
      .uniqueArray(startDate)
      .map((dates) => dates.map((date) => ({ flightId: `AA943-MIA-STT-${date}`, createdAt: CREATED_AT }))),
  });
}

const userData = createRowsArbitrary(
  { name: text, startDate, endDate, createdAt, isFollowed: fc.boolean(), airportTravelMinutes: fc.nat(180) },
  1,
).chain((trips) => createUserDataArbitrary(trips, ['list-1', 'list-2']));

async function createDatabase() {
  const { services, sqlDatabase } = await createFakeDevice();
  return { database: await openDatabase(services.sqlite), sqlDatabase };
}

it('returns the same data after an export and a restore over other data', async () => {
  const { database } = await createDatabase();

  fc.assert(
    fc.property(userData, userData, (exportedData, otherData) => {
      replaceUserData(database, exportedData);
      const fileText = serializeBackup(getUserData(database), CREATED_AT);
      replaceUserData(database, otherData);

      const result = parseBackup(fileText);
      if (!result.isValid) throw new Error(`Exported backup was rejected (message=${result.message})`);
      replaceUserData(database, result.data);

      expect(getUserData(database)).toEqual(exportedData);
    }),
    { seed: 20270110, numRuns: 100 },
  );
});

it('exports every table that is not specific to the device', async () => {
  const { database, sqlDatabase } = await createDatabase();
  const tableNames = sqlDatabase
    .exec(`select name from sqlite_master where type = 'table'`)[0]
    ?.values.flat();

  const exportedTableNames = Object.keys(getUserData(database)).map((name) =>
    name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  );

  expect(new Set([...exportedTableNames, ...DEVICE_TABLE_NAMES])).toEqual(new Set(tableNames));
});
