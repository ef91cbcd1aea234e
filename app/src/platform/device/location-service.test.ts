import * as Location from 'expo-location';

import { locationService } from './location-service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);

  await expect(locationService.getPermission()).resolves.toBe(expectedStatus);
});

it('returns a recent fix without waiting for a new one', async () => {
  (Location.getLastKnownPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 18.3, longitude: -64.9 },
  });

  await expect(locationService.getCoordinates()).resolves.toEqual({ lat: 18.3, lon: -64.9 });
});

it('requests a new fix when there is no recent one', async () => {
  (Location.getLastKnownPositionAsync as jest.Mock).mockResolvedValue(null);
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 18.4, longitude: -65 },
  });

  await expect(locationService.getCoordinates()).resolves.toEqual({ lat: 18.4, lon: -65 });
});
