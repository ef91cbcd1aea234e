import type { ReactElement } from 'react';

import { TabScreen } from '../../components/screen';

export function TripsScreen(): ReactElement {
  return <TabScreen title="My Trips" />;
}
