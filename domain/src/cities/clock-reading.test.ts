import { describeClockOffset, formatClockOffset, getClockReading } from './clock-reading';

function readClock(timeZone: string, instant: string, deviceTimeZone = 'America/St_Thomas') {
  return getClockReading(timeZone, deviceTimeZone, Date.parse(instant));
}

describe('getClockReading', () => {
  it.each([
    ['Asia/Kathmandu', '2027-01-15T17:45'],
    ['America/St_Johns', '2027-01-15T08:30'],
    ['America/Havana', '2027-01-15T08:00'],
  ])('reads %s as %s at 12:00 UTC', (timeZone, expected) => {
    expect(readClock(timeZone, '2027-01-15T12:00:00Z').localDateTime).toBe(expected);
  });

  it.each([
    ['2027-03-27T12:00:00Z', 240],
    ['2027-03-29T12:00:00Z', 300],
  ])('gives London at %s an offset of %i minutes', (instant, expected) => {
    expect(readClock('Europe/London', instant).offsetMinutes).toBe(expected);
  });

  it.each([
    ['Australia/Sydney', '2027-01-10T17:12:00Z', 'Tomorrow'],
    ['Europe/London', '2027-01-10T17:12:00Z', 'Today'],
    ['America/Los_Angeles', '2027-01-10T05:00:00Z', 'Yesterday'],
  ])('labels %s at %s as %s', (timeZone, instant, expected) => {
    expect(readClock(timeZone, instant).dayLabel).toBe(expected);
  });

  it('labels a city that is two dates ahead with its date', () => {
    expect(readClock('Pacific/Kiritimati', '2027-01-15T10:30:00Z', 'Pacific/Pago_Pago').dayLabel).toBe(
      'Sat, Jan 16',
    );
  });

  it.each([
    ['05:59', false],
    ['06:00', true],
    ['17:59', true],
    ['18:00', false],
  ])('at %s sets isDaytime to %s', (time, expected) => {
    expect(readClock('Europe/London', `2027-01-15T${time}:00Z`).isDaytime).toBe(expected);
  });
});

describe.each([
  [585, '+9 h 45 min', '9 hours 45 minutes ahead'],
  [30, '+30 min', '30 minutes ahead'],
  [-60, '−1 h', '1 hour behind'],
  [0, 'Same time', 'same time'],
])('an offset of %i minutes', (offsetMinutes, expectedText, expectedDescription) => {
  it(`is formatted as "${expectedText}"`, () => {
    expect(formatClockOffset(offsetMinutes)).toBe(expectedText);
  });

  it(`is described as "${expectedDescription}"`, () => {
    expect(describeClockOffset(offsetMinutes)).toBe(expectedDescription);
  });
});
