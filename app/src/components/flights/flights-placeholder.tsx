import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ApiQuery } from '../../api/use-api-query';
import { ErrorState } from '../error-state';
import { SkeletonRows } from '../skeleton-rows';
import { StateView } from '../state-view';

interface FlightsPlaceholderProps {
  query: ApiQuery<unknown>;
  subject: 'flights' | 'this flight';
}

/** Stands where flight data would be while there is none, and says why. */
export function FlightsPlaceholder({ query, subject }: FlightsPlaceholderProps): ReactElement {
  if (query.isOffline) {
    return (
      <StateView
        icon={WifiOff}
        tone="warning"
        title="You’re offline"
        message={`Connect to see ${subject}. Your trips and tools still work.`}
      />
    );
  }
  if (query.hasFailed) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        message="The flight service isn’t answering. Your trips and tools still work."
        onRetry={query.refresh}
      />
    );
  }
  return (
    <SkeletonRows
      accessibilityLabel={`Loading ${subject}`}
      rowCount={subject === 'flights' ? undefined : 2}
    />
  );
}
