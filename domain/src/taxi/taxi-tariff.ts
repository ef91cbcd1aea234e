import { z } from 'zod';

import { createIndexKey, searchRows } from '../text';
import { localDateSchema } from '../time';
import tariffJson from './taxi-tariff.json';

const wholeDollarsSchema = z.int().positive();

const taxiDestinationSchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().min(1),
  /** For a passenger who travels alone. */
  singleFareUsd: wholeDollarsSchema,
  /** For each passenger in a party of two or more. */
  groupFareUsd: wholeDollarsSchema,
});

const taxiTariffSchema = z.strictObject({
  effectiveDate: localDateSchema,
  bagFeeUsd: wholeDollarsSchema,
  maxOversizeItemFeeUsd: wholeDollarsSchema,
  /** Per passenger, from 00:00 to 06:00. */
  nightSurchargeUsd: wholeDollarsSchema,
  waitingFeePerMinuteUsd: wholeDollarsSchema,
  freeWaitingMinutes: z.int().positive(),
  destinations: z.array(taxiDestinationSchema),
});

export type TaxiDestination = z.infer<typeof taxiDestinationSchema>;

/** The Taxicab Commission's fares from the airport, with destinations in alphabetical order. */
export const TAXI_TARIFF = taxiTariffSchema.parse(tariffJson);

export function getTaxiDestination(destinationId: string): TaxiDestination {
  const destination = TAXI_TARIFF.destinations.find(({ id }) => id === destinationId);
  if (!destination) throw new Error(`Unknown taxi destination (destinationId=${destinationId})`);
  return destination;
}

export function searchTaxiDestinations(searchText: string): TaxiDestination[] {
  return searchRows(TAXI_TARIFF.destinations, {
    searchText,
    limit: Infinity,
    getIndexKey: ({ name }) => createIndexKey([name]),
  });
}
