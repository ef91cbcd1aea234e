import { calculateTaxiFare, formatPassengerFares, type TaxiRide } from './taxi-fare';
import { getTaxiDestination, searchTaxiDestinations, TAXI_TARIFF } from './taxi-tariff';

function calculateRedHookFare(ride: Partial<TaxiRide>) {
  const destination = getTaxiDestination('red-hook');
  return calculateTaxiFare({ destination, passengerCount: 1, bagCount: 0, isAtNight: false, ...ride });
}

describe('calculateTaxiFare', () => {
  it('charges $63 for three passengers with four bags to Red Hook by day', () => {
    expect(calculateRedHookFare({ passengerCount: 3, bagCount: 4 }).totalUsd).toBe(63);
  });

  it('charges the single fare for one passenger', () => {
    expect(calculateRedHookFare({ passengerCount: 1 }).totalUsd).toBe(23);
  });

  it('charges the group fare from two passengers', () => {
    expect(calculateRedHookFare({ passengerCount: 2 }).totalUsd).toBe(34);
  });

  it('adds the night surcharge per passenger', () => {
    expect(calculateRedHookFare({ passengerCount: 3, isAtNight: true }).totalUsd).toBe(60);
  });
});

it.each([
  ['red-hook', '$23 alone, $17 each for two or more'],
  ['emerald-beach', '$6 each'],
])('formats the fares to %s as "%s"', (destinationId, expected) => {
  expect(formatPassengerFares(getTaxiDestination(destinationId))).toBe(expected);
});

describe('the tariff', () => {
  it('has 24 distinct destination ids', () => {
    expect(new Set(TAXI_TARIFF.destinations.map(({ id }) => id)).size).toBe(24);
  });

  it.each([
    [' saint john ', 'red-hook'],
    ["frenchman's", 'frenchmans-reef'],
    ['RITZ carlton', 'ritz-carlton'],
  ])('matches "%s" to %s', (searchText, expectedId) => {
    expect(searchTaxiDestinations(searchText).map(({ id }) => id)).toEqual([expectedId]);
  });
});
