import fc from 'fast-check';

import { ProviderError } from '../src/providers/provider-error';
import { COMPLETE_RESPONSES } from './support/complete-responses';
import { respondWithJson, setUpProviderServer } from './support/provider-server';
import { createAdapters, type RequestName, REQUESTS } from './support/test-adapters';

const upstream = setUpProviderServer();
const PROPERTY_TIMEOUT_MS = 60_000;

const FLIGHT_FALLBACKS = {
  id: ['AA778--STT-2027-01-10', 'AA778-MIA--2027-01-10', 'AA778---2027-01-10'],
  airportCode: [''],
  otherCode: [''],
  city: ['Unknown'],
  otherCity: ['Unknown'],
  hasLiveData: [false],
};

/** By field name, the values that an adapter derives from other fields when the preferred one is missing. */
const FALLBACKS: Partial<Record<RequestName, Record<string, unknown[]>>> = {
  board: { ...FLIGHT_FALLBACKS, scheduled: ['2027-01-10T18:05:00.000Z'] },
  lookup: FLIGHT_FALLBACKS,
  warnings: {
    severity: ['unknown'],
    description: ['Storm tonight', 'Tropical Storm Warning'],
    endsAt: ['2027-01-10T21:00:00-04:00'],
  },
  hotels: { address: ['1 Bay Road', 'Red Hook'] },
  push: { status: ['rejected'] },
};

/** Generates copies of `value` in which each field, at any depth, is sometimes absent or null. */
function createIncompleteArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(value)) return fc.tuple(...value.map(createIncompleteArbitrary));
  if (typeof value !== 'object' || value === null) return fc.constant(value);
  const fields = Object.entries(value).map(([name, fieldValue]) => [
    name,
    fc.oneof(
      { arbitrary: createIncompleteArbitrary(fieldValue), weight: 8 },
      { arbitrary: fc.constantFrom(undefined, null), weight: 1 },
    ),
  ]);
  return fc.record(Object.fromEntries(fields));
}

/** Returns each defined primitive in `value` with its dotted path. */
function listLeaves(value: unknown, path = ''): [string, unknown][] {
  if (value === undefined) return [];
  if (typeof value !== 'object' || value === null) return [[path, value]];
  return Object.entries(value).flatMap(([name, fieldValue]) => listLeaves(fieldValue, `${path}.${name}`));
}

function sendRequest(name: RequestName, responseBody: unknown): Promise<unknown> {
  upstream.respond = respondWithJson(responseBody);
  return REQUESTS[name](createAdapters(upstream));
}

function ignoreProviderError(error: unknown): undefined {
  if (!(error instanceof ProviderError)) throw error;
}

it.each(Object.keys(REQUESTS) as RequestName[])(
  'reads the %s response with missing fields without a crash or a wrong value',
  async (name) => {
    const completeValues = new Map(listLeaves(await sendRequest(name, COMPLETE_RESPONSES[name])));
    expect(completeValues.size).toBeGreaterThan(0);

    function isExpected([path, value]: [string, unknown]): boolean {
      const fallbacks = FALLBACKS[name]?.[path.slice(path.lastIndexOf('.') + 1)] ?? [];
      return value === completeValues.get(path) || fallbacks.includes(value);
    }

    await fc.assert(
      fc.asyncProperty(createIncompleteArbitrary(COMPLETE_RESPONSES[name]), async (responseBody) => {
        const result = await sendRequest(name, responseBody).catch(ignoreProviderError);

        expect(listLeaves(result).filter((leaf) => !isExpected(leaf))).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);
