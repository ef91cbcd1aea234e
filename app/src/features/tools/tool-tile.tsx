import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import { spacing } from '../../theme/metrics';

interface ToolTileProps {
  title: string;
  leading: ReactNode;
  value: string;
  caption: string;
  onPress: () => void;
}

export function ToolTile({ title, leading, value, caption, onPress }: ToolTileProps): ReactElement {
  const { isNarrow, isStacked } = useCompactLayout();
  return (
    <Touchable
      aria-label={`${title}, ${value}, ${caption}`}
      onPress={onPress}
      style={!isStacked && styles.column}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          {leading}
          <Icon icon={ChevronRight} size={18} />
        </View>
        <Text variant="overline" color="textSecondary">
          {title}
        </Text>
        <Text variant={isNarrow ? 'headline' : 'title'}>{value}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: { flexGrow: 1, gap: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
});
