import type { ReactElement } from 'react';

import { TabScreen } from '../../components/screen';

export function ExploreScreen(): ReactElement {
  return <TabScreen title="Explore" />;
}
