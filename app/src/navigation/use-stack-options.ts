import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.headline;
  return {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerStyle: { backgroundColor: colors.background },
    headerTitleStyle: { fontFamily, fontSize, color: colors.text },
  };
}
