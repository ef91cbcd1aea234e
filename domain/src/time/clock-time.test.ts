import { formatClockTime, getClockTimeParts } from './clock-time';

describe('formatClockTime', () => {
  it.each([
    ['2027-01-10T00:10', '12:10 AM'],
    ['2027-01-10T09:05', '9:05 AM'],
    ['2027-01-10T12:40', '12:40 PM'],
    ['2027-01-10T23:59', '11:59 PM'],
  ])('formats %s as %s', (localDateTime, expected) => {
    expect(formatClockTime(localDateTime, false)).toBe(expected);
  });

  it('keeps the leading zero in the 24-hour format', () => {
    expect(formatClockTime('2027-01-10T00:10', true)).toBe('00:10');
  });
});

describe('getClockTimeParts', () => {
  it('separates the digits from the day period', () => {
    expect(getClockTimeParts('2027-01-10T14:12', false)).toEqual({ digits: '2:12', dayPeriod: 'PM' });
  });
});
