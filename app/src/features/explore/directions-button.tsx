import type { DistanceOrigin, Place } from '@airport/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { createDirectionsUrl, createMapsUrl } from '../../platform/maps-url';
import { useOpenUrl } from '../../platform/use-open-url';

interface DirectionsButtonProps {
  place: Place;
  origin: DistanceOrigin | undefined;
}

/** Opens a route, or a named pin where none can exist: to Hassel Island, or for a user far from St. Thomas. */
export function DirectionsButton({ place, origin }: DirectionsButtonProps): ReactElement {
  const openUrl = useOpenUrl();
  if (place.island === 'Hassel Island' || origin?.kind === 'airport') {
    const pinUrl = createMapsUrl({ coordinates: place, name: place.name });
    return <Button label="Show in Maps" icon={MapPin} onPress={() => openUrl(pinUrl)} />;
  }
  return <Button label="Directions" icon={Navigation} onPress={() => openUrl(createDirectionsUrl(place))} />;
}
