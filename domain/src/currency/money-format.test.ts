import { formatMoney, formatUnitRate } from './money-format';

it.each([
  [90, 'EUR', '€90.00'],
  [1496, 'JPY', '¥1,496'],
  [1234567.5, 'CAD', 'CA$1,234,567.50'],
  [12, 'CHF', 'CHF\u00a012.00'],
])('formats %d %s as %j', (amount, currencyCode, expectedText) => {
  expect(formatMoney(amount, currencyCode)).toBe(expectedText);
});

it('groups with points when the decimal separator is a comma', () => {
  expect(formatMoney(1234.5, 'EUR', { decimalSeparator: ',' })).toBe('€1.234,50');
});

it.each([
  [0.9, '0.9000'],
  [149.56, '149.56'],
  [1 / 149.56, '0.006686'],
])('formats the unit rate %d as %j', (unitRate, expectedText) => {
  expect(formatUnitRate(unitRate, '.')).toBe(expectedText);
});
