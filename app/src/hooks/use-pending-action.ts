import { useState } from 'react';

/** Tracks a refresh that the user started, so that polling in the background shows no spinner. */
export function usePendingAction(action: () => Promise<void>): {
  isPending: boolean;
  startAction: () => void;
} {
  const [isPending, setIsPending] = useState(false);

  function startAction(): void {
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  }

  return { isPending, startAction };
}
