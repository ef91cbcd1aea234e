import { convertFlightToLeg, type Flight, getFlightKey } from '@airport/domain/flights';

import { useApiClient } from '../../api/api-client';
import { useOpenUrl } from '../../platform/use-open-url';

/** Returns a function that opens a seller's page for `flight` in the system browser. */
export function useBookFlight(flight: Flight): () => void {
  const { fares } = useApiClient();
  const openUrl = useOpenUrl();
  return () => openUrl(fares.getFlightBookingUrl(getFlightKey(convertFlightToLeg(flight))));
}
