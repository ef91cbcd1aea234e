import { MINUTE_MS, SECOND_MS } from '@airport/domain/time';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { hideToast, showToast } from '../components/toast';
import type { ConnectivityService } from '../platform/platform-services';
import { isApiError } from './api-error';

/** These two limit the toasts and the requests that an intermittent connection causes. */
const MIN_TOAST_INTERVAL_MS = MINUTE_MS;
const MIN_RECONNECT_INTERVAL_MS = 5 * SECOND_MS;

/** Shows a query's `failureMessage` on its first failure, and not again until it has succeeded. */
function createQueryCache(): QueryCache {
  const failingQueryHashes = new Set<string>();
  const toastTimesByMessage = new Map<string, number>();
  return new QueryCache({
    onError(_error, query) {
      const failureMessage = query.meta?.failureMessage;
      if (typeof failureMessage !== 'string' || failingQueryHashes.has(query.queryHash)) return;
      failingQueryHashes.add(query.queryHash);
      const lastToastMs = toastTimesByMessage.get(failureMessage) ?? -Infinity;
      // The difference is negative after the device's clock was set back.
      if (Math.abs(Date.now() - lastToastMs) < MIN_TOAST_INTERVAL_MS) return;
      toastTimesByMessage.set(failureMessage, Date.now());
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

/** Reports a disconnect at once, and delays a reconnect that closely follows another, since each one refetches. */
function subscribeToConnectivity(connectivity: ConnectivityService): () => void {
  let isConnected = true;
  let isReportedOnline = true;
  let cooldownTimer: ReturnType<typeof setTimeout> | undefined;

  function reportState(): void {
    const isReconnect = isConnected && !isReportedOnline;
    if (isReconnect && cooldownTimer !== undefined) return;
    if (isReconnect) cooldownTimer = setTimeout(endCooldown, MIN_RECONNECT_INTERVAL_MS);
    isReportedOnline = isConnected;
    onlineManager.setOnline(isConnected);
  }

  function endCooldown(): void {
    cooldownTimer = undefined;
    reportState();
  }

  const unsubscribe = connectivity.subscribe((isOnline) => {
    isConnected = isOnline;
    reportState();
  });
  return () => {
    unsubscribe();
    clearTimeout(cooldownTimer);
  };
}

/** Pauses polling in the background and offline, and refreshes on return. Returns the unsubscribe function. */
export function subscribeToDeviceState(connectivity: ConnectivityService): () => void {
  const unsubscribeFromConnectivity = subscribeToConnectivity(connectivity);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
