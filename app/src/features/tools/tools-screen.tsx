import Phone from 'lucide-react-native/icons/phone';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ScrollScreen, TabScreen } from '../../components/screen';
import { useSettings } from '../../database/use-settings';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import type { ScreenProps } from '../../navigation/route-types';
import { spacing } from '../../theme/metrics';
import { CurrencyTile } from './currency-tile';
import { PackingTile } from './packing-tile';
import { WorldClockCard } from './world-clock-card';

export function ToolsScreen({ navigation }: ScreenProps<'Tools'>): ReactElement {
  const { homeCurrency, use24h, useMetricUnits } = useSettings();
  const { isStacked } = useCompactLayout();
  const settingTexts = [
    homeCurrency,
    use24h ? '24-hour' : '12-hour',
    useMetricUnits ? 'Km' : 'Miles',
    'Backup',
  ];
  return (
    <TabScreen title="Tools">
      <ScrollScreen>
        <WorldClockCard onPress={() => navigation.navigate('WorldClock')} />
        <View style={[styles.tiles, !isStacked && styles.tileRow]}>
          <CurrencyTile onPress={() => navigation.navigate('Currency')} />
          <PackingTile onPress={() => navigation.navigate('PackingLists')} />
        </View>
        <RowGroup>
          <ListRow
            title="Emergency"
            subtitle="911, Coast Guard and hospital"
            leading={<IconBadge icon={Phone} tone="danger" />}
            onPress={() => navigation.navigate('Emergency')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Settings"
            subtitle={settingTexts.join(' · ')}
            leading={<IconBadge icon={SettingsIcon} tone="neutral" />}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScrollScreen>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ tiles: { gap: spacing.md }, tileRow: { flexDirection: 'row' } });
