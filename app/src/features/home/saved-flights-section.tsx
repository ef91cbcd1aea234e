import { isFlightExpired } from '@airport/domain/flights';
import type { ReactElement } from 'react';

import { useFlightObservations } from '../../api/use-flight-observations';
import { useSavedFlights } from '../../database/saved-flight-repository';
import { useNowMs } from '../../hooks/use-now-ms';
import { FollowedFlightsCard } from './followed-flights-card';
import { selectHomeFlights } from './home-flights';
import { NextFlightCard } from './next-flight-card';
import { NextMovementsCard } from './next-movements-card';

export function SavedFlightsSection(): ReactElement {
  const nowMs = useNowMs();
  const savedFlights = useSavedFlights().filter(({ key }) => !isFlightExpired(key, nowMs));
  const observations = useFlightObservations(savedFlights, nowMs);
  const { nextFlight, otherFollowedFlights, unknownFlights } = selectHomeFlights(
    savedFlights,
    observations,
    nowMs,
  );
  return (
    <>
      {nextFlight ? <NextFlightCard flight={nextFlight} nowMs={nowMs} /> : <NextMovementsCard />}
      {otherFollowedFlights.length + unknownFlights.length > 0 && (
        <FollowedFlightsCard flights={otherFollowedFlights} unknownFlights={unknownFlights} nowMs={nowMs} />
      )}
    </>
  );
}
