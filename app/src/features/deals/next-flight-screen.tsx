import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function NextFlightScreen(): ReactElement {
  return <ScrollScreen />;
}
