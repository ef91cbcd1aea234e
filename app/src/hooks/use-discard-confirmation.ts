import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { usePlatformServices } from '../platform/platform-context';

interface DiscardOptions {
  title?: string;
  message?: string;
  cancelLabel?: string;
  /** Skips the confirmation while true, for a screen that closes in the same event that saves it. */
  isSavedRef?: RefObject<boolean>;
}

/** Asks for confirmation before the screen is removed while `hasUnsavedInput` is true. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, options: DiscardOptions = {}): void {
  const { title = 'Discard changes?', message, cancelLabel = 'Keep editing', isSavedRef } = options;
  const navigation = useNavigation();
  const { dialogs } = usePlatformServices();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSavedRef?.current ||
      (await dialogs.requestConfirmation({
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel,
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
