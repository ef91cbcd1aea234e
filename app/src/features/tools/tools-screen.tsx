import type { ReactElement } from 'react';

import { TabScreen } from '../../components/screen';

export function ToolsScreen(): ReactElement {
  return <TabScreen title="Tools" />;
}
