import { type NavigationProp, StackActions, useNavigation } from '@react-navigation/native';

import type { RouteParams, ScreenParams } from '../navigation/route-types';

type OpenScreen = <Name extends keyof ScreenParams>(name: Name, params: ScreenParams[Name]) => void;

/** For a modal or full-screen route: returns a function that closes it and opens a screen in the tab behind it. */
export function useOpenInCurrentTab(): OpenScreen {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  return (name, params) => {
    const tabsState = navigation.getState().routes[0]?.state;
    const tabName = tabsState?.routes[tabsState.index ?? 0]?.name ?? 'HomeTab';
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: tabName, params: { screen: name, params, pop: true } }),
    );
  };
}
