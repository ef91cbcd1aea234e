import type { FareOffer, FareSearch } from '@airport/domain/fares';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFareQuery, useNearbyFaresQuery } from '../../api/use-fare-queries';
import { screenStyles } from '../../components/screen';
import { spacing } from '../../theme/metrics';
import { FareOfferCard } from './fare-offer-card';
import { FaresPlaceholder } from './fares-placeholder';
import { LiveSearchButton } from './live-search-button';
import { type NearbyDate, NearbyDatesChart, NearbyDatesPlaceholder } from './nearby-dates-chart';
import { NeedsConnection } from './needs-connection';
import { OffersHeader } from './offers-header';
import { SearchSummaryCard } from './search-summary-card';
import { useFarePriceFormat } from './use-fare-price-format';

interface FareResultsViewProps {
  submittedSearch: FareSearch;
  /** Receives the search with the dates that are selected in the chart. */
  onEdit: (search: FareSearch) => void;
}

export function FareResultsView({ submittedSearch, onEdit }: FareResultsViewProps): ReactElement {
  const [search, setSearch] = useState(submittedSearch);
  const fareQuery = useFareQuery(search);
  // The chart keeps the submitted dates, so selecting a bar neither moves the bars nor requests them again.
  const { data: nearbyFares, hasFailed: hasChartFailed } = useNearbyFaresQuery(submittedSearch);
  const offers = fareQuery.data?.offers ?? [];
  const lowestOffer = offers[0];
  const { displayCurrency, formatPrice } = useFarePriceFormat(lowestOffer?.currency ?? 'USD');
  if (fareQuery.isOffline) return <NeedsConnection subject="fares" />;

  function selectDate({ departureDate, returnDate }: NearbyDate): void {
    setSearch({ ...submittedSearch, departureDate, returnDate });
  }

  function renderOffer(offer: FareOffer): ReactElement {
    const { passengerCount } = search;
    return (
      <FareOfferCard
        offer={offer}
        priceText={formatPrice(offer.price)}
        totalText={
          passengerCount > 1 ? `${formatPrice(offer.price, passengerCount)} for ${passengerCount}` : undefined
        }
        isLowest={offer.price === lowestOffer?.price}
      />
    );
  }

  return (
    <FlatList
      data={offers}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item }) => renderOffer(item)}
      contentContainerStyle={[screenStyles.listContent, styles.content]}
      ListHeaderComponentStyle={!lowestOffer && styles.expanded}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchSummaryCard search={search} onEdit={() => onEdit(search)} />
          {!nearbyFares && !hasChartFailed && lowestOffer && <NearbyDatesPlaceholder />}
          {nearbyFares && (
            <NearbyDatesChart
              nearbyFares={nearbyFares}
              selectedDate={search.departureDate}
              selectedPrice={fareQuery.data ? (lowestOffer?.price ?? null) : undefined}
              onSelect={selectDate}
            />
          )}
          {fareQuery.data && lowestOffer ? (
            <OffersHeader
              fetchedAt={fareQuery.data.fetchedAt}
              displayCurrency={displayCurrency}
              onRefresh={fareQuery.refresh}
            />
          ) : (
            <FaresPlaceholder query={fareQuery} search={search} />
          )}
        </View>
      }
      ListFooterComponent={lowestOffer && <LiveSearchButton search={search} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  header: { flexGrow: 1, gap: spacing.md },
  expanded: { flexGrow: 1 },
});
