import { parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrate-database';
import { setUpEmptyDatabase } from './support/test-database';

const databaseUrl = setUpEmptyDatabase();
const REQUIRED_VARIABLES = { DATABASE_URL: 'postgresql://localhost/airport', AERODATABOX_API_KEY: 'key' };

it('migrates when several instances start at once', async () => {
  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

it('needs only the database URL and the flight key', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    BOARD_TTL_SECONDS: 60,
  });
});

it('names every invalid variable', () => {
  expect(() => parseConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL.*PORT.*AERODATABOX_API_KEY/);
});

it.each([
  ['true', true],
  ['false', false],
  ['10.0.0.0/8', '10.0.0.0/8'],
])('reads TRUST_PROXY=%s', (text, expectedValue) => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: text }).TRUST_PROXY).toBe(expectedValue);
});
