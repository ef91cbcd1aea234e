import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { PropsWithChildren, ReactElement } from 'react';

import { usePendingAction } from '../hooks/use-pending-action';
import { Button } from './button';
import { StateView } from './state-view';

interface ErrorStateProps extends PropsWithChildren {
  title: string;
  message: string;
  onRetry: () => Promise<void>;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { isPending, startAction } = usePendingAction(onRetry);
  return (
    <StateView icon={CloudOff} tone="danger" title={title} message={message}>
      <Button label="Retry" icon={RefreshCw} isBusy={isPending} onPress={startAction} />
      {children}
    </StateView>
  );
}
