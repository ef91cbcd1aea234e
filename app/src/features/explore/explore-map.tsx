import type { DistanceOrigin, Place } from '@airport/domain/places';
import { type ReactElement, useState } from 'react';

import { Basemap } from '../../components/map/basemap';
import type { MapLine, MapMarker, MapViewProps } from '../../platform/platform-components';
import { MAX_ZOOM } from './map-scale';
import { clusterPlaces, type PlaceCluster } from './place-clusters';
import { ClusterMarker, DeviceMarker, PlaceMarker } from './place-marker';

const NO_LINES: MapLine[] = [];

interface ExploreMapProps extends Pick<MapViewProps, 'camera' | 'insets' | 'onUserGesture'> {
  places: Place[];
  selectedPlace: Place | undefined;
  origin: DistanceOrigin | undefined;
  onPlacePress: (place: Place) => void;
  onClusterPress: (cluster: PlaceCluster) => void;
}

export function ExploreMap({
  places,
  selectedPlace,
  origin,
  onPlacePress,
  onClusterPress,
  ...mapProps
}: ExploreMapProps): ReactElement {
  const [reportedZoom, setReportedZoom] = useState(MAX_ZOOM);

  function createPlaceMarker(place: Place): MapMarker {
    return {
      id: place.id,
      coordinates: place,
      content: <PlaceMarker place={place} variant={place === selectedPlace ? 'labeled' : 'small'} />,
      onPress: () => onPlacePress(place),
    };
  }

  function createClusterMarker(cluster: PlaceCluster): MapMarker {
    return {
      id: `cluster-${cluster[0].id}`,
      coordinates: cluster[0],
      content: <ClusterMarker cluster={cluster} />,
      onPress: () => onClusterPress(cluster),
    };
  }

  const clusters = clusterPlaces(
    places.filter((place) => place !== selectedPlace),
    mapProps.camera?.zoom ?? reportedZoom,
  );
  const markers: MapMarker[] = [
    ...(origin?.kind === 'device'
      ? [{ id: 'device', coordinates: origin.coordinates, content: <DeviceMarker /> }]
      : []),
    ...clusters.map((cluster) =>
      cluster.length === 1 ? createPlaceMarker(cluster[0]) : createClusterMarker(cluster),
    ),
    ...(selectedPlace ? [createPlaceMarker(selectedPlace)] : []),
  ];
  return (
    <Basemap
      {...mapProps}
      markers={markers}
      lines={NO_LINES}
      detailLevel="detailed"
      isInteractive
      onZoomChange={setReportedZoom}
    />
  );
}
