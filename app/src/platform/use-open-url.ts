import { useCallback } from 'react';

import { usePlatformServices } from './platform-context';

/** Returns a function that opens a web or maps URL outside the app, and tells the user if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links, dialogs } = usePlatformServices();
  return useCallback(
    (url) => {
      links.openUrl(url).catch(() => dialogs.showAlert('Couldn’t open the link', url));
    },
    [links, dialogs],
  );
}
