import { runInThisContext } from 'node:vm';

/** Each zone with what `getTimezoneOffset` returns there on 2027-06-01. */
const OFFSETS_BY_TIME_ZONE = {
  'America/St_Thomas': 240,
  'America/Los_Angeles': 420,
  'Pacific/Kiritimati': -840,
};

/** Runs `defineTests` with the process in St. Thomas, Los Angeles and Kiritimati in turn. */
export function describeInEachTimeZone(defineTests: (timeZone: string) => void) {
  // Jest gives a test a copy of `process.env`. Only an assignment to the original changes the zone of `Date`.
  const environment = runInThisContext('process.env') as Record<string, string | undefined>;
  const originalTimeZone = environment.TZ;

  describe.each(Object.entries(OFFSETS_BY_TIME_ZONE))('with the device in %s', (timeZone, offsetMinutes) => {
    beforeAll(() => {
      environment.TZ = timeZone;
      const actualOffsetMinutes = new Date('2027-06-01T00:00:00Z').getTimezoneOffset();
      if (actualOffsetMinutes !== offsetMinutes) {
        throw new Error(`TZ had no effect (timeZone=${timeZone}, offsetMinutes=${actualOffsetMinutes})`);
      }
    });

    afterAll(() => {
      if (originalTimeZone === undefined) delete environment.TZ;
      else environment.TZ = originalTimeZone;
    });

    defineTests(timeZone);
  });
}
