import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => !onlineManager.isOnline());
}
