import fc from 'fast-check';

import { parseAmount, validateAmount } from './amount-parser';

describe.each(['.', ','] as const)('on a device with decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1\u202f234,56', 1234.56],
    ['1’234.50', 1234.5],
    ['1,23,456.78', 123456.78],
    ['1.234.567', 1234567],
    ['0,125', 0.125],
    ['$ 20', 20],
    ['US$20', 20],
    ['20 €', 20],
    ['usd 20', 20],
    ['$20 USD', 20],
    ['\u200e 20\n', 20],
    ['２０', 20],
    ['١٢٫٥', 12.5],
    ['12.', 12],
    [',5', 0.5],
    ['0', 0],
    ['1000000000', 1_000_000_000],
  ])('parses %j as %d', (text, expectedAmount) => {
    expect(parseAmount(text, decimalSeparator)).toBe(expectedAmount);
  });

  it.each([
    ['', 'empty'],
    ['.', 'empty'],
    ['-5', 'negative'],
    ['$−5', 'negative'],
    ['-$5', 'negative'],
    ['1e3', 'invalidCharacter'],
    ['20k', 'invalidCharacter'],
    ['5 mil', 'invalidCharacter'],
    ['50¢', 'invalidCharacter'],
    ['1.2.3', 'misplacedSeparator'],
    ['12,34.5', 'misplacedSeparator'],
    ['12 50', 'misplacedSeparator'],
    ['1000000001', 'tooLarge'],
    ['1000000000.01', 'tooLarge'],
  ])('rejects %j with error "%s"', (text, expectedError) => {
    expect(validateAmount(text, decimalSeparator)).toEqual({ amount: null, error: expectedError });
  });
});

it.each([
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1.234', '.', 1.234],
  ['1.234', ',', 1234],
] as const)('parses the ambiguous %j with device separator "%s" as %d', (text, separator, expectedAmount) => {
  expect(parseAmount(text, separator)).toBe(expectedAmount);
});

it.each([
  ['1000,000', '.'],
  ['1000.000', ','],
] as const)('rejects %j with device separator "%s" instead of reading it as 1000', (text, separator) => {
  expect(validateAmount(text, separator).error).toBe('misplacedSeparator');
});

it('parses any price as Intl formats it in any locale, on either kind of device', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 100_000_000_000 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'sv-SE'),
      fc.constantFrom('USD', 'EUR', 'CAD', 'CHF'),
      fc.constantFrom('.', ','),
      (centCount, locale, currency, decimalSeparator) => {
        const text = (centCount / 100).toLocaleString(locale, { style: 'currency', currency });

        expect(parseAmount(text, decimalSeparator)).toBe(centCount / 100);
      },
    ),
    { seed: 20270110, numRuns: 1000 },
  );
});
