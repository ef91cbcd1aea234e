import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExploreScreen } from '../features/explore/explore-screen';
import { BoardScreen } from '../features/flights/board-screen';
import { FlightDetailScreen } from '../features/flights/flight-detail-screen';
import { FlightLookupScreen } from '../features/flights/flight-lookup-screen';
import { HomeScreen } from '../features/home/home-screen';
import { ToolsScreen } from '../features/tools/tools-screen';
import { TrackerListScreen } from '../features/tracker/tracker-list-screen';
import { TripsScreen } from '../features/trips/trips-screen';
import type { TabStackParams } from './route-types';
import { renderScreenLayout, useStackOptions } from './screen-options';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ initialRouteName }: { initialRouteName: keyof TabStackParams }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={useStackOptions()}
      screenLayout={renderScreenLayout}
    >
      <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Board" component={BoardScreen} options={{ title: 'Flights' }} />
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="Tools" component={ToolsScreen} />
        <Stack.Screen name="Explore" component={ExploreScreen} />
      </Stack.Group>
      <Stack.Screen name="FlightDetail" component={FlightDetailScreen} options={{ title: 'Flight' }} />
      <Stack.Screen name="FlightLookup" component={FlightLookupScreen} options={{ title: 'Find a flight' }} />
      <Stack.Screen name="TrackerList" component={TrackerListScreen} options={{ title: 'Tracker' }} />
    </Stack.Navigator>
  );
}
