import { createIndexKey, searchRows } from './search-index';

const CITIES = ['San Juan', 'Santo Domingo', 'St. Thomas', 'Busan'];

function searchCities(searchText: string, limit = 10): string[] {
  return searchRows(CITIES, { searchText, limit, getIndexKey: (city) => createIndexKey([city]) });
}

describe('createIndexKey', () => {
  it('lists each word once', () => {
    expect(createIndexKey(['Miami', '', 'Miami International'])).toBe(' miami international');
  });
});

describe('searchRows', () => {
  it('matches the start of a word only', () => {
    expect(searchCities('san')).toEqual(['San Juan', 'Santo Domingo']);
  });

  it('requires every word, in any order', () => {
    expect(searchCities('ju san')).toEqual(['San Juan']);
  });

  it('matches "St." while "saint" is partly typed', () => {
    expect(searchCities('sain')).toEqual(['St. Thomas']);
  });

  it('stops at the limit', () => {
    expect(searchCities('s', 1)).toEqual(['San Juan']);
  });

  it('matches every row when the text is blank', () => {
    expect(searchCities('  ')).toEqual(['San Juan', 'Santo Domingo', 'St. Thomas', 'Busan']);
  });
});
