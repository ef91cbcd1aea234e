import { addDays } from '@airport/domain/time';

import { listTripFlights } from '../../src/database/saved-flight-repository';
import { createReminders } from '../../src/notifications/reminders';
import { createTestDatabase, INBOUND_SEGMENT, insertTrip } from './saved-flights';

async function listReminders(
  segments: Parameters<typeof insertTrip>[1],
  now = '2027-01-01T00:00:00Z',
  use24h = false,
) {
  const database = await createTestDatabase();
  insertTrip(database, segments);
  return createReminders(listTripFlights(database), { nowMs: Date.parse(now), use24h });
}

it('reminds of check-in and of the time to leave for a St. Thomas departure', async () => {
  expect(await listReminders([{}])).toEqual([
    {
      id: 'check-in-AA1391-STT-MIA-2027-01-10',
      title: 'Check-in is open',
      body: 'AA 1391 to Miami leaves St. Thomas tomorrow at 4:05 PM.',
      triggerAtMs: Date.parse('2027-01-09T20:05:00Z'),
      flightId: 'AA1391-STT-MIA-2027-01-10',
    },
    {
      id: 'leave-by-AA1391-STT-MIA-2027-01-10',
      title: 'Leave by 12:35 PM',
      body: 'AA 1391 to Miami is scheduled for 4:05 PM. Allow 30 min to get to the airport and 3 hours there.',
      triggerAtMs: Date.parse('2027-01-10T16:35:00Z'),
      flightId: 'AA1391-STT-MIA-2027-01-10',
    },
  ]);
});

it('reminds only of check-in elsewhere, in the origin’s zone and the user’s clock format', async () => {
  const reminders = await listReminders([INBOUND_SEGMENT], undefined, true);

  expect(reminders.map(({ body }) => body)).toEqual(['AA 943 to St. Thomas leaves Miami tomorrow at 09:50.']);
});

it('omits a reminder whose time has passed', async () => {
  const reminders = await listReminders([{}], '2027-01-10T12:00:00Z');

  expect(reminders.map(({ title }) => title)).toEqual(['Leave by 12:35 PM']);
});

it('has no reminder for a connecting flight', async () => {
  const reminders = await listReminders([INBOUND_SEGMENT, { to: 'STX', toCity: 'St. Croix' }]);

  expect(reminders.map(({ id }) => id)).toEqual(['check-in-AA943-MIA-STT-2027-01-10']);
});

it('reminds of the flight home on a day trip', async () => {
  const reminders = await listReminders([INBOUND_SEGMENT, {}]);

  expect(reminders.at(-1)?.title).toBe('Leave by 12:35 PM');
});

it('keeps the earliest 64 reminders', async () => {
  const dates = Array.from({ length: 40 }, (_value, index) => addDays('2027-01-10', index));

  const reminders = await listReminders(
    dates.map((date) => ({ depart: `${date}T16:05`, arrive: `${date}T18:14` })),
  );

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1)?.id).toBe('leave-by-AA1391-STT-MIA-2027-02-10');
});
