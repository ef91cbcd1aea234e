import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function DealsScreen(): ReactElement {
  return <ScrollScreen />;
}
