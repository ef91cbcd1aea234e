import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useTheme } from '../theme/theme';
import { DEEP_LINKS } from './deep-links';
import { renderScreens, Stack } from './render-screens';
import type { RouteParams } from './route-types';
import { Tabs } from './tabs';
import { useNotificationTaps } from './use-notification-taps';
import { useStackOptions } from './use-stack-options';

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, background, surface, text, border, danger } = colors;
    return {
      ...baseTheme,
      colors: { primary: accent, background, card: surface, text, border, notification: danger },
    };
  }, [colors, colorScheme]);

  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      linking={DEEP_LINKS}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {renderScreens('fullScreen')}
        {renderScreens('modal')}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
