import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { BannerAd, BannerAdSize, TestIds } from 'react-native-google-mobile-ads';

import type { AdBannerProps } from '../../platform-components';
import { initializeAds } from './ad-consent';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

/** A production build does not configure without its own ids, so the test id appears only in other profiles. */
function getUnitId(): string {
  const configuredId = Platform.select({
    ios: process.env.EXPO_PUBLIC_ADMOB_IOS_BANNER_ID,
    android: process.env.EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID,
  });
  return configuredId || TestIds.BANNER;
}

export function AdBanner({ onLoad }: AdBannerProps): ReactElement | null {
  // As a query, initialization runs once for all banners and waits for a connection.
  const { data: canRequestAds } = useQuery({
    queryKey: ['adInitialization'],
    queryFn: initializeAds,
    staleTime: Infinity,
  });
  if (!canRequestAds) return null;
  return (
    <BannerAd
      unitId={getUnitId()}
      size={BannerAdSize.BANNER}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={onLoad}
    />
  );
}
