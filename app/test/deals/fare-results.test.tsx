import { MINUTE_MS } from '@airport/domain/time';
import { screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/api-error';
import { createFakeApiClient, SERVER_ERROR } from '../fakes/fake-api-client';
import { createFakeDevice } from '../fakes/fake-device';
import { advanceTime, openTab, pressElement, setAppState } from '../render-app';
import {
  buildFareResults,
  buildOffer,
  getOfferLabels,
  LIVE_SEARCH_URL,
  MIAMI_SEARCH,
  renderDeals,
  searchMiami,
} from './deals-actions';

describe('results', () => {
  it('states times, stops, duration, the price per person and the total', async () => {
    await renderDeals();
    await pressElement('Increase passengers');

    await searchMiami();

    expect(getOfferLabels()).toEqual([
      'American, 4:05 PM – 6:14 PM, Nonstop · 3 h 9 min, $189 per person, $378 for 2',
    ]);
  });

  it('states a next-day arrival and the return flight', async () => {
    const { fares } = await renderDeals();
    const offer = buildOffer({
      arrive: '2027-01-12T00:30:00-05:00',
      return: '2027-01-18T09:50:00-05:00',
      returnStops: 2,
    });
    fares.searchFares.mockResolvedValue(buildFareResults([offer]));

    await searchMiami();

    expect(getOfferLabels()).toEqual([
      'American, 4:05 PM – 12:30 AM +1, Nonstop · 3 h 9 min, Return Jan 18, 9:50 AM · 2 stops, $189 per person',
    ]);
  });

  it('converts prices to the home currency', async () => {
    await renderDeals({ device: await createFakeDevice({ locale: { currencyCode: 'EUR' } }) });

    await searchMiami();

    expect(getOfferLabels()[0]).toContain('€170 per person');
  });

  it('shows USD and says so when rates cannot be loaded', async () => {
    const apiClient = createFakeApiClient();
    apiClient.travel.getRates.mockRejectedValue(SERVER_ERROR);
    await renderDeals({ apiClient, device: await createFakeDevice({ locale: { currencyCode: 'EUR' } }) });

    await searchMiami();

    expect(getOfferLabels()[0]).toContain('$189 per person');
    expect(screen.getByText('No rate for EUR, so prices are in USD.')).toBeOnTheScreen();
  });

  it('opens bookUrl on Book', async () => {
    const { services } = await renderDeals();
    await searchMiami();

    await pressElement(/^Book American/);

    expect(services.links.openUrl).toHaveBeenCalledWith('http://127.0.0.1:9/fares/book?offerId=offer-1');
  });

  it('searches the date that is selected in the chart, without requesting the chart again', async () => {
    const { fares } = await renderDeals();
    await searchMiami();

    await pressElement('Tuesday, January 12, from $164, lowest');

    expect(fares.searchFares).toHaveBeenLastCalledWith({ ...MIAMI_SEARCH, departureDate: '2027-01-12' });
    expect(fares.getNearbyFares).toHaveBeenCalledTimes(1);
  });

  it('edits the search with the date that is selected in the chart', async () => {
    await renderDeals();
    await searchMiami();
    await pressElement(/^Tuesday, January 12/);

    await pressElement('Edit search');

    expect(screen.getByText('Tue, Jan 12')).toBeOnTheScreen();
  });

  it('shows no chart price for a date without offers', async () => {
    const { fares } = await renderDeals();
    fares.searchFares.mockResolvedValue(buildFareResults([]));

    await searchMiami();

    expect(screen.getByLabelText('Monday, January 11, no fare known')).toBeOnTheScreen();
  });

  it('shows offers while the chart is still loading', async () => {
    const { fares } = await renderDeals();
    fares.getNearbyFares.mockReturnValue(new Promise(() => {}));

    await searchMiami();

    expect(getOfferLabels()).toHaveLength(1);
    expect(screen.getByText('Checking nearby dates')).toBeOnTheScreen();
  });

  it('says when a search exceeds 10 s', async () => {
    const { fares } = await renderDeals();
    fares.searchFares.mockReturnValue(new Promise(() => {}));
    await searchMiami();

    await advanceTime(10_000);

    expect(screen.getByText('Taking longer than usual. Still looking.')).toBeOnTheScreen();
  });

  it.each([
    ['Lowest price', async () => buildFareResults()],
    ['No fares found', async () => buildFareResults([])],
    ['Couldn’t load fares', () => Promise.reject(SERVER_ERROR)],
    [
      'See live fares',
      () => Promise.reject(new ApiError('unavailable', 'No key', 'provider_not_configured')),
    ],
  ])('offers the live search with "%s"', async (stateText, searchFares) => {
    const { fares, services } = await renderDeals();
    fares.searchFares.mockImplementation(searchFares);
    await searchMiami();

    await pressElement('Search on Skyscanner');

    expect(screen.getByText(stateText)).toBeOnTheScreen();
    expect(services.links.openUrl).toHaveBeenCalledWith(LIVE_SEARCH_URL);
  });
});

describe('billed requests', () => {
  it.each([
    ['a success', async () => buildFareResults()],
    ['a network error', () => Promise.reject(new ApiError('network', 'Request failed'))],
  ])('repeats no search on focus or reconnect after %s', async (_description, searchFares) => {
    const { fares, setOnline } = await renderDeals();
    fares.searchFares.mockImplementation(searchFares);
    await searchMiami();

    await openTab('Tools');
    await setAppState('background');
    await setOnline(false);
    await advanceTime(14 * MINUTE_MS);
    await setOnline(true);
    await setAppState('active');
    await openTab('Home');

    expect(fares.searchFares).toHaveBeenCalledTimes(1);
  });

  it('reuses the results of an identical search for 15 minutes', async () => {
    const { fares } = await renderDeals();
    await searchMiami();
    await pressElement('Edit search');
    await advanceTime(14 * MINUTE_MS);

    await pressElement('Search fares');

    expect(screen.getByText('Approximate prices, checked 14 min ago')).toBeOnTheScreen();
    expect(fares.searchFares).toHaveBeenCalledTimes(1);
  });

  it('updates prices older than 15 minutes on request', async () => {
    const { fares } = await renderDeals();
    await searchMiami();
    await advanceTime(16 * MINUTE_MS);
    fares.searchFares.mockResolvedValue(buildFareResults([buildOffer({ price: 240 })]));

    await pressElement('Update');

    expect(getOfferLabels()[0]).toContain('$240 per person');
  });

  it('shows progress while a failed search is repeated', async () => {
    const { fares } = await renderDeals();
    fares.searchFares.mockRejectedValueOnce(SERVER_ERROR).mockReturnValueOnce(new Promise(() => {}));
    await searchMiami();
    await pressElement(/^Edit/);

    await pressElement('Search fares');
    await advanceTime(50);

    expect(screen.queryByText(/^Couldn’t/)).not.toBeOnTheScreen();
    expect(screen.getByText('Comparing airlines')).toBeOnTheScreen();
  });

  it('loads offers on Retry', async () => {
    const { fares } = await renderDeals();
    fares.searchFares.mockRejectedValueOnce(SERVER_ERROR);
    await searchMiami();

    await pressElement('Retry');

    expect(getOfferLabels()).toHaveLength(1);
  });
});
