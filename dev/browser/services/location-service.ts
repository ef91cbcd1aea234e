import type { LocationService } from '@airport/app/src/platform/platform-services';
import { coordinatesSchema } from '@airport/domain/geography';

import { createPermissionService } from './create-permission-service';

const CHARLOTTE_AMALIE = { lat: 18.3419, lon: -64.9307 };

/** The position is Charlotte Amalie, unless localStorage has `{ lat, lon }` under "sampleCoordinates". */
export const locationService: LocationService = {
  ...createPermissionService('locationPermission', 'Allow this app to use your location?'),

  async getCoordinates() {
    const storedCoordinates = localStorage.getItem('sampleCoordinates');
    return storedCoordinates ? coordinatesSchema.parse(JSON.parse(storedCoordinates)) : CHARLOTTE_AMALIE;
  },
};
