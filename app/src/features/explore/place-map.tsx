import type { Place } from '@airport/domain/places';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Basemap } from '../../components/map/basemap';
import type { MapLine } from '../../platform/platform-components';
import { radii } from '../../theme/metrics';
import { getPlaceCamera } from './place-camera';
import { PlaceMarker } from './place-marker';

const NO_LINES: MapLine[] = [];

export function PlaceMap({ place }: { place: Place }): ReactElement {
  return (
    <View style={styles.map}>
      <Basemap
        camera={getPlaceCamera(place)}
        insets={{ top: 0, bottom: 0 }}
        detailLevel="detailed"
        markers={[
          { id: place.id, coordinates: place, content: <PlaceMarker place={place} variant="large" /> },
        ]}
        lines={NO_LINES}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 170, borderRadius: radii.card, overflow: 'hidden' } });
