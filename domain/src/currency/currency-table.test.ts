import { listCurrencies, searchCurrencies } from './currency-table';

it.each([
  ['eur', 'EUR'],
  ['PEN', 'PEN'],
  ['yen', 'JPY'],
  ['dollar', 'USD'],
  ['india', 'INR'],
  ['Germany', 'EUR'],
  ['canada dollar', 'CAD'],
  ['curacao', 'XCG'],
  ['st lucia', 'XCD'],
  ['england', 'GBP'],
])('ranks first for %j the currency %s', (searchText, expectedCode) => {
  expect(searchCurrencies(searchText)[0]?.currency.code).toBe(expectedCode);
});

it('names the country that matched', () => {
  expect(searchCurrencies('bulgaria')).toMatchObject([
    { currency: { code: 'EUR' }, countryName: 'Bulgaria' },
  ]);
});

it.each(['ANG', 'XAU', 'USN'])('omits %s, which no country pays with', (code) => {
  expect(listCurrencies().map((currency) => currency.code)).not.toContain(code);
});

it('lists currencies by name', () => {
  expect(
    listCurrencies()
      .slice(0, 3)
      .map((currency) => currency.code),
  ).toEqual(['AFN', 'ALL', 'DZD']);
});
