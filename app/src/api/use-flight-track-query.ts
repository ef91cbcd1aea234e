import { type FlightLeg, getCallsign, isPositionOnLeg, type Position } from '@airport/domain/flights';
import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from './api-client';
import { type ApiQuery, useApiQuery } from './use-api-query';

const POSITION_REFRESH_INTERVAL_MS = 15_000;
const POSITION_BACKOFF_INTERVAL_MS = 60_000;
/** Six hours of positions at the refresh interval. */
const MAX_TRAIL_LENGTH = 1440;

/** Returns the positions seen so far, oldest first. The list is empty while no position is known. */
export function useFlightTrackQuery(
  leg: FlightLeg,
  { isEnabled }: { isEnabled: boolean },
): ApiQuery<Position[]> {
  const { positionSource } = useApiClient();
  const queryClient = useQueryClient();
  const callsign = getCallsign(leg);
  const queryKey = ['flightTrack', leg.id, callsign ?? undefined];

  async function fetchTrail(): Promise<Position[]> {
    const position = callsign ? await positionSource.getPosition(callsign) : null;
    if (!position || !isPositionOnLeg(position, leg)) return [];
    const trail = queryClient.getQueryData<Position[]>(queryKey) ?? [];
    const earlierPositions = trail.filter(({ time }) => time < position.time);
    return [...earlierPositions, position].slice(-MAX_TRAIL_LENGTH);
  }

  return useApiQuery({
    queryKey,
    fetchData: fetchTrail,
    failureMessage: 'Couldn’t update the position',
    refreshIntervalMs: POSITION_REFRESH_INTERVAL_MS,
    backoffIntervalMs: POSITION_BACKOFF_INTERVAL_MS,
    isEnabled,
  });
}
