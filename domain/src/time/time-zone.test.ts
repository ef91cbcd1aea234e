import {
  convertToEpochMs,
  convertToLocalDate,
  convertToLocalDateTime,
  doesLocalDateTimeExist,
  getTimeZoneAbbreviation,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from './time-zone';

const JANUARY_MS = Date.parse('2027-01-15T12:00:00Z');
const JULY_MS = Date.parse('2027-07-15T12:00:00Z');

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['America/St_Thomas', -240, -240],
    ['America/New_York', -300, -240],
    ['America/St_Johns', -210, -150],
    ['Europe/London', 0, 60],
    ['Asia/Kathmandu', 345, 345],
    ['Australia/Lord_Howe', 660, 630],
    ['Pacific/Kiritimati', 840, 840],
  ])('gives %s %i in January and %i in July', (timeZone, januaryOffset, julyOffset) => {
    expect(getUtcOffsetMinutes(timeZone, JANUARY_MS)).toBe(januaryOffset);
    expect(getUtcOffsetMinutes(timeZone, JULY_MS)).toBe(julyOffset);
  });

  it('applies DST until 2040', () => {
    expect(getUtcOffsetMinutes('America/New_York', Date.parse('2040-07-15T12:00:00Z'))).toBe(-240);
  });

  it('names an unknown zone in its error', () => {
    expect(() => getUtcOffsetMinutes('Mars/Olympus', JANUARY_MS)).toThrow('timeZone=Mars/Olympus');
  });
});

describe('isKnownTimeZone', () => {
  it.each(['Asia/Calcutta', 'America/Virgin', 'UTC'])('accepts the alias %s', (timeZone) => {
    expect(isKnownTimeZone(timeZone)).toBe(true);
  });

  it.each(['', 'Asia/ Bangkok', 'constructor'])('rejects %j', (timeZone) => {
    expect(isKnownTimeZone(timeZone)).toBe(false);
  });
});

describe('getTimeZoneAbbreviation', () => {
  it.each([
    ['America/St_Thomas', 'AST'],
    ['America/Sao_Paulo', 'UTC-3'],
    ['Asia/Kathmandu', 'UTC+5:45'],
    ['Pacific/Kiritimati', 'UTC+14'],
    ['Pacific/Chatham', 'UTC+13:45'],
  ])('abbreviates %s as %s', (timeZone, expected) => {
    expect(getTimeZoneAbbreviation(timeZone, JANUARY_MS)).toBe(expected);
  });
});

describe('convertToEpochMs', () => {
  it('reads the time in the given zone', () => {
    expect(convertToEpochMs('2027-06-01T17:00', 'Asia/Tokyo')).toBe(Date.parse('2027-06-01T08:00:00Z'));
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(convertToEpochMs('2027-11-07T01:30', 'America/New_York')).toBe(Date.parse('2027-11-07T05:30:00Z'));
  });

  it('moves a skipped time forward', () => {
    expect(convertToEpochMs('2027-03-14T02:30', 'America/New_York')).toBe(Date.parse('2027-03-14T07:30:00Z'));
  });
});

describe('convertToLocalDateTime', () => {
  it.each([
    ['Asia/Kathmandu', '2027-01-15T17:45'],
    ['America/St_Johns', '2027-01-15T08:30'],
    ['America/Havana', '2027-01-15T08:00'],
  ])('shows 12:00 UTC in %s as %s', (timeZone, expected) => {
    expect(convertToLocalDateTime(JANUARY_MS, timeZone)).toBe(expected);
  });
});

describe('convertToLocalDate', () => {
  it('keeps the local date after midnight UTC', () => {
    expect(convertToLocalDate(Date.parse('2027-01-11T02:00:00Z'), 'America/St_Thomas')).toBe('2027-01-10');
  });
});

describe('doesLocalDateTimeExist', () => {
  it('rejects a time that DST skips', () => {
    expect(doesLocalDateTimeExist('2027-03-14T02:30', 'America/New_York')).toBe(false);
  });

  it('accepts the same time in a zone without DST', () => {
    expect(doesLocalDateTimeExist('2027-03-14T02:30', 'America/St_Thomas')).toBe(true);
  });
});
