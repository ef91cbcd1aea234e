import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { formatPackingProgress, PackingProgressRing } from '../../components/packing/packing-progress';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import type { PackingListSummary } from '../../database/packing-repository';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

interface PackingSummaryCardProps {
  list: PackingListSummary;
  onUncheckAll: () => void;
}

export function PackingSummaryCard({ list, onUncheckAll }: PackingSummaryCardProps): ReactElement {
  const { isStacked } = useCompactLayout();
  const remainingCount = list.itemCount - list.checkedCount;
  return (
    <Card style={styles.card}>
      {!isStacked && <PackingProgressRing counts={list} size={56} />}
      <View style={styles.fill}>
        <Text variant="title">{formatPackingProgress(list)}</Text>
        <View style={[styles.details, !isStacked && styles.overlappingDetails]}>
          {list.tripName && <Icon icon={Link2} size={14} />}
          <Text color="textSecondary" numberOfLines={1} style={styles.fill}>
            {list.tripName ?? (remainingCount > 0 ? `${remainingCount} to go` : 'Ready')}
          </Text>
          {list.checkedCount > 0 && <TextButton label="Uncheck all" onPress={onUncheckAll} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: MIN_TOUCH_SIZE },
  // The button's touch target overlaps the title and the card's padding, so the two lines stay close.
  overlappingDetails: { marginVertical: -10 },
});
