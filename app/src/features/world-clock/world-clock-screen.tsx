import {
  type City,
  findCityConflict,
  findZoneCity,
  formatClockOffset,
  getClockReading,
  HOME_CITY,
  MAX_CLOCK_CITY_COUNT,
} from '@airport/domain/cities';
import { convertToLocalDateTime } from '@airport/domain/time';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { ReorderableRows } from '../../components/reorderable-rows';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { listClockCities } from '../../database/clock-repository';
import { useDatabaseQuery } from '../../database/database-hooks';
import { useNowMs } from '../../hooks/use-now-ms';
import type { ScreenProps } from '../../navigation/route-types';
import { usePlatformServices } from '../../platform/platform-context';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { spacing } from '../../theme/metrics';
import { CitySearchModal } from './city-search-modal';
import { ClockRow } from './clock-row';
import { DeviceClockCard } from './device-clock-card';
import { CLOCK_LIMIT_MESSAGE, useClockActions } from './use-clock-actions';

export function WorldClockScreen({ navigation }: ScreenProps<'WorldClock'>): ReactElement {
  const nowMs = useNowMs();
  const { timeZone } = useDeviceLocale();
  const { dialogs } = usePlatformServices();
  const deviceCity = findZoneCity(timeZone);
  const savedCities = useDatabaseQuery(['clockCities'], listClockCities);
  const { addCity, moveCity, deleteCity } = useClockActions(deviceCity);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isFull = savedCities.length >= MAX_CLOCK_CITY_COUNT;
  const findConflict = (city: City) => findCityConflict(city, { savedCities, deviceCity });

  const openSearch = useCallback(() => {
    if (isFull) dialogs.showAlert(CLOCK_LIMIT_MESSAGE, 'Delete a city to add another.');
    else setIsSearchOpen(true);
  }, [dialogs, isFull]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <TextButton label="Add" variant="headline" onPress={openSearch} />,
    });
  }, [navigation, openSearch]);

  const header = (
    <View style={styles.header}>
      <DeviceClockCard city={deviceCity} localDateTime={convertToLocalDateTime(nowMs, timeZone)} />
      {!findConflict(HOME_CITY) && (
        <RowGroup>
          <ListRow
            title={`Add ${HOME_CITY.name}`}
            subtitle={`Island time · ${formatClockOffset(getClockReading(HOME_CITY.tz, timeZone, nowMs).offsetMinutes)}`}
            leading={<IconBadge icon={TreePalm} />}
            trailing={<Icon icon={Plus} color="accent" />}
            onPress={() => addCity(HOME_CITY)}
          />
        </RowGroup>
      )}
    </View>
  );

  return (
    <>
      <ReorderableRows
        rows={savedCities}
        getRowTitle={(city) => city.name}
        renderContent={(city, interactionProps) => (
          <ClockRow
            city={city}
            reading={getClockReading(city.tz, timeZone, nowMs)}
            hasNamesake={savedCities.some(({ id, name }) => name === city.name && id !== city.id)}
            {...interactionProps}
          />
        )}
        onMove={moveCity}
        onDelete={deleteCity}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateView
            icon={Globe}
            title="No cities yet"
            message="See what time it is back home, or wherever you’re flying next."
          >
            <Button label="Add a city" icon={Plus} onPress={openSearch} />
          </StateView>
        }
        ListFooterComponent={
          savedCities.length > 0 ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {savedCities.length} of {MAX_CLOCK_CITY_COUNT} cities
            </Text>
          ) : null
        }
      />
      {isSearchOpen && (
        <CitySearchModal
          nowMs={nowMs}
          findConflict={findConflict}
          onSelect={(city) => setIsSearchOpen(!addCity(city))}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
