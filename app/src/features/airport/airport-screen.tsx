import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function AirportScreen(): ReactElement {
  return <ScrollScreen />;
}
