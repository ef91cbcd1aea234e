import type { FareSearch } from '@airport/domain/fares';
import { act, screen } from '@testing-library/react-native';

import { DealsScreen } from '../../src/features/deals/deals-screen';
import { advanceTime, pressElement } from '../render-app';
import { chooseDate, getOfferLabels, MIAMI_SEARCH, renderDeals, searchMiami } from './deals-actions';

describe('form', () => {
  it('swaps the airports', async () => {
    const { fares } = await renderDeals();
    await pressElement('Miami');

    await pressElement('Swap airports');
    await pressElement('Search fares');

    expect(fares.searchFares).toHaveBeenCalledWith({
      ...MIAMI_SEARCH,
      originCode: 'MIA',
      destinationCode: 'STT',
    });
  });

  it('searches one way after the return is removed', async () => {
    const { fares } = await renderDeals();
    await chooseDate('Return (optional)', '2027-01-15');

    await pressElement('Remove return');
    await searchMiami();

    expect(fares.searchFares).toHaveBeenCalledWith(MIAMI_SEARCH);
  });

  it('clears an error when its field is corrected', async () => {
    await renderDeals();
    await pressElement('Search fares');

    await pressElement('Miami');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reappears with its values on Back from the results', async () => {
    await renderDeals();
    await searchMiami();

    await act(async () => screen.UNSAFE_getByType(DealsScreen).props.navigation.goBack());

    expect(screen.getByText('MIA · Miami')).toBeOnTheScreen();
  });

  it('keeps its values while offline', async () => {
    const { setOnline } = await renderDeals();
    await pressElement('Miami');

    await setOnline(false);
    await setOnline(true);

    expect(screen.getByText('MIA · Miami')).toBeOnTheScreen();
  });
});

describe('route parameters', () => {
  async function navigateToDeals(params: Partial<FareSearch>) {
    const { navigation } = screen.UNSAFE_getByType(DealsScreen).props;
    await act(async () => navigation.navigate('Deals', params));
    await advanceTime(50);
  }

  it('shows results for a complete search without a tap', async () => {
    const { fares } = await renderDeals();

    await navigateToDeals({ originCode: 'STT', destinationCode: 'MIA', departureDate: '2027-01-11' });

    expect(fares.searchFares).toHaveBeenCalledWith(MIAMI_SEARCH);
    expect(getOfferLabels()).toHaveLength(1);
  });

  it('shows the form for a search whose date has passed', async () => {
    const { fares } = await renderDeals();

    await navigateToDeals({ ...MIAMI_SEARCH, departureDate: '2027-01-09' });

    expect(screen.getByText('Sat, Jan 9')).toBeOnTheScreen();
    expect(fares.searchFares).not.toHaveBeenCalled();
  });
});
