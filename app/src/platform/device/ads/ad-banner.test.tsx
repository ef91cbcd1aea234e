import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AdsConsent } from 'react-native-google-mobile-ads';

import { AdBanner } from './ad-banner';
import { adConsentService } from './ad-consent';

const mockInitialize = jest.fn();

jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  BannerAd: 'BannerAd',
  BannerAdSize: { BANNER: 'BANNER' },
  MobileAds: () => ({ initialize: mockInitialize }),
  TestIds: { BANNER: 'test-banner-id' },
}));

async function renderBanner({ canRequestAds }: { canRequestAds: boolean }) {
  jest.useFakeTimers();
  mockInitialize.mockClear();
  (AdsConsent.gatherConsent as jest.Mock).mockResolvedValue({ canRequestAds });
  render(
    <QueryClientProvider client={new QueryClient()}>
      <AdBanner onLoad={jest.fn()} />
    </QueryClientProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(10));
}

afterEach(() => jest.useRealTimers());

it('requests a non-personalized test ad after consent when no unit id is configured', async () => {
  await renderBanner({ canRequestAds: true });

  expect(screen.root.props).toMatchObject({
    unitId: 'test-banner-id',
    requestOptions: { requestNonPersonalizedAdsOnly: true },
  });
});

it('does not start the SDK without consent', async () => {
  await renderBanner({ canRequestAds: false });

  expect(mockInitialize).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

it('reports that the region requires privacy options', async () => {
  (AdsConsent.getConsentInfo as jest.Mock).mockResolvedValue({ privacyOptionsRequirementStatus: 'REQUIRED' });

  await expect(adConsentService.arePrivacyOptionsRequired()).resolves.toBe(true);
});
