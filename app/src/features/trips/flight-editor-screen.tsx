import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function FlightEditorScreen(): ReactElement {
  return <ScrollScreen />;
}
