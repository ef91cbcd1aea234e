import { addDays, formatDate, formatDayHeading, getDaysBetween } from './local-date';

describe('addDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i to %s', (localDate, dayCount, expected) => {
    expect(addDays(localDate, dayCount)).toBe(expected);
  });
});

describe('getDaysBetween', () => {
  it('counts whole days across a DST change', () => {
    expect(getDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('is negative when the end is earlier', () => {
    expect(getDaysBetween('2027-01-10', '2027-01-07')).toBe(-3);
  });
});

describe('formatDate', () => {
  it('includes the weekday by default', () => {
    expect(formatDate('2027-06-01')).toBe('Tue, Jun 1');
  });

  it('applies a named format', () => {
    expect(formatDate('2027-06-01', 'monthDayYear')).toBe('Jun 1, 2027');
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-09', 'Yesterday · Sat, Jan 9'],
    ['2027-01-10', 'Today · Sun, Jan 10'],
    ['2027-01-11', 'Tomorrow · Mon, Jan 11'],
    ['2027-01-12', 'Tue, Jan 12'],
  ])('formats %s as %s on January 10', (localDate, expected) => {
    expect(formatDayHeading(localDate, '2027-01-10')).toBe(expected);
  });
});
