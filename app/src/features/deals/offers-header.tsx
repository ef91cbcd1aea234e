import { formatAge } from '@airport/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FARE_LIFETIME_MS } from '../../api/use-fare-queries';
import { Notice } from '../../components/notice';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import { useNowMs } from '../../hooks/use-now-ms';
import { usePendingAction } from '../../hooks/use-pending-action';
import { spacing } from '../../theme/metrics';

interface OffersHeaderProps {
  fetchedAt: string;
  displayCurrency: string;
  onRefresh: () => Promise<void>;
}

/** States the order, age and currency of the prices below it. */
export function OffersHeader({ fetchedAt, displayCurrency, onRefresh }: OffersHeaderProps): ReactElement {
  const { homeCurrency } = useSettings();
  const { isPending: isRefreshing, startAction: startRefresh } = usePendingAction(onRefresh);
  const ageMs = useNowMs() - Date.parse(fetchedAt);
  return (
    <>
      {ageMs >= FARE_LIFETIME_MS && (
        <Notice
          icon={Clock}
          message={isRefreshing ? 'Checking for new prices…' : 'These prices may have changed.'}
          action={isRefreshing ? undefined : { label: 'Update', onPress: startRefresh }}
        />
      )}
      {displayCurrency !== homeCurrency && (
        <Notice
          icon={Coins}
          tone="info"
          message={`No rate for ${homeCurrency}, so prices are in ${displayCurrency}.`}
        />
      )}
      <View>
        <SectionHeader title="Lowest first · per person" />
        <Text variant="caption" color="textSecondary" style={styles.age}>
          {`Approximate prices, checked ${formatAge(ageMs)}`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ age: { marginHorizontal: spacing.xs } });
