import { CurrencyScreen } from '../../features/currency/currency-screen';
import { EmergencyScreen } from '../../features/emergency/emergency-screen';
import { SettingsScreen } from '../../features/settings/settings-screen';
import { ToolsScreen } from '../../features/tools/tools-screen';
import type { RouteTable } from '../route-table';

export type ToolRouteParams = {
  Tools: undefined;
  Currency: undefined;
  Emergency: undefined;
  Settings: undefined;
};

export const TOOL_ROUTES: RouteTable<ToolRouteParams> = {
  Tools: { component: ToolsScreen, level: 'tab', options: { headerShown: false } },
  Currency: { component: CurrencyScreen, level: 'tab', options: { title: 'Currency' } },
  Emergency: { component: EmergencyScreen, level: 'tab', options: { title: 'Emergency' } },
  Settings: { component: SettingsScreen, level: 'tab', options: { title: 'Settings' } },
};
