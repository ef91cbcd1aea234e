import { formatAge, formatDuration, getMinutesBetween } from './duration';

describe('getMinutesBetween', () => {
  it('rounds to the nearest minute', () => {
    expect(getMinutesBetween(0, 100_000)).toBe(2);
  });

  it('is negative when the end is earlier', () => {
    expect(getMinutesBetween(420_000, 0)).toBe(-7);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [59, '59 min'],
    [60, '1 h'],
    [173, '2 h 53 min'],
  ])('formats %i minutes as %s', (durationMinutes, expected) => {
    expect(formatDuration(durationMinutes)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [59_999, 'just now'],
    [60_000, '1 min ago'],
    [1_200_000, '20 min ago'],
    [3_600_000, '1 h ago'],
    [172_799_999, '47 h ago'],
    [172_800_000, '2 days ago'],
  ])('formats %i ms as %s', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected);
  });

  it('reads "just now" when the device clock is behind the server', () => {
    expect(formatAge(-90_000)).toBe('just now');
  });
});
