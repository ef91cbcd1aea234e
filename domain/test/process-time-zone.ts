import { runInThisContext } from 'node:vm';

/** What `getTimezoneOffset` returns in each zone on 2027-06-01. */
const OFFSETS_BY_TIME_ZONE: Record<string, number> = {
  'America/St_Thomas': 240,
  'America/Los_Angeles': 420,
  'Pacific/Kiritimati': -840,
  'America/New_York': 240,
  'Asia/Tokyo': -540,
  'Europe/London': -60,
};

/** The home zone, and one far to each side of it. */
export const DEVICE_TIME_ZONES = ['America/St_Thomas', 'America/Los_Angeles', 'Pacific/Kiritimati'];

/** Puts the process in a zone of `OFFSETS_BY_TIME_ZONE` for the enclosing `describe` block. */
export function setProcessTimeZone(timeZone: string) {
  // Jest gives a test a copy of `process.env`. Only an assignment to the original changes the zone of `Date`.
  const environment = runInThisContext('process.env') as Record<string, string | undefined>;
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
    const offsetMinutes = new Date('2027-06-01T00:00:00Z').getTimezoneOffset();
    if (offsetMinutes !== OFFSETS_BY_TIME_ZONE[timeZone]) {
      throw new Error(`TZ had no effect (timeZone=${timeZone}, offsetMinutes=${offsetMinutes})`);
    }
  });

  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
