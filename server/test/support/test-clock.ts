import type { Clock } from '../../src/clock';

export const START_INSTANT = '2027-01-10T17:00:00.000Z';

export interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
}

export function createTestClock(startInstant = START_INSTANT): TestClock {
  let nowMs = Date.parse(startInstant);
  return {
    getNowMs: () => nowMs,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
