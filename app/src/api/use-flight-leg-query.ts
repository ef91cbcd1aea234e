import {
  findBoardLeg,
  type FlightKey,
  type FlightLeg,
  createFlightId,
  usesHomeAirport,
} from '@airport/domain/flights';
import { useState } from 'react';

import type { ApiQuery } from './use-api-query';
import { type FlightQueryOptions, useBoardQuery } from './use-board-query';
import { useFlightLookupQuery } from './use-flight-lookup-query';

export interface ObservedLeg {
  leg: FlightLeg;
  fetchedAt: string;
}

export interface FlightLegQuery extends ApiQuery<ObservedLeg> {
  /** The feed answered without this leg. `data`, if present, is the last observation. */
  isMissingFromFeed: boolean;
}

export function selectNewestObservation(observations: (ObservedLeg | undefined)[]): ObservedLeg | undefined {
  return observations
    .filter((observation) => observation !== undefined)
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))[0];
}

/** Reads one leg from the board, or through a lookup when the board does not list it. */
export function useFlightLegQuery(
  key: FlightKey,
  { isEnabled = true, ...options }: FlightQueryOptions = {},
): FlightLegQuery {
  const flightId = createFlightId(key);
  const boardQuery = useBoardQuery({ ...options, isEnabled: isEnabled && usesHomeAirport(key) });
  const board = boardQuery.data;
  const boardLeg = board && findBoardLeg(board.flights, key);

  const isBoardPending = usesHomeAirport(key) && !board && !boardQuery.hasFailed;
  const lookupQuery = useFlightLookupQuery(key, {
    ...options,
    isEnabled: isEnabled && !boardLeg && !isBoardPending,
  });
  const lookup = lookupQuery.data;
  const lookupLeg = lookup?.legs.find((leg) => leg.id === flightId);

  const [lastObservation, setLastObservation] = useState<ObservedLeg>();
  const observation = selectNewestObservation([
    boardLeg && { leg: boardLeg, fetchedAt: board.fetchedAt },
    lookup && lookupLeg && { leg: lookupLeg, fetchedAt: lookup.fetchedAt },
    lastObservation?.leg.id === flightId ? lastObservation : undefined,
  ]);
  if (observation?.fetchedAt !== lastObservation?.fetchedAt) setLastObservation(observation);

  return {
    ...(boardLeg ? boardQuery : lookupQuery),
    data: observation,
    isMissingFromFeed: !boardLeg && lookup !== undefined && !lookupLeg,
  };
}
