import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { type FallbackProps, ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';

import { Button } from './button';
import { ScrollScreen } from './screen';
import { StateView } from './state-view';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** For a screen that covers the tab bar, whose own way back is gone after a crash. */
  onGoBack?: () => void;
  onError?: () => void;
}

function CrashScreen({ resetErrorBoundary, onGoBack }: FallbackProps & ErrorBoundaryProps): ReactElement {
  return (
    <ScrollScreen>
      <StateView
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="This screen ran into a problem. Everything you saved is safe."
      >
        <Button label="Try again" icon={RefreshCw} onPress={() => resetErrorBoundary()} />
        {onGoBack && <Button label="Go back" variant="secondary" onPress={onGoBack} />}
      </StateView>
    </ScrollScreen>
  );
}

export function ErrorBoundary({ onGoBack, onError, children }: ErrorBoundaryProps): ReactElement {
  return (
    <ReactErrorBoundary
      onError={onError}
      fallbackRender={(props) => <CrashScreen {...props} onGoBack={onGoBack} />}
    >
      {children}
    </ReactErrorBoundary>
  );
}
