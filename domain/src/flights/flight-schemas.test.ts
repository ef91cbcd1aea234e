import { buildFlight, buildLeg, buildPosition } from '../../test/builders';
import { flightLegSchema, flightSchema, positionSchema } from './flight-schemas';

describe('flightSchema', () => {
  it('accepts an instant with a UTC offset', () => {
    expect(flightSchema.safeParse(buildFlight({ scheduled: '2027-01-10T13:30:00-04:00' })).success).toBe(
      true,
    );
  });

  it('rejects a time without a zone', () => {
    const { error } = flightSchema.safeParse(buildFlight({ scheduled: '2027-01-10T13:30:00' }));

    expect(error?.issues).toMatchObject([{ path: ['scheduled'] }]);
  });
});

describe('flightLegSchema', () => {
  it('rejects an unknown time zone', () => {
    const { error } = flightLegSchema.safeParse(buildLeg({ origin: { timeZone: 'America/Miami' } }));

    expect(error?.issues).toMatchObject([{ path: ['origin', 'timeZone'] }]);
  });
});

describe('positionSchema', () => {
  it('rejects a latitude beyond the pole', () => {
    expect(positionSchema.safeParse(buildPosition({ lat: 91 })).error?.issues).toMatchObject([
      { path: ['lat'] },
    ]);
  });
});
