import { addRecentCurrencies, getDefaultPair, replaceCurrency } from './currency-pair';

it.each([
  ['CAD', 'CAD'],
  ['USD', 'EUR'],
])('with home currency %s, defaults to USD and %s', (homeCurrency, targetCurrency) => {
  expect(getDefaultPair(homeCurrency)).toEqual({ sourceCurrency: 'USD', targetCurrency });
});

it('swaps the pair when one side is set to the currency of the other', () => {
  const pair = { sourceCurrency: 'USD', targetCurrency: 'EUR' };

  expect(replaceCurrency(pair, 'sourceCurrency', 'EUR')).toEqual({
    sourceCurrency: 'EUR',
    targetCurrency: 'USD',
  });
});

it('keeps the five most recent distinct currencies', () => {
  const recentCodes = addRecentCurrencies(['EUR', 'USD', 'CAD', 'GBP', 'CHF'], ['JPY', 'USD']);

  expect(recentCodes).toEqual(['JPY', 'USD', 'EUR', 'CAD', 'GBP']);
});
