import type { LinkService } from '@airport/app/src/platform/platform-services';

import { showOverlay } from '../overlays/show-overlay';
import { dialogService } from './dialog-service';

export const linkService: LinkService = {
  async openUrl(url) {
    // Stands in for a tablet, which has no dialer.
    if (url.startsWith('tel:') && localStorage.getItem('canDial') === 'false') {
      throw new Error(`No app handles the URL (url=${url})`);
    }
    const isConfirmed = await showOverlay({
      variant: 'sheet',
      title: 'Open link',
      cancelLabel: 'Close',
      confirmLabel: 'Open',
      children: <pre>{url}</pre>,
    });
    if (isConfirmed) {
      window.open(url, '_blank', 'noopener');
    }
  },

  openSystemSettings() {
    dialogService.showAlert('System settings', "On a phone, this opens the app's page in Settings.");
    return Promise.resolve();
  },
};
