import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ErrorBoundary } from '../components/error-boundary';
import { ToastHost } from '../components/toast';
import type { RouteDefinition } from './route-table';
import type { RouteParams, ScreenParams } from './route-types';
import { DEAL_ROUTES } from './routes/deal-routes';
import { FLIGHT_ROUTES } from './routes/flight-routes';
import { GUIDE_ROUTES } from './routes/guide-routes';
import { LIST_ROUTES } from './routes/list-routes';
import { TOOL_ROUTES } from './routes/tool-routes';
import { TRIP_ROUTES } from './routes/trip-routes';

const ROUTES = {
  ...FLIGHT_ROUTES,
  ...TRIP_ROUTES,
  ...DEAL_ROUTES,
  ...GUIDE_ROUTES,
  ...LIST_ROUTES,
  ...TOOL_ROUTES,
};

export const Stack = createNativeStackNavigator<RouteParams>();

/** Each screen has its own error boundary, so after a crash the tab bar and the emergency numbers remain reachable. */
export function renderScreens(level: RouteDefinition['level']): ReactElement[] {
  return Object.entries(ROUTES)
    .filter(([, route]) => route.level === level)
    .map(([name, { component, options }]) => (
      <Stack.Screen
        key={name}
        name={name as keyof ScreenParams}
        component={component as ComponentType}
        options={level === 'modal' ? { presentation: 'modal', ...options } : options}
        layout={({ children, navigation }) => (
          <ErrorBoundary onGoBack={level === 'tab' ? undefined : () => navigation.goBack()}>
            {children}
            {level === 'modal' && <ToastHost />}
          </ErrorBoundary>
        )}
      />
    ));
}
