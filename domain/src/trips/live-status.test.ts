import { buildLeg } from '../../test/builders';
import { buildSegment } from '../../test/trip-builders';
import { convertLegToSegment } from './flight-form';
import { getRetimedSegment, resolveRotation } from './live-status';

/** They leave Miami at 6:00 and 9:50. */
const FIRST_LEG = buildLeg({ origin: { scheduled: '2027-01-10T11:00:00Z' } });
const SECOND_LEG = buildLeg({ id: `${FIRST_LEG.id}-2`, rotation: 2 });

it.each([
  ['selects the nearer of two listed legs', '09:00', null, [FIRST_LEG, SECOND_LEG], 2],
  ['returns to the first leg after an edited time', '06:00', 2, [FIRST_LEG, SECOND_LEG], null],
  ['selects the only listed leg at the saved time', '09:50', null, [SECOND_LEG], 2],
  ['keeps the first rotation once it has left the board', '06:00', null, [SECOND_LEG], null],
  ['keeps the second rotation before it is on the board', '09:50', 2, [FIRST_LEG], 2],
  ['keeps the rotation without legs', '09:50', 2, [], 2],
])('resolveRotation %s', (_description, departTime, rotation, legs, expectedRotation) => {
  const segment = buildSegment({ depart: `2027-01-10T${departTime}`, arrive: '2027-01-10T13:30', rotation });

  expect(resolveRotation(segment, legs)).toBe(expectedRotation);
});

it('converts a leg to a segment with its rotation', () => {
  expect(convertLegToSegment(SECOND_LEG)?.rotation).toBe(2);
});

it('gives a segment that moves to another date the rotation of that date’s leg', () => {
  expect(getRetimedSegment(buildSegment({ rotation: 2 }), FIRST_LEG)?.rotation).toBeNull();
});
