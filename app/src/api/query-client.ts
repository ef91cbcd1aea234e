import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { hideToast, showToast } from '../components/toast';
import type { ConnectivityService } from '../platform/platform-services';
import { isApiError } from './api-error';

/** Shows a query's `failureMessage` on its first failure, and not again until it has succeeded. */
function createQueryCache(): QueryCache {
  const failingQueryHashes = new Set<string>();
  return new QueryCache({
    onError(_error, query) {
      const failureMessage = query.meta?.failureMessage;
      if (typeof failureMessage !== 'string' || failingQueryHashes.has(query.queryHash)) return;
      failingQueryHashes.add(query.queryHash);
      showToast({
        message: failureMessage,
        isError: true,
        // A repeated failure is already handled by `onError`.
        action: { label: 'Retry', onPress: () => void query.fetch().catch(() => {}) },
      });
    },
    onSuccess(_data, query) {
      if (failingQueryHashes.delete(query.queryHash)) hideToast(String(query.meta?.failureMessage));
    },
  });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(),
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount === 0 && isApiError(error, 'network') },
    },
  });
}

/** Pauses polling in the background and offline, and refreshes on return. Returns the unsubscribe function. */
export function subscribeToDeviceState(connectivity: ConnectivityService): () => void {
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
