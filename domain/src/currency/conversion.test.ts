import { convertAmount, getReferenceAmounts } from './conversion';

const rates = { USD: 1, EUR: 0.9, JPY: 149.56, KWD: 0.30745, BSD: 1, DOP: 0 };

it.each([
  ['multiplies by the target rate', 100, 'USD', 'EUR', 90],
  ['divides by the source rate', 90, 'EUR', 'JPY', 14956],
  ['rounds a zero-decimal currency to a whole number', 10, 'USD', 'JPY', 1496],
  ['rounds a three-decimal currency to two decimals', 100, 'USD', 'KWD', 30.75],
  ['rounds a decimal half up where binary arithmetic rounds down', 1.005, 'USD', 'BSD', 1.01],
  ['returns null for a missing rate', 10, 'USD', 'XCD', null],
  ['returns null for a source rate of 0', 10, 'DOP', 'USD', null],
  ['returns null for a target rate of 0', 10, 'USD', 'DOP', null],
])('%s', (_title, amount, sourceCurrency, targetCurrency, expectedAmount) => {
  expect(convertAmount({ amount, sourceCurrency, targetCurrency, rates })).toBe(expectedAmount);
});

it('scales reference amounts to the value of the currency', () => {
  expect(getReferenceAmounts(149.56)).toEqual([100, 500, 2000, 5000, 10000, 20000]);
});
