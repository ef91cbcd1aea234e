import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/screen';
import { StateView } from '../../components/state-view';

export function NeedsConnection({ subject }: { subject: 'fares' | 'flights' }): ReactElement {
  return (
    <ScrollScreen>
      <StateView
        icon={WifiOff}
        tone="warning"
        title="Needs connection"
        message={`Connect to find and book ${subject}. Your trips and tools still work.`}
      />
    </ScrollScreen>
  );
}
