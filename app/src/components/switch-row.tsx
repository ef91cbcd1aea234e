import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for a finger and for a screen reader. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ true: colors.accent, false: colors.switchTrack }}
            ios_backgroundColor={colors.switchTrack}
            thumbColor={colors.onHero}
          />
        </View>
      }
    />
  );
}
