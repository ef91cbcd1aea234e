import PlaneOff from 'lucide-react-native/icons/plane-off';
import type { ReactElement } from 'react';

import { StateView } from '../state-view';

export function FlightNotFound(): ReactElement {
  return (
    <StateView
      icon={PlaneOff}
      tone="neutral"
      title="Flight not listed"
      message="The flight service doesn’t list this flight. Check with the airline for its status."
    />
  );
}
