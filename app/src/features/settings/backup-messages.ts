import { MAX_CLOCK_CITY_COUNT } from '@airport/domain/cities';
import { MAX_PACKING_ITEM_COUNT } from '@airport/domain/packing';
import type { z } from 'zod';

import type { ConstraintViolation, UserData, UserTableName } from '../../database/backup-schema';

export const REJECTION_MESSAGES = {
  tooLarge: 'The file is larger than 10 MB, the limit for a backup.',
  empty: 'The file is empty.',
  unreadable: 'The file couldn’t be read as text. Choose the .json file that this app made.',
  foreign: 'This file isn’t a backup from this app. Choose the .json file that this app made.',
  encoding: 'The backup was saved in another text encoding. Use the original, or save it as UTF-8.',
  malformed: 'The backup is damaged: it’s cut off or was edited.',
  newer: 'This backup is from a newer version of the app. Update the app, then try again.',
};

const ROW_NOUNS: Record<UserTableName, string> = {
  trips: 'trip',
  flightSegments: 'flight',
  hotelStays: 'hotel stay',
  carRentals: 'car rental',
  packingLists: 'packing list',
  packingItems: 'packing item',
  clockCities: 'city',
  followedFlights: 'followed flight',
};

const VIOLATION_TEXTS: Record<ConstraintViolation['kind'], string> = {
  duplicateId: 'appears twice',
  missingTrip: 'belongs to a trip that isn’t in it',
  missingList: 'belongs to a list that isn’t in it',
  tooManyItems: `is over the limit of ${MAX_PACKING_ITEM_COUNT} items in a list`,
  tooManyCities: `is over the limit of ${MAX_CLOCK_CITY_COUNT} cities`,
};

function describeRow(tableName: UserTableName, rowIndex: number): string {
  return `${ROW_NOUNS[tableName]} number ${rowIndex + 1}`;
}

export function describeViolation({ kind, tableName, rowIndex }: ConstraintViolation): string {
  return `The backup is damaged: ${describeRow(tableName, rowIndex)} ${VIOLATION_TEXTS[kind]}.`;
}

/** Describes the first issue, whose path is like `['trips', 0, 'endDate']` or `['settings', 'use24h']`. */
export function describeSchemaError({ issues: [issue] }: z.ZodError): string {
  const path = issue?.path ?? [];
  const [tableName, rowIndex, fieldName] = path;
  const isRowField = typeof rowIndex === 'number' && fieldName !== undefined;
  const subject = isRowField
    ? `“${String(fieldName)}” of ${describeRow(tableName as UserTableName, rowIndex)}`
    : `“${path.join('.')}”`;
  const isDateIssue = issue?.code === 'invalid_format' && ['date', 'datetime'].includes(issue.format);
  const problem = isDateIssue ? 'isn’t in ISO 8601 date format' : 'is missing or not valid';
  return `The backup is damaged: ${subject} ${problem}.`;
}

function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string[] {
  return count === 0 ? [] : [`${count}\u00a0${count === 1 ? singularNoun : pluralNoun}`];
}

/** Returns "2 trips, 1 packing list, 3 cities", with a no-break space after each number. */
export function summarizeUserData(data: UserData): string {
  const countTexts = [
    ...formatCount(data.trips.length, 'trip'),
    ...formatCount(data.packingLists.length, 'packing list'),
    ...formatCount(data.clockCities.length, 'city', 'cities'),
    ...formatCount(data.followedFlights.length, 'followed flight'),
  ];
  return countTexts.join(', ') || 'no trips, lists or cities';
}
