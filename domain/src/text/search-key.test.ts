import { createSearchKey } from './search-key';

describe('createSearchKey', () => {
  it.each([
    ['Saint Thomas', 'st thomas'],
    [' ST.  Thomas ', 'st thomas'],
    ['São Paulo', 'sao paulo'],
    ['Tromsø', 'tromso'],
    ['Łódź', 'lodz'],
    ['İzmir', 'izmir'],
    ["O'Hare", 'ohare'],
    ['St. John’s', 'st johns'],
    ['Port-au-Prince', 'port au prince'],
    ['Toussaint', 'toussaint'],
    ['東京', '東京'],
    ['(*)', ''],
  ])('reduces %j to %j', (text, expected) => {
    expect(createSearchKey(text)).toBe(expected);
  });
});
