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
import { spacing } from '../../theme/metrics';

interface PackingSummaryCardProps {
  list: PackingListSummary;
  onUncheckAll: () => void;
}

export function PackingSummaryCard({ list, onUncheckAll }: PackingSummaryCardProps): ReactElement {
  const { isNarrow, isStacked } = useCompactLayout();
  return (
    <Card style={[styles.card, isStacked && styles.stackedCard]}>
      <View accessible style={[styles.progress, !isStacked && styles.fill]}>
        <PackingProgressRing counts={list} size={isNarrow ? 40 : 56} />
        <View style={styles.fill}>
          <Text variant={isNarrow ? 'headline' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
            {formatPackingProgress(list)}
          </Text>
          {list.tripName && (
            <View style={styles.trip}>
              <Icon icon={Link2} size={14} />
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
                {list.tripName}
              </Text>
            </View>
          )}
        </View>
      </View>
      {list.checkedCount > 0 && <TextButton label="Uncheck all" onPress={onUncheckAll} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 76,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingRight: spacing.xs,
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  trip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
