import { HOME_AIRPORT } from '@airport/domain/airports';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AirportSectionRow } from '../../components/article/airport-section-row';
import { ArticleTile, ArticleTileGrid } from '../../components/article/article-tile';
import { RowGroup } from '../../components/card';
import { ScrollScreen } from '../../components/screen';
import { Text } from '../../components/text';
import { useSettings } from '../../database/use-settings';
import type { ScreenProps } from '../../navigation/route-types';
import { AIRPORT_SECTIONS } from './airport-sections';
import { DepartureAdviceCard } from './departure-advice-card';

const LISTED_SECTION_IDS = [
  'overview',
  'terminals',
  'parking',
  'transport',
  'facilities',
  'contacts',
] as const;

export function AirportScreen({ navigation }: ScreenProps<'Airport'>): ReactElement {
  const { useMetricUnits } = useSettings();
  return (
    <ScrollScreen>
      <View>
        <Text variant="largeTitle" role="heading">
          {HOME_AIRPORT.name}
        </Text>
        <Text color="textSecondary">
          {HOME_AIRPORT.code} · {useMetricUnits ? '3 km' : '2 miles'} west of Charlotte Amalie
        </Text>
      </View>
      <DepartureAdviceCard
        onPress={() => navigation.navigate('AirportSection', { sectionId: 'departure' })}
      />
      <ArticleTileGrid>
        <ArticleTile
          icon={CarTaxiFront}
          title="Taxi fares"
          summary="Work out your total"
          onPress={() => navigation.navigate('TaxiFare')}
        />
        <ArticleTile
          icon={Ship}
          title="Ferries"
          summary="St. John and beyond"
          onPress={() => navigation.navigate('AirportSection', { sectionId: 'ferries' })}
        />
      </ArticleTileGrid>
      <RowGroup>
        {LISTED_SECTION_IDS.map((sectionId) => (
          <AirportSectionRow
            key={sectionId}
            sectionId={sectionId}
            title={AIRPORT_SECTIONS[sectionId].title}
            subtitle={AIRPORT_SECTIONS[sectionId].summary}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
