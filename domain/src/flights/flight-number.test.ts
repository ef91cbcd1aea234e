import fc from 'fast-check';

import { deriveCallsign, formatFlightNumber, parseFlightNumber } from './flight-number';

const PROPERTY_OPTIONS = { seed: 943, numRuns: 500 };

describe('parseFlightNumber', () => {
  it.each([
    ['AA506', 'AA506'],
    ['aa 0506', 'AA506'],
    ['AAL0506', 'AA506'],
    [' AA–506\n', 'AA506'],
    ['ＡＡ５０６', 'AA506'],
    ['B61234', 'B61234'],
    ['9K 8621', '9K8621'],
    ['BA 12a', 'BA12A'],
  ])('normalizes %j to %s', (text, expected) => {
    expect(parseFlightNumber(text)).toBe(expected);
  });

  it.each(['', 'AA', '943', 'AA0', 'AA12345', 'Miami', 'ZZZ123'])('rejects %j', (text) => {
    expect(parseFlightNumber(text)).toBeNull();
  });

  it('ignores case, separators and leading zeros in any number', () => {
    const property = fc.property(
      fc.stringMatching(/^([A-Z][A-Z0-9]|[0-9][A-Z])$/),
      fc.constantFrom('', ' ', '-', ' 0', '00'),
      fc.integer({ min: 1, max: 9999 }),
      (airlineCode, separator, digits) => {
        expect(parseFlightNumber(`${airlineCode.toLowerCase()}${separator}${digits}`)).toBe(
          `${airlineCode}${digits}`,
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatFlightNumber', () => {
  it.each([
    ['AA943', 'AA 943'],
    ['B61234', 'B6 1234'],
    ['RSI12', 'RSI 12'],
  ])('formats %s as %s', (flightNumber, expected) => {
    expect(formatFlightNumber(flightNumber)).toBe(expected);
  });
});

describe('deriveCallsign', () => {
  it.each([
    ['B61234', 'JBU1234'],
    ['9K 8621', 'KAP8621'],
    ['aa 0506', 'AAL506'],
    ['JL60', 'JAL60'],
    ['LH400', 'DLH400'],
  ])('derives from %j the callsign %s', (flightNumber, expected) => {
    expect(deriveCallsign(flightNumber)).toBe(expected);
  });

  it('returns null for an unknown airline', () => {
    expect(deriveCallsign('ZZ123')).toBeNull();
  });

  it('returns null for text that is not a flight number', () => {
    expect(deriveCallsign('Miami')).toBeNull();
  });
});
