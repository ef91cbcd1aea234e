import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function CurrencyScreen(): ReactElement {
  return <ScrollScreen />;
}
