import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function EmergencyScreen(): ReactElement {
  return <ScrollScreen />;
}
