import { createFlightId, parseFlightId } from './flight-id';

const KEY = { flightNumber: 'AA778', originCode: 'MIA', destinationCode: 'STT', departureDate: '2027-01-10' };

describe('createFlightId', () => {
  it('distinguishes the two directions of one flight number', () => {
    const returnKey = { ...KEY, originCode: 'STT', destinationCode: 'MIA' };

    expect([KEY, returnKey].map(createFlightId)).toEqual([
      'AA778-MIA-STT-2027-01-10',
      'AA778-STT-MIA-2027-01-10',
    ]);
  });
});

describe('parseFlightId', () => {
  it('returns the key', () => {
    expect(parseFlightId('AA778-MIA-STT-2027-01-10')).toEqual(KEY);
  });

  it('returns the rotation of a repeated flight', () => {
    expect(parseFlightId('AA778-MIA-STT-2027-01-10-2')).toEqual({ ...KEY, rotation: 2 });
  });

  it('accepts an unknown airport', () => {
    expect(parseFlightId('AA778--STT-2027-01-10')).toEqual({ ...KEY, originCode: '' });
  });

  it.each(['', 'AA778', 'AA778-MIA-STT-2027-02-30', 'AA778-MIAMI-STT-2027-01-10'])(
    'rejects %j',
    (flightId) => {
      expect(parseFlightId(flightId)).toBeNull();
    },
  );
});
