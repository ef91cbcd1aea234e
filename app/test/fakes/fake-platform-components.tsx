import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type {
  AdBannerProps,
  DateTimePickerProps,
  MapViewProps,
} from '../../src/platform/platform-components';

/** Exposes its props on the element with testID "map", and renders the markers. It never loads. */
export function HangingMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, content, onPress }) => (
        <Pressable key={id} testID={`map-marker-${id}`} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function FakeMapView(props: MapViewProps) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A map loads once.
  useEffect(() => props.onLoad(), []);
  return <HangingMapView {...props} />;
}

function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** Stays unloaded until a test fires its "load" event. */
function FakeAdBanner(props: AdBannerProps) {
  return <View testID="ad-banner" {...props} />;
}

export const FAKE_PLATFORM_COMPONENTS = {
  AdBanner: FakeAdBanner,
  MapView: FakeMapView,
  DateTimePicker: FakeDateTimePicker,
};
