import { createFareSearchSchema, createLiveSearchUrl } from './fare-search';

const SEARCH = { originCode: 'STT', destinationCode: 'MIA', departureDate: '2027-02-09', passengerCount: 2 };

function parseSearch(overrides: object, now = '2027-01-10T17:12:00Z') {
  return createFareSearchSchema(() => Date.parse(now)).safeParse({ ...SEARCH, ...overrides });
}

describe('createFareSearchSchema', () => {
  it.each([
    ['destinationCode', '', 'Choose where you’re flying to.'],
    ['destinationCode', undefined, 'Choose where you’re flying to.'],
    ['destinationCode', 'STT', 'Choose two different airports.'],
    ['originCode', 'Q1Q', 'Choose where you’re flying from.'],
    ['departureDate', '', 'Choose a departure date.'],
    ['departureDate', '2027-02-30', 'Choose a departure date.'],
    ['departureDate', '2027-01-09', 'The departure date can’t be in the past.'],
    ['departureDate', '2028-01-11', 'Choose a date within the next year.'],
    ['returnDate', '2027-02-08', 'The return can’t be before the departure.'],
    ['passengerCount', 0, 'Choose 1 to 9 passengers.'],
    ['passengerCount', 10, 'Choose 1 to 9 passengers.'],
    ['passengerCount', 1.5, 'Choose 1 to 9 passengers.'],
  ])('rejects %s=%p', (field, value, message) => {
    expect(parseSearch({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it.each([
    ['departureDate', '2027-01-10'],
    ['departureDate', '2028-01-10'],
    ['returnDate', '2027-02-09'],
    ['passengerCount', 9],
  ])('accepts the boundary %s=%p', (field, value) => {
    expect(parseSearch({ [field]: value }).success).toBe(true);
  });

  it('accepts today at the origin after midnight UTC', () => {
    expect(parseSearch({ departureDate: '2027-01-10' }, '2027-01-11T02:00:00Z').success).toBe(true);
  });

  it('rejects a date that has already ended at the origin', () => {
    expect(parseSearch({ originCode: 'HND', departureDate: '2027-01-10' }).success).toBe(false);
  });

  it('normalizes an airport code', () => {
    expect(parseSearch({ destinationCode: ' mia ' }).data?.destinationCode).toBe('MIA');
  });

  it('defaults to one passenger', () => {
    expect(parseSearch({ passengerCount: undefined }).data?.passengerCount).toBe(1);
  });
});

describe('createLiveSearchUrl', () => {
  it('includes the route, both dates and the passenger count', () => {
    expect(createLiveSearchUrl({ ...SEARCH, returnDate: '2027-02-16' })).toBe(
      'https://skyscanner.net/g/referrals/v1/flights/day-view/?origin=STT&destination=MIA&outboundDate=2027-02-09&inboundDate=2027-02-16&adultsv2=2',
    );
  });

  it('omits inboundDate for a one-way search', () => {
    expect(createLiveSearchUrl(SEARCH)).not.toContain('inboundDate');
  });

  it('filters by airlineCode', () => {
    expect(createLiveSearchUrl(SEARCH, '9K')).toContain('&airlines=9K');
  });
});
