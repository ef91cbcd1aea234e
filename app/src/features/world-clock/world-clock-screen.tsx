import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function WorldClockScreen(): ReactElement {
  return <ScrollScreen />;
}
