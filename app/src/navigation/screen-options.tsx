import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/error-boundary';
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

/** A crash stays inside its screen, so the tab bar and the emergency numbers remain reachable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
