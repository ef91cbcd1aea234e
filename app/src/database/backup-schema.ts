import { clockCitySchema, MAX_CLOCK_CITY_COUNT } from '@airport/domain/cities';
import { parseFlightId } from '@airport/domain/flights';
import { MAX_PACKING_ITEM_COUNT, packingItemSchema, packingListSchema } from '@airport/domain/packing';
import { instantSchema } from '@airport/domain/time';
import { carRentalSchema, flightSegmentSchema, hotelStaySchema, tripSchema } from '@airport/domain/trips';
import { z } from 'zod';

import { currencyPreferencesSchema } from './currency-repository';
import { settingsSchema } from './settings-repository';

export const storedSettingsSchema = settingsSchema.partial().extend(currencyPreferencesSchema.shape);

const followedFlightSchema = z.object({
  flightId: z.string().refine(parseFlightId, 'Expected a flight id'),
  createdAt: instantSchema,
});

/** Everything that the user has created or chosen. Every table is required, so that a lost one is never read as empty. */
export const userDataSchema = z.object({
  settings: storedSettingsSchema,
  trips: z.array(tripSchema),
  flightSegments: z.array(flightSegmentSchema),
  hotelStays: z.array(hotelStaySchema),
  carRentals: z.array(carRentalSchema),
  packingLists: z.array(packingListSchema),
  packingItems: z.array(packingItemSchema),
  clockCities: z.array(clockCitySchema),
  followedFlights: z.array(followedFlightSchema),
});

export type UserData = z.infer<typeof userDataSchema>;
export type UserTableName = Exclude<keyof UserData, 'settings'>;

export interface ConstraintViolation {
  kind: 'duplicateId' | 'missingTrip' | 'missingList' | 'tooManyItems' | 'tooManyCities';
  tableName: UserTableName;
  rowIndex: number;
}

const TRIP_CHILD_TABLE_NAMES = ['flightSegments', 'hotelStays', 'carRentals', 'packingLists'] as const;
const ID_TABLE_NAMES = ['trips', ...TRIP_CHILD_TABLE_NAMES, 'packingItems', 'clockCities'] as const;

/** Returns the index at which a value first occurs more than `maxCount` times, or -1. */
function findExcessIndex(values: string[], maxCount: number): number {
  const countsByValue = new Map<string, number>();
  return values.findIndex((value) => {
    const count = (countsByValue.get(value) ?? 0) + 1;
    countsByValue.set(value, count);
    return count > maxCount;
  });
}

/** Checks the rules that span rows: unique ids, references and count limits. */
export function findConstraintViolation(data: UserData): ConstraintViolation | undefined {
  const tripIds = new Set(data.trips.map((trip) => trip.id));
  const listIds = new Set(data.packingLists.map((list) => list.id));
  const itemListIds = data.packingItems.map((item) => item.listId);
  const followedFlightIds = data.followedFlights.map((flight) => flight.flightId);

  // A `rowIndex` of -1 means that the rule holds.
  const results: ConstraintViolation[] = [
    ...ID_TABLE_NAMES.map((tableName) => {
      const ids = data[tableName].map((row) => row.id);
      return { kind: 'duplicateId' as const, tableName, rowIndex: findExcessIndex(ids, 1) };
    }),
    { kind: 'duplicateId', tableName: 'followedFlights', rowIndex: findExcessIndex(followedFlightIds, 1) },
    ...TRIP_CHILD_TABLE_NAMES.map((tableName) => {
      const rowIndex = data[tableName].findIndex(({ tripId }) => tripId !== null && !tripIds.has(tripId));
      return { kind: 'missingTrip' as const, tableName, rowIndex };
    }),
    {
      kind: 'missingList',
      tableName: 'packingItems',
      rowIndex: itemListIds.findIndex((id) => !listIds.has(id)),
    },
    {
      kind: 'tooManyItems',
      tableName: 'packingItems',
      rowIndex: findExcessIndex(itemListIds, MAX_PACKING_ITEM_COUNT),
    },
    {
      kind: 'tooManyCities',
      tableName: 'clockCities',
      rowIndex: data.clockCities.length > MAX_CLOCK_CITY_COUNT ? MAX_CLOCK_CITY_COUNT : -1,
    },
  ];
  return results.find(({ rowIndex }) => rowIndex !== -1);
}
