import type { DistanceOrigin, Place } from '@airport/domain/places';
import type { ReactElement } from 'react';

import { Basemap } from '../../components/map/basemap';
import type { MapLine, MapMarker, MapViewProps } from '../../platform/platform-components';
import { DeviceMarker, PlaceMarker } from './place-marker';

const NO_LINES: MapLine[] = [];

interface ExploreMapProps extends Pick<MapViewProps, 'camera' | 'insets' | 'onUserGesture'> {
  places: Place[];
  selectedPlace: Place | undefined;
  origin: DistanceOrigin | undefined;
  onMarkerPress: (place: Place) => void;
}

export function ExploreMap({
  places,
  selectedPlace,
  origin,
  onMarkerPress,
  ...mapProps
}: ExploreMapProps): ReactElement {
  function createMarker(place: Place): MapMarker {
    return {
      id: place.id,
      coordinates: place,
      content: <PlaceMarker place={place} variant={place === selectedPlace ? 'labeled' : 'small'} />,
      onPress: () => onMarkerPress(place),
    };
  }

  const markers: MapMarker[] = [
    ...(origin?.kind === 'device'
      ? [{ id: 'device', coordinates: origin.coordinates, content: <DeviceMarker /> }]
      : []),
    ...places.filter((place) => place !== selectedPlace).map(createMarker),
    ...(selectedPlace ? [createMarker(selectedPlace)] : []),
  ];
  return <Basemap {...mapProps} markers={markers} lines={NO_LINES} detailLevel="detailed" isInteractive />;
}
