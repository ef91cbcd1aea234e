import type { AdBannerProps } from '@airport/app/src/platform/platform-components';
import type { AdConsentService } from '@airport/app/src/platform/platform-services';
import { useTheme } from '@airport/app/src/theme/theme';
import { type ReactElement, useEffect } from 'react';

import { dialogService } from './services/dialog-service';

/** Behaves like an ad that failed to load, unless localStorage has "sampleAd". */
export function AdBanner({ onLoad }: AdBannerProps): ReactElement {
  const { colors } = useTheme();

  useEffect(() => {
    if (localStorage.getItem('sampleAd')) onLoad();
  }, [onLoad]);

  const frame = {
    width: 320,
    height: 50,
    display: 'grid',
    placeItems: 'center',
    font: '13px Inter_400Regular',
  };
  return (
    <div style={{ ...frame, background: colors.surfaceMuted, color: colors.textSecondary }}>Sample ad</div>
  );
}

export const adConsentService: AdConsentService = {
  arePrivacyOptionsRequired: async () => false,
  showPrivacyOptions: async () =>
    dialogService.showAlert('Ad privacy', "On a phone, this opens Google's consent form."),
};
