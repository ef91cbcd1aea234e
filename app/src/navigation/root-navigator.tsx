import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { TrackerScreen } from '../features/tracker/tracker-screen';
import { useTheme } from '../theme/theme';
import { DEEP_LINKS } from './deep-links';
import type { RootStackParams } from './route-types';
import { renderScreenLayout, useStackOptions } from './screen-options';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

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

  return (
    <NavigationContainer theme={navigationTheme} linking={DEEP_LINKS}>
      <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen name="Tracker" component={TrackerScreen} options={{ headerShown: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
