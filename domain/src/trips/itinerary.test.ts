import { DEVICE_TIME_ZONES, setProcessTimeZone } from '../../test/process-time-zone';
import { buildRental, buildSegment, buildStay, buildTrip } from '../../test/trip-builders';
import { createItineraryCalendar } from './itinerary-calendar';
import { createItineraryText, createTripFileName } from './itinerary-text';
import type { TripWithItems } from './trip-schemas';

function getCalendarLines(overrides: Partial<TripWithItems>) {
  const calendar = createItineraryCalendar(buildTrip(overrides), Date.parse('2027-01-10T17:12:00Z'), false);
  // The round trip through UTF-8 is what writing the file does.
  return Buffer.from(calendar)
    .toString()
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);
}

describe.each([...DEVICE_TIME_ZONES, 'Europe/London'])('with the device in %s', (timeZone) => {
  setProcessTimeZone(timeZone);

  it('writes each time in its own zone', () => {
    const trip = buildTrip({ flights: [buildSegment({ confirmation: 'QXK7LM' })], cars: [buildRental()] });

    expect(createItineraryText(trip, false)).toBe(`Summer
Jun 1 – 7, 2027

TUESDAY, JUNE 1
Flight AA 943 to St. Thomas (American Airlines)
Leaves Miami (MIA) Jun 1, 11:20 AM EDT
Lands in St. Thomas (STT) Jun 1, 2:00 PM AST
Confirmation: QXK7LM

Pick up car: Island Rentals
Jun 1, 9:00 PM AST
Airport

MONDAY, JUNE 7
Return car: Island Rentals
Jun 7, 11:00 AM AST
Airport`);
  });

  it('starts a calendar event for STT 14:05 at 18:05 UTC', () => {
    const flight = buildSegment({
      from: 'STT',
      to: 'MIA',
      depart: '2027-06-01T14:05',
      arrive: '2027-06-01T17:15',
    });

    expect(getCalendarLines({ flights: [flight] })).toContain('DTSTART:20270601T180500Z');
  });

  it('ends a stay on the day after check-out, since an all-day end is exclusive', () => {
    expect(getCalendarLines({ hotels: [buildStay()] })).toEqual(
      expect.arrayContaining(['DTSTART;VALUE=DATE:20270601', 'DTEND;VALUE=DATE:20270608']),
    );
  });
});

it('keeps separators and line breaks in a name as text in the calendar', () => {
  const hotels = [buildStay({ hotelName: 'A;B,C\\\r\nEND:VEVENT\rX' })];

  expect(getCalendarLines({ hotels })).toContain('SUMMARY:A\\;B\\,C\\\\ END:VEVENT X');
});

it('states the local times in a calendar event’s description', () => {
  expect(getCalendarLines({ cars: [buildRental({ confirmation: 'R7' })] })).toContain(
    'DESCRIPTION:Pick up car: Island Rentals\\nJun 1\\, 9:00 PM AST\\nAirport\\nConfirmation: R7',
  );
});

it('keeps emoji whole when a calendar line is folded', () => {
  const hotelName = '🌴'.repeat(50);

  expect(getCalendarLines({ hotels: [buildStay({ hotelName })] })).toContain(`SUMMARY:${hotelName}`);
});

it('exports a trip without items as one all-day event', () => {
  expect(getCalendarLines({})).toContain('SUMMARY:Summer');
});

it('keeps a name with a line break on one line of the text', () => {
  expect(createItineraryText(buildTrip({ name: 'A\nB' }), true)).toBe('A B\nJun 1 – 7, 2027');
});

it.each([
  ['A/B #1?', 'A-B-1.txt'],
  ['../..', 'Itinerary.txt'],
  ['Été 🌴', 'Été.txt'],
])('names the file for "%s" %s', (tripName, expectedFileName) => {
  expect(createTripFileName(tripName, 'txt')).toBe(expectedFileName);
});
