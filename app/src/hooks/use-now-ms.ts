import { MINUTE_MS } from '@airport/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getNowMs } from '../api/server-clock';

function subscribeToTicks(intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      intervalMs - (getNowMs() % intervalMs),
    );
  }

  scheduleTick();
  // Timers are suspended in the background, so the next boundary is computed again on return.
  const appStateSubscription = AppState.addEventListener('change', () => {
    clearTimeout(timer);
    scheduleTick();
    onTick();
  });

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** Returns the time rounded down to `intervalMs`, and renders on each boundary while the screen is focused. */
export function useNowMs(intervalMs: number = MINUTE_MS): number {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => (isFocused ? subscribeToTicks(intervalMs, onTick) : () => {}),
    [intervalMs, isFocused],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(getNowMs() / intervalMs) * intervalMs);
}
