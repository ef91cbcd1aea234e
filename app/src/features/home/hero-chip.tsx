import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

interface HeroChipProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
}

export function HeroChip({ icon, label, accessibilityLabel }: HeroChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.chip}>
      <Icon icon={icon} color="onHero" size={15} />
      <Text variant="caption" weight="semibold" color="onHero">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.heroChip,
  },
}));
