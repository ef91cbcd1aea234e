import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  MobileAds,
} from 'react-native-google-mobile-ads';

import type { AdConsentService } from '../../platform-services';

/** Shows the consent form where the law requires one, then starts the SDK. Resolves to whether ads may load. */
export async function initializeAds(): Promise<boolean> {
  const { canRequestAds } = await AdsConsent.gatherConsent();
  if (canRequestAds) await MobileAds().initialize();
  return canRequestAds;
}

export const adConsentService: AdConsentService = {
  async arePrivacyOptionsRequired() {
    const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
    return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
  },

  async showPrivacyOptions() {
    await AdsConsent.showPrivacyOptionsForm();
  },
};
