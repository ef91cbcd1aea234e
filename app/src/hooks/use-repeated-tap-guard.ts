import { SECOND_MS } from '@airport/domain/time';
import { useRef } from 'react';

const REPEATED_TAP_INTERVAL_MS = SECOND_MS;

/**
 * Returns a function that runs `action` unless it ran one less than a second ago. For an action whose promise
 * may never settle, such as the share sheet's; otherwise use `usePendingAction`.
 */
export function useRepeatedTapGuard(): (action: () => void) => void {
  const lastRunAtMsRef = useRef(0);

  return (action) => {
    if (Math.abs(Date.now() - lastRunAtMsRef.current) < REPEATED_TAP_INTERVAL_MS) return;
    lastRunAtMsRef.current = Date.now();
    action();
  };
}
