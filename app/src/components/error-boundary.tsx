import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { type FallbackProps, ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';

import { Button } from './button';
import { ScrollScreen } from './screen';
import { StateView } from './state-view';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollScreen>
      <StateView
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="This screen ran into a problem. Everything you saved is safe."
      >
        <Button label="Try again" icon={RefreshCw} onPress={() => resetErrorBoundary()} />
      </StateView>
    </ScrollScreen>
  );
}

export function ErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}
