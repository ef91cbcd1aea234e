import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';
import type { TabParams } from './route-types';
import { TabStack } from './tab-stack';

const TAB_BAR_HEIGHT = 54;

const TABS = [
  { name: 'HomeTab', title: 'Home', Glyph: House, initialRouteName: 'Home' },
  { name: 'FlightsTab', title: 'Flights', Glyph: Plane, initialRouteName: 'Board' },
  { name: 'TripsTab', title: 'Trips', Glyph: Luggage, initialRouteName: 'Trips' },
  { name: 'ToolsTab', title: 'Tools', Glyph: LayoutGrid, initialRouteName: 'Tools' },
  { name: 'ExploreTab', title: 'Explore', Glyph: Compass, initialRouteName: 'Explore' },
] as const;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, Glyph, initialRouteName }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ color, focused }) => (
              <Glyph color={color} size={24} strokeWidth={focused ? 2.3 : 1.9} />
            ),
          }}
        >
          {() => <TabStack initialRouteName={initialRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
