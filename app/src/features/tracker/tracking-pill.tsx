import type { Position } from '@airport/domain/flights';
import { formatAge, MINUTE_MS, SECOND_MS } from '@airport/domain/time';
import type { ReactElement } from 'react';

import { MapPill } from '../../components/map/map-pill';
import { useNowMs } from '../../hooks/use-now-ms';
import type { Tracking } from './use-tracking';

/** Its own component, so that the tick of each second renders nothing else. */
function PositionAgePill({ position, isStale }: { position: Position; isStale: boolean }): ReactElement {
  const ageMs = Math.max(0, useNowMs(SECOND_MS) - position.time);
  const age = ageMs < MINUTE_MS ? `${Math.floor(ageMs / SECOND_MS)} s ago` : formatAge(ageMs);
  return isStale ? (
    <MapPill label={`Stale · ${age}`} tone="warning" />
  ) : (
    <MapPill label={`Live · ${age}`} tone="success" />
  );
}

export function TrackingPill({ tracking }: { tracking: Tracking }): ReactElement {
  if (tracking.kind === 'located')
    return <PositionAgePill position={tracking.position} isStale={tracking.isStale} />;
  return (
    <MapPill
      label={tracking.kind === 'loading' ? 'Finding the aircraft…' : 'No live position'}
      tone="neutral"
    />
  );
}
