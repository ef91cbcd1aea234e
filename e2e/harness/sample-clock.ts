/** Sunday, 1:12 PM in St. Thomas. The API is frozen at this instant, and the browser's clock starts from it. */
export const SAMPLE_CLOCK = '2027-01-10T17:12:00Z';

/**
 * A second API is frozen at this instant, so that a flow can observe movement without waiting for it.
 * Both instants must lie in the same 5-minute step, to which the sample timetable is anchored.
 */
export const LATER_SAMPLE_CLOCK = '2027-01-10T17:14:00Z';
