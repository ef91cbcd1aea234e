import type { FareOffer } from '@airport/domain/fares';
import { screen } from '@testing-library/react-native';

import { createFakeApiClient } from '../fakes/fake-api-client';
import { advanceTime, confirmPicker, DEFAULT_NOW, pressElement, renderApp } from '../render-app';

export const MIAMI_SEARCH = {
  originCode: 'STT',
  destinationCode: 'MIA',
  departureDate: '2027-01-11',
  passengerCount: 1,
};

export const LIVE_SEARCH_URL =
  'https://skyscanner.net/g/referrals/v1/flights/day-view/?origin=STT&destination=MIA&outboundDate=2027-01-11&adultsv2=1';

export function buildOffer(overrides: Partial<FareOffer> = {}): FareOffer {
  return {
    id: 'offer-1',
    airline: 'American Airlines',
    airlineCode: 'AA',
    from: 'STT',
    to: 'MIA',
    depart: '2027-01-11T16:05:00-04:00',
    arrive: '2027-01-11T18:14:00-05:00',
    price: 189,
    currency: 'USD',
    stops: 0,
    durationMinutes: 189,
    bookUrl: 'http://127.0.0.1:9/fares/book?offerId=offer-1',
    ...overrides,
  };
}

export function buildFareResults(offers: FareOffer[] = [buildOffer()]) {
  return { offers, searchUrl: LIVE_SEARCH_URL, fetchedAt: DEFAULT_NOW };
}

/** Opens the Deals form. A search returns one offer and a chart of three dates. */
export async function renderDeals(options: Parameters<typeof renderApp>[0] = {}) {
  const apiClient = options.apiClient ?? createFakeApiClient();
  apiClient.fares.searchFares.mockResolvedValue(buildFareResults());
  apiClient.fares.getNearbyFares.mockResolvedValue({
    dates: [
      { departureDate: '2027-01-10', price: null },
      { departureDate: '2027-01-11', price: 200 },
      { departureDate: '2027-01-12', price: 164 },
    ],
    currency: 'USD',
    fetchedAt: DEFAULT_NOW,
  });
  const app = await renderApp({ ...options, apiClient });
  await pressElement('Deals');
  return { ...app, fares: apiClient.fares };
}

export async function chooseDate(fieldLabel: 'Depart' | 'Return (optional)', date: string) {
  await pressElement(fieldLabel);
  await confirmPicker(date);
}

export async function searchMiami() {
  await pressElement('Miami');
  await pressElement('Search fares');
  // Validation is asynchronous, so the request starts only after the press has finished.
  await advanceTime(50);
}

export function getOfferLabels(): string[] {
  return screen.queryAllByTestId('fare-offer').map((offer) => offer.props['aria-label']);
}
