import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `effect` on mount, whenever its identity changes, and on each return to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) effect();
    });
  }, [effect]);
}
