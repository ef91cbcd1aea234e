import { getExtraWords, joinColumns, splitColumns } from './table-row';

it.each([
  ['Miami', [], ''],
  ['São Paulo', [], 'sao'],
  ['Hartsfield-Jackson', [], 'jackson'],
  ['St. Croix', [], 'saint'],
  ['Mumbai', ['Bombay', 'Mumbai'], 'bombay'],
])('stores for %j with aliases %j the extra words %j', (text, aliases, expected) => {
  expect(getExtraWords(text, aliases)).toBe(expected);
});

it('keeps empty columns', () => {
  expect(splitColumns(joinColumns(['SPB', '', 18.3, '']))).toEqual(['SPB', '', '18.3', '']);
});

it('rejects a column that contains the separator', () => {
  expect(() => joinColumns(['A|B'])).toThrow('value=A|B');
});
