import { formatMoney } from '@airport/domain/currency';
import { type Hotel, type HotelSearchRequest, MIN_HOTEL_QUERY_LENGTH } from '@airport/domain/hotels';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHotelSearchQuery } from '../../../api/use-hotel-search-query';
import { RowGroup } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Notice } from '../../../components/notice';
import { SearchField } from '../../../components/search-field';
import { SkeletonRows } from '../../../components/skeleton-rows';
import { Text } from '../../../components/text';
import { useCompactLayout } from '../../../hooks/use-compact-layout';
import { useDeviceLocale } from '../../../platform/use-device-locale';
import { useDebouncedText } from './use-debounced-text';

const MAX_VISIBLE_HOTEL_COUNT = 8;
const SEARCH_LABEL = 'Search hotels, or type below';

function HotelPrice({ hotel: { price, currency = 'USD' } }: { hotel: Hotel }): ReactElement | null {
  const { decimalSeparator } = useDeviceLocale();
  if (price === undefined) return null;
  return (
    <View style={styles.price}>
      <Text variant="headline" hasTabularDigits>
        {formatMoney(price, currency, { decimalSeparator, decimalCount: 0 })}
      </Text>
      <Text variant="caption" color="textSecondary">
        total
      </Text>
    </View>
  );
}

interface HotelSearchProps {
  request: Omit<HotelSearchRequest, 'q'>;
  onSelect: (hotel: Hotel) => void;
  /** Receives the search text when the search fails or finds nothing, and each later edit of that text. */
  onFallback: (searchText: string) => void;
}

export function HotelSearch({ request, onSelect, onFallback }: HotelSearchProps): ReactElement {
  const { isStacked } = useCompactLayout();
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedText(trimmedText);
  const isSearching = trimmedText.length >= MIN_HOTEL_QUERY_LENGTH;
  const isDebounced = debouncedText === trimmedText;
  const query = useHotelSearchQuery(
    { ...request, q: debouncedText },
    { isEnabled: debouncedText.length >= MIN_HOTEL_QUERY_LENGTH },
  );
  const hotels = query.data;
  const needsFallback = isSearching && (hotels ? hotels.length === 0 : query.isOffline || query.hasFailed);

  const [hasFallenBack, setHasFallenBack] = useState(false);
  if (needsFallback && isDebounced && !hasFallenBack) setHasFallenBack(true);

  const reportFallback = useEffectEvent(onFallback);
  useEffect(() => {
    if (hasFallenBack && isSearching) reportFallback(trimmedText);
  }, [hasFallenBack, isSearching, trimmedText]);

  function selectHotel(hotel: Hotel): void {
    Keyboard.dismiss();
    setSearchText('');
    onSelect(hotel);
  }

  function renderResults(): ReactElement {
    if (hotels?.length === 0) {
      return <Notice icon={SearchX} tone="neutral" message="No hotels found. Type the details below." />;
    }
    if (hotels) {
      return (
        <RowGroup>
          {hotels.slice(0, MAX_VISIBLE_HOTEL_COUNT).map((hotel) => (
            <ListRow
              key={hotel.id}
              title={hotel.name}
              subtitle={hotel.address}
              trailing={<HotelPrice hotel={hotel} />}
              onPress={() => selectHotel(hotel)}
            />
          ))}
        </RowGroup>
      );
    }
    if (query.isOffline) return <Notice icon={WifiOff} message="You’re offline. Type the details below." />;
    if (!query.hasFailed) return <SkeletonRows accessibilityLabel="Searching hotels" rowCount={2} />;
    return (
      <Notice
        icon={CloudOff}
        message="Couldn’t search hotels. Type the details below."
        action={{ label: 'Retry', onPress: () => void query.refresh() }}
      />
    );
  }

  return (
    <>
      <SearchField
        aria-label={SEARCH_LABEL}
        placeholder={isStacked ? 'Search hotels' : SEARCH_LABEL}
        autoCapitalize="words"
        value={searchText}
        onChangeText={setSearchText}
      />
      {isSearching && renderResults()}
    </>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } });
