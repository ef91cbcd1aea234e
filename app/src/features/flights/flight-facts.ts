import type { FlightLeg } from '@airport/domain/flights';

import type { Fact } from '../../components/fact-card';
import type { LegSide } from '../../components/flights/endpoint-times';

/** Returns the gate, terminal and belt at `side`, and the aircraft. */
export function getFlightFacts(leg: FlightLeg, side: LegSide): Fact[] {
  const { gate, terminal, baggageBelt } = leg[side];
  const isAssignmentPending =
    ['scheduled', 'delayed'].includes(leg.status) || (side === 'destination' && leg.status === 'departed');

  function createFact(label: string, value: string | undefined, isPending = isAssignmentPending): Fact {
    return value ? { label, value } : { label, value: isPending ? 'Not yet' : 'Not listed', isUnknown: true };
  }

  return [
    ...(terminal ? [createFact('Terminal', terminal)] : []),
    createFact('Gate', gate),
    ...(side === 'destination' ? [createFact('Baggage', baggageBelt && `Belt ${baggageBelt}`)] : []),
    createFact('Aircraft', leg.aircraft?.model, false),
  ];
}
