import { buildFlight, buildLeg } from '../../test/builders';
import { convertFlightToLeg, findBoardLeg, findBoardLegs, getCallsign, renumberLeg } from './flight-leg';

describe('convertFlightToLeg', () => {
  it('ends an arrival at St. Thomas', () => {
    expect(convertFlightToLeg(buildFlight({ baggageBelt: '2' }))).toMatchObject({
      origin: { airportCode: 'MIA', scheduled: '2027-01-10T14:50:00Z' },
      destination: { airportCode: 'STT', scheduled: '2027-01-10T17:30:00Z', baggageBelt: '2' },
    });
  });

  it('starts a departure at St. Thomas', () => {
    expect(convertFlightToLeg(buildFlight({ direction: 'dep', gate: '4' }))).toMatchObject({
      origin: { airportCode: 'STT', timeZone: 'America/St_Thomas', gate: '4' },
      destination: { airportCode: 'MIA' },
    });
  });
});

describe('renumberLeg', () => {
  const leg = buildLeg({ codeshares: ['BA1543', 'IB4021'] });

  it('swaps the operating number with the codeshare', () => {
    expect(renumberLeg(leg, 'BA1543')).toMatchObject({
      id: 'BA1543-MIA-STT-2027-01-10',
      number: 'BA1543',
      codeshares: ['AA943', 'IB4021'],
    });
  });

  it("keeps the operator's callsign", () => {
    expect(renumberLeg(leg, 'BA1543').callsign).toBe('AAL943');
  });
});

describe('findBoardLegs', () => {
  it('returns both directions of one number', () => {
    const legs = findBoardLegs([buildFlight(), buildFlight({ direction: 'dep' })], 'AA943', '2027-01-10');

    expect(legs.map((leg) => leg.id)).toEqual(['AA943-MIA-STT-2027-01-10', 'AA943-STT-MIA-2027-01-10']);
  });

  it('finds a flight by its codeshare', () => {
    const legs = findBoardLegs([buildFlight({ codeshares: ['BA1543'] })], 'BA1543', '2027-01-10');

    expect(legs.map((leg) => leg.number)).toEqual(['BA1543']);
  });

  it('ignores the same number on another date', () => {
    expect(findBoardLegs([buildFlight()], 'AA943', '2027-01-31')).toEqual([]);
  });
});

describe('findBoardLeg', () => {
  it('selects the direction by route', () => {
    const key = {
      flightNumber: 'AA943',
      originCode: 'STT',
      destinationCode: 'MIA',
      departureDate: '2027-01-10',
    };

    expect(findBoardLeg([buildFlight(), buildFlight({ direction: 'dep' })], key)?.id).toBe(
      'AA943-STT-MIA-2027-01-10',
    );
  });
});

describe('getCallsign', () => {
  it("prefers the feed's callsign", () => {
    expect(getCallsign({ number: 'AA3901', callsign: 'ENY3901' })).toBe('ENY3901');
  });

  it('derives a callsign when the feed has none', () => {
    expect(getCallsign({ number: 'AA3901' })).toBe('AAL3901');
  });
});
