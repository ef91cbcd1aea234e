import type { DialogService } from '@airport/app/src/platform/platform-services';

import { showOverlay } from '../overlays/show-overlay';

export const dialogService: DialogService = {
  requestConfirmation: ({ message, cancelLabel = 'Cancel', ...request }) =>
    showOverlay({ ...request, variant: 'alert', cancelLabel, children: message && <p>{message}</p> }),

  showAlert(title, message) {
    void showOverlay({ variant: 'alert', title, confirmLabel: 'OK', children: message && <p>{message}</p> });
  },
};
