import type { PermissionService, PermissionStatus } from '@airport/app/src/platform/platform-services';

import { dialogService } from './dialog-service';

/** Prompts once, like the phone, and keeps the answer in localStorage under `storageKey`. */
export function createPermissionService(storageKey: string, promptTitle: string): PermissionService {
  async function getPermission(): Promise<PermissionStatus> {
    const storedStatus = localStorage.getItem(storageKey);
    return storedStatus === 'granted' || storedStatus === 'denied' ? storedStatus : 'undetermined';
  }

  return {
    getPermission,

    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        const isGranted = await dialogService.requestConfirmation({
          title: promptTitle,
          confirmLabel: 'Allow',
          cancelLabel: 'Don’t Allow',
        });
        localStorage.setItem(storageKey, isGranted ? 'granted' : 'denied');
      }
      return (await getPermission()) === 'granted';
    },
  };
}
