import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';

export function PackingListsScreen(): ReactElement {
  return <ScrollScreen />;
}
