import type { Coordinates } from '@airport/domain/geography';
import { Platform } from 'react-native';

/** `name` labels the pin at `coordinates`. */
export type MapsDestination = { address: string } | { coordinates: Coordinates; name?: string };

/** Unlike `encodeURIComponent`, also encodes parentheses, which delimit the label of a geo: URL. */
function encodeQueryValue(text: string): string {
  return encodeURIComponent(text.trim()).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns the URL that shows `destination` in Apple Maps on iOS, and in the user's maps app on Android. */
export function createMapsUrl(destination: MapsDestination): string {
  const isAndroid = Platform.OS === 'android';
  if ('address' in destination) {
    const query = encodeQueryValue(destination.address);
    return isAndroid ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
  }
  const point = `${destination.coordinates.lat},${destination.coordinates.lon}`;
  const label = encodeQueryValue(destination.name ?? point);
  return isAndroid ? `geo:0,0?q=${point}(${label})` : `https://maps.apple.com/?ll=${point}&q=${label}`;
}

/** Returns the URL that opens a route from the user's location. A geo: URL cannot request one, so Android uses Google Maps. */
export function createDirectionsUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'android'
    ? `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`
    : `https://maps.apple.com/?daddr=${lat},${lon}`;
}
