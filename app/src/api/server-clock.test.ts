import { getNowMs, synchronizeClock } from './server-clock';

const SERVER_DATE = 'Sun, 10 Jan 2027 17:12:00 GMT';

function getCorrectedTime(deviceTime: string, headers: Record<string, string>) {
  jest.setSystemTime(Date.parse(deviceTime));
  synchronizeClock(new Headers(headers));
  return new Date(getNowMs()).toISOString();
}

beforeEach(() => {
  jest.useFakeTimers();
  getCorrectedTime('2027-01-10T17:12:00Z', { date: SERVER_DATE });
});

afterEach(() => jest.useRealTimers());

it.each(['2027-01-10T16:12:00Z', '2027-01-10T18:12:00Z'])('corrects a device clock at %s', (deviceTime) => {
  expect(getCorrectedTime(deviceTime, { date: SERVER_DATE })).toBe('2027-01-10T17:12:00.000Z');
});

it('keeps a device clock that differs by a minute', () => {
  expect(getCorrectedTime('2027-01-10T17:13:00Z', { date: SERVER_DATE })).toBe('2027-01-10T17:13:00.000Z');
});

it('ignores a response that a cache has kept for an hour', () => {
  expect(getCorrectedTime('2027-01-10T18:12:00Z', { date: SERVER_DATE, age: '3600' })).toBe(
    '2027-01-10T18:12:00.000Z',
  );
});

it('ignores a response without a date', () => {
  expect(getCorrectedTime('2027-01-10T18:12:00Z', {})).toBe('2027-01-10T18:12:00.000Z');
});
