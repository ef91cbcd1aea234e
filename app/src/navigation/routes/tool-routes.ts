import { CurrencyScreen } from '../../features/currency/currency-screen';
import { EmergencyScreen } from '../../features/emergency/emergency-screen';
import { CreditsScreen } from '../../features/settings/credits-screen';
import { PrivacyScreen } from '../../features/settings/privacy-screen';
import { SettingsScreen } from '../../features/settings/settings-screen';
import { ToolsScreen } from '../../features/tools/tools-screen';
import type { RouteTable } from '../route-table';

export type ToolRouteParams = {
  Tools: undefined;
  Currency: undefined;
  Emergency: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const TOOL_ROUTES: RouteTable<ToolRouteParams> = {
  Tools: { component: ToolsScreen, level: 'tab', options: { headerShown: false } },
  Currency: { component: CurrencyScreen, level: 'tab', options: { title: 'Currency' } },
  Emergency: { component: EmergencyScreen, level: 'tab', options: { title: 'Emergency' } },
  Settings: { component: SettingsScreen, level: 'tab', options: { title: 'Settings' } },
  Privacy: { component: PrivacyScreen, level: 'tab', options: { title: 'Privacy' } },
  Credits: { component: CreditsScreen, level: 'tab', options: { title: 'Data credits' } },
};
