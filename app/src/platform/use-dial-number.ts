import { useCallback } from 'react';

import { showToast } from '../components/toast';
import { usePlatformServices } from './platform-context';

/** A North American number gets +1, so that it also connects from a foreign SIM. A short code such as 911 must not. */
function createDialUrl(phoneNumber: string): string {
  const digits = phoneNumber.replace(/\D/g, '');
  if (digits.length < 10) return `tel:${digits}`;
  return digits.length === 10 ? `tel:+1${digits}` : `tel:+${digits}`;
}

/**
 * Returns a function that opens the dialer with a number as it is displayed: "911", "(340) 776-9110". If the dialer
 * does not open, it shows the number to copy.
 */
export function useDialNumber(): (phoneNumber: string) => void {
  const { links, dialogs, sharing } = usePlatformServices();
  return useCallback(
    (phoneNumber) => {
      // iOS also rejects when the user cancels its call prompt, so the text does not assert a cause.
      async function offerNumberCopy(): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
          title: 'The call didn’t start',
          message: `If this device can’t make calls, dial ${phoneNumber} from a phone.`,
          confirmLabel: 'Copy number',
          cancelLabel: 'Close',
        });
        if (!isConfirmed) return;
        await sharing.copyText(phoneNumber);
        showToast({ message: `Copied ${phoneNumber}` });
      }

      links
        .openUrl(createDialUrl(phoneNumber))
        .catch(offerNumberCopy)
        .catch(() => dialogs.showAlert('Couldn’t copy the number', phoneNumber));
    },
    [links, dialogs, sharing],
  );
}
