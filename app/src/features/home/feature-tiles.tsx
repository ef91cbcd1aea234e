import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Luggage from 'lucide-react-native/icons/luggage';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Radar from 'lucide-react-native/icons/radar';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/card';
import { IconBadge } from '../../components/icon-badge';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useCompactLayout } from '../../hooks/use-compact-layout';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

interface FeatureTile {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  openFeature: () => void;
}

function useFeatureTiles(): FeatureTile[] {
  const navigation = useNavigation();

  function openBoard(direction: 'arr' | 'dep'): void {
    navigation.navigate('FlightsTab', { screen: 'Board', params: { direction }, pop: true });
  }

  return [
    { label: 'Arrivals', icon: PlaneLanding, tone: 'accent', openFeature: () => openBoard('arr') },
    { label: 'Departures', icon: PlaneTakeoff, tone: 'accent', openFeature: () => openBoard('dep') },
    { label: 'Tracker', icon: Radar, tone: 'accent', openFeature: () => navigation.navigate('TrackerList') },
    { label: 'Airport', icon: Info, tone: 'accent', openFeature: () => navigation.navigate('Airport') },
    { label: 'Deals', icon: Tag, tone: 'info', openFeature: () => navigation.navigate('Deals') },
    {
      label: 'Next flight',
      icon: FastForward,
      tone: 'info',
      openFeature: () => navigation.navigate('NextFlight'),
    },
    {
      label: 'My Trips',
      icon: Luggage,
      tone: 'info',
      openFeature: () => navigation.navigate('TripsTab', { screen: 'Trips', pop: true }),
    },
    {
      label: 'Packing',
      icon: ListChecks,
      tone: 'info',
      openFeature: () => navigation.navigate('PackingLists'),
    },
    {
      label: 'Explore',
      icon: Compass,
      tone: 'success',
      openFeature: () => navigation.navigate('ExploreTab', { screen: 'Explore', pop: true }),
    },
    { label: 'Currency', icon: Coins, tone: 'success', openFeature: () => navigation.navigate('Currency') },
    {
      label: 'World clock',
      icon: Globe,
      tone: 'success',
      openFeature: () => navigation.navigate('WorldClock'),
    },
    {
      label: 'Emergency',
      icon: PhoneCall,
      tone: 'danger',
      openFeature: () => navigation.navigate('Emergency'),
    },
  ];
}

export function FeatureTiles(): ReactElement {
  const tiles = useFeatureTiles();
  const { isNarrow, isStacked } = useCompactLayout();
  const narrowColumnCount = isStacked ? 2 : 3;
  const columnCount = isNarrow ? narrowColumnCount : 4;
  return (
    <Card style={styles.grid}>
      {tiles.map(({ label, icon, tone, openFeature }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={openFeature}
          style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <IconBadge icon={icon} tone={tone} size={48} />
          <Text variant="label" weight="medium" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tile: { alignItems: 'center', gap: 6, paddingVertical: 6 },
});
