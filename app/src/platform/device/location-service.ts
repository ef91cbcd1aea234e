import * as Location from 'expo-location';

import type { LocationService } from '../platform-services';
import { convertPermission } from './convert-permission';

const MAX_FIX_AGE_MS = 120_000;

export const locationService: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async getCoordinates() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
