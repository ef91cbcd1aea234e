import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function SettingsScreen(): ReactElement {
  return <ScrollScreen />;
}
