import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useCompactLayout } from '../../hooks/use-compact-layout';
import type { Tone } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { IconBadge } from '../icon-badge';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface ArticleTileProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  summary: string;
  onPress: () => void;
}

export function ArticleTile({ icon, tone, title, summary, onPress }: ArticleTileProps): ReactElement {
  const styles = useStyles();
  const { isStacked } = useCompactLayout();
  return (
    <Touchable onPress={onPress} style={[styles.tile, isStacked && styles.stackedTile]}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

/** Two columns of tiles, or one with large text. */
export function ArticleTileGrid({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  stackedTile: { flexBasis: '100%' },
  labels: { gap: 2 },
}));
