import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { usePlatformServices } from '../platform/platform-context';

interface DiscardOptions {
  title?: string;
  message?: string;
  cancelLabel?: string;
  /** Skips the confirmation while true, for a screen that closes in the same event that saves or deletes its data. */
  isSkippedRef?: RefObject<boolean>;
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedInput` is true. Returns the same check, for an
 * action that has to ask before it writes.
 */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  options: DiscardOptions = {},
): () => Promise<boolean> {
  const { title = 'Discard changes?', message, cancelLabel = 'Keep editing', isSkippedRef } = options;
  const navigation = useNavigation();
  const { dialogs } = usePlatformServices();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasUnsavedInput || isSkippedRef?.current) return true;
    return dialogs.requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel,
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return confirmDiscard;
}
