import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function TripDetailScreen(): ReactElement {
  return <ScrollScreen />;
}
