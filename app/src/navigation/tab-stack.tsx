import type { ReactElement } from 'react';

import { renderScreens, Stack } from './render-screens';
import type { ScreenParams } from './route-types';
import { useStackOptions } from './use-stack-options';

export function TabStack({ initialRouteName }: { initialRouteName: keyof ScreenParams }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={useStackOptions()}>
      {renderScreens('tab')}
    </Stack.Navigator>
  );
}
