import type { TripWithItems } from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/action-sheet';
import { IconButton } from '../../components/icon-button';
import { useTripSharing } from './use-trip-sharing';

function HeaderButtons({ trip, onOpenMenu }: { trip: TripWithItems; onOpenMenu: () => void }): ReactElement {
  const navigation = useNavigation();
  const { shareItinerary } = useTripSharing(trip);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Pencil}
        accessibilityLabel="Edit trip"
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      />
      <IconButton icon={Share} accessibilityLabel="Share" onPress={shareItinerary} />
      <IconButton icon={Ellipsis} accessibilityLabel="More ways to share" onPress={onOpenMenu} />
    </View>
  );
}

/** Sets the header's buttons, and renders their menu in the screen: a native header reattaches its views on update. */
export function TripHeaderActions({ trip }: { trip: TripWithItems }): ReactElement {
  const navigation = useNavigation();
  const { copyItinerary, shareCalendar } = useTripSharing(trip);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderButtons trip={trip} onOpenMenu={() => setIsMenuOpen(true)} />,
    });
  }, [navigation, trip]);

  return (
    <ActionSheet
      isVisible={isMenuOpen}
      title={trip.name}
      actions={[
        {
          label: 'Copy itinerary',
          description: 'To paste into a message',
          icon: Copy,
          onPress: copyItinerary,
        },
        {
          label: 'Add to calendar',
          description: 'A file that calendar apps open',
          icon: CalendarPlus,
          onPress: shareCalendar,
        },
      ]}
      onClose={() => setIsMenuOpen(false)}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
