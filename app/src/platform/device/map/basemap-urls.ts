import type { MapViewProps } from '../../platform-components';

const OPENFREEMAP_STYLES_URL = 'https://tiles.openfreemap.org/styles';

// Expo inlines only variables that are named literally.
export function getBasemapUrl(
  detailLevel: MapViewProps['detailLevel'],
  colorScheme: MapViewProps['colorScheme'],
): string {
  if (colorScheme === 'dark') {
    return process.env.EXPO_PUBLIC_MAP_STYLE_DARK_URL || `${OPENFREEMAP_STYLES_URL}/dark`;
  }
  return detailLevel === 'minimal'
    ? process.env.EXPO_PUBLIC_MAP_STYLE_MINIMAL_URL || `${OPENFREEMAP_STYLES_URL}/positron`
    : process.env.EXPO_PUBLIC_MAP_STYLE_DETAILED_URL || `${OPENFREEMAP_STYLES_URL}/liberty`;
}
