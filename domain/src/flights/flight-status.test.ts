import { buildFlight, buildLeg } from '../../test/builders';
import {
  canLegBeMoving,
  getDelayMinutes,
  getDisplayStatus,
  getLegProgress,
  isDataRecent,
  isDepartureDelayed,
} from './flight-status';

describe('getDelayMinutes', () => {
  it('prefers the actual time to the estimate', () => {
    expect(
      getDelayMinutes(buildFlight({ estimated: '2027-01-10T18:12:00Z', actualTime: '2027-01-10T17:23:00Z' })),
    ).toBe(-7);
  });

  it('is 0 without a schedule', () => {
    expect(getDelayMinutes({ estimated: '2027-01-10T18:12:00Z' })).toBe(0);
  });
});

describe('getDisplayStatus', () => {
  it('keeps "scheduled" at a delay of exactly 15 minutes', () => {
    expect(getDisplayStatus(buildFlight({ estimated: '2027-01-10T17:45:00Z' }))).toBe('scheduled');
  });

  it('returns "delayed" at 16 minutes', () => {
    expect(getDisplayStatus(buildFlight({ estimated: '2027-01-10T17:46:00Z' }))).toBe('delayed');
  });

  it.each(['boarding', 'departed', 'landed', 'cancelled', 'diverted'] as const)(
    'keeps "%s" on a late flight',
    (status) => {
      expect(getDisplayStatus(buildFlight({ status, estimated: '2027-01-10T19:00:00Z' }))).toBe(status);
    },
  );
});

describe('isDepartureDelayed', () => {
  const scheduled = '2027-01-10T14:50:00Z';

  it('counts an estimate 20 minutes late', () => {
    expect(isDepartureDelayed({ scheduled, estimated: '2027-01-10T15:10:00Z' })).toBe(true);
  });

  it('does not count a takeoff 20 minutes after the schedule', () => {
    expect(isDepartureDelayed({ scheduled, actualTime: '2027-01-10T15:10:00Z' })).toBe(false);
  });

  it('counts a takeoff 31 minutes after the schedule', () => {
    expect(isDepartureDelayed({ scheduled, actualTime: '2027-01-10T15:21:00Z' })).toBe(true);
  });
});

describe('isDataRecent', () => {
  it.each([
    ['2027-01-10T15:09:59Z', true],
    ['2027-01-10T15:10:00Z', false],
  ])('for data from 15:00 at %s is %s', (now, expected) => {
    expect(isDataRecent('2027-01-10T15:00:00Z', Date.parse(now))).toBe(expected);
  });
});

describe('canLegBeMoving', () => {
  it.each([
    ['before departure', '2027-01-10T14:49:00Z', false],
    ['from the scheduled departure', '2027-01-10T14:50:00Z', true],
    ['until 2 hours after the arrival time', '2027-01-10T19:30:00Z', true],
    ['later than that', '2027-01-10T19:31:00Z', false],
    ['three weeks ahead, while the same number is airborne', '2026-12-20T16:00:00Z', false],
  ])('%s (%s) is %s', (_description, now, expected) => {
    expect(canLegBeMoving(buildLeg(), Date.parse(now))).toBe(expected);
  });

  it.each(['landed', 'cancelled'] as const)('is false for a %s leg', (status) => {
    expect(canLegBeMoving(buildLeg({ status }), Date.parse('2027-01-10T16:00:00Z'))).toBe(false);
  });

  it('is true for a leg that departed early', () => {
    expect(canLegBeMoving(buildLeg({ status: 'departed' }), Date.parse('2027-01-10T14:45:00Z'))).toBe(true);
  });

  it('allows for a six-hour departure delay with no arrival estimate', () => {
    const leg = buildLeg({ status: 'departed', origin: { actualTime: '2027-01-10T20:50:00Z' } });

    expect(canLegBeMoving(leg, Date.parse('2027-01-10T23:00:00Z'))).toBe(true);
  });

  it('is false when the leg has no times', () => {
    const leg = buildLeg({ origin: { scheduled: undefined }, destination: { scheduled: undefined } });

    expect(canLegBeMoving(leg, Date.parse('2027-01-10T16:00:00Z'))).toBe(false);
  });
});

describe('getLegProgress', () => {
  it.each([
    ['scheduled', 0],
    ['departed', 0.25],
    ['landed', 1],
  ] as const)('of a %s leg, 40 of 160 minutes in, is %d', (status, expected) => {
    expect(getLegProgress(buildLeg({ status }), Date.parse('2027-01-10T15:30:00Z'))).toBe(expected);
  });

  it('stays below 1 while an overdue leg has not landed', () => {
    expect(getLegProgress(buildLeg({ status: 'departed' }), Date.parse('2027-01-10T18:00:00Z'))).toBe(0.98);
  });
});
