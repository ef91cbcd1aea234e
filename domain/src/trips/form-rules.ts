/** Rules that several editors share. Form values are strings, and an empty string means "not entered". */
import { z } from 'zod';

import { convertToEpochMs, doesLocalDateTimeExist } from '../time';
import { MAX_CONFIRMATION_LENGTH } from './trip-schemas';

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const confirmationFieldSchema = createTextSchema(MAX_CONFIRMATION_LENGTH);

interface ZonedTimeFields {
  date: string;
  time: string;
  timeZone: string;
}

/** Returns the instant that the fields name, or undefined while one of them is empty. */
function getFieldsEpochMs({ date, time, timeZone }: ZonedTimeFields): number | undefined {
  return date && time && timeZone ? convertToEpochMs(`${date}T${time}`, timeZone) : undefined;
}

interface Interval {
  start: ZonedTimeFields & { errorField: string };
  end: ZonedTimeFields & { errorField: string };
  orderMessage: string;
}

/** Reports a time that a DST transition skips, or an end that is not after the start. */
export function validateInterval({ start, end, orderMessage }: Interval, context: z.RefinementCtx): void {
  const skippedEndpoints = [start, end].filter(
    ({ date, time, timeZone }) =>
      date && time && timeZone && !doesLocalDateTimeExist(`${date}T${time}`, timeZone),
  );
  for (const { errorField } of skippedEndpoints) {
    const message = 'Clocks skip this time for daylight saving. Choose another.';
    context.addIssue({ code: 'custom', path: [errorField], message });
  }

  const startMs = getFieldsEpochMs(start);
  const endMs = getFieldsEpochMs(end);
  if (skippedEndpoints.length === 0 && startMs !== undefined && endMs !== undefined && endMs <= startMs) {
    context.addIssue({ code: 'custom', path: [end.errorField], message: orderMessage });
  }
}
