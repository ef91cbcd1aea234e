import { Linking } from 'react-native';

import type { LinkService } from '../platform-services';

export const linkService: LinkService = {
  // `openURL` rejects without a handler. `canOpenURL` would report false for every undeclared scheme.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSystemSettings: () => Linking.openSettings(),
};
