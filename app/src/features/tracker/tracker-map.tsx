import type { FlightLeg, Position } from '@airport/domain/flights';
import { createGreatCirclePath, getBearingDeg } from '@airport/domain/geography';
import type { ReactElement } from 'react';

import { Basemap, MAP_TRANSITION_DURATION_MS } from '../../components/map/basemap';
import type { MapLine, MapMarker, MapViewProps } from '../../platform/platform-components';
import { useTheme } from '../../theme/theme';
import { getTrackerCamera } from './tracker-camera';
import { AircraftMarker, AirportMarker } from './tracker-markers';
import type { Tracking } from './use-tracking';

function createRouteLines(leg: FlightLeg, trail: Position[], color: string): MapLine[] {
  const origin = leg.origin.coordinates;
  const destination = leg.status === 'diverted' ? undefined : leg.destination.coordinates;
  const [firstPosition] = trail;
  const remainingRouteStart = trail.at(-1) ?? origin;
  const lines: MapLine[] = [];
  // The path before the first observed position is an assumption, so it is drawn fainter than the trail.
  if (origin && firstPosition)
    lines.push({ id: 'assumed', points: createGreatCirclePath(firstPosition, origin), color: `${color}80` });
  if (trail.length > 1) lines.push({ id: 'trail', points: trail, color });
  if (destination && remainingRouteStart) {
    lines.push({
      id: 'remaining',
      points: createGreatCirclePath(remainingRouteStart, destination),
      color,
      isDotted: leg.status !== 'landed',
    });
  }
  return lines;
}

function createMarkers(leg: FlightLeg, tracking: Tracking): MapMarker[] {
  const markers = (['origin', 'destination'] as const).flatMap((side): MapMarker[] => {
    const { coordinates, airportCode } = leg[side];
    return coordinates
      ? [{ id: side, coordinates, content: <AirportMarker airportCode={airportCode} /> }]
      : [];
  });
  if (tracking.kind !== 'located') return markers;

  const { position, isStale } = tracking;
  const headingDeg = position.headingDeg ?? getBearingDeg(position, leg.destination.coordinates ?? position);
  return [
    ...markers,
    {
      id: 'aircraft',
      coordinates: position,
      content: <AircraftMarker headingDeg={headingDeg} isStale={isStale} />,
      transitionDurationMs: MAP_TRANSITION_DURATION_MS,
    },
  ];
}

interface TrackerMapProps extends Pick<MapViewProps, 'insets' | 'onUserGesture'> {
  leg: FlightLeg;
  tracking: Tracking;
  isCameraFollowing: boolean;
}

export function TrackerMap({ leg, tracking, isCameraFollowing, ...props }: TrackerMapProps): ReactElement {
  const { colors } = useTheme();
  const trail = tracking.kind === 'located' ? tracking.trail : [];
  return (
    <Basemap
      camera={isCameraFollowing ? getTrackerCamera(leg, trail.at(-1)) : null}
      markers={createMarkers(leg, tracking)}
      lines={createRouteLines(leg, trail, colors.accent)}
      detailLevel="minimal"
      isInteractive
      {...props}
    />
  );
}
