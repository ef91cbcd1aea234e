import type { FareSearch } from '@airport/domain/fares';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';
import { formatSearchDetails } from './fare-text';

export function SearchSummaryCard({
  search,
  onEdit,
}: {
  search: FareSearch;
  onEdit: () => void;
}): ReactElement {
  const { originCode, destinationCode, returnDate } = search;
  const details = formatSearchDetails(search);
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${originCode} to ${destinationCode}, ${details}`} style={styles.labels}>
        <View style={styles.route}>
          <Text variant="title">{originCode}</Text>
          <Icon icon={returnDate ? ArrowRightLeft : ArrowRight} size={18} />
          <Text variant="title">{destinationCode}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      <IconButton icon={Pencil} variant="soft" accessibilityLabel="Edit search" onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  route: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
