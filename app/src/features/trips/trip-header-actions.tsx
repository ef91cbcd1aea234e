import {
  createItineraryCalendar,
  createItineraryText,
  createTripFileName,
  type TripWithItems,
} from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNowMs } from '../../api/server-clock';
import { ActionSheet } from '../../components/action-sheet';
import { IconButton } from '../../components/icon-button';
import { useSettings } from '../../database/use-settings';
import { useRepeatedTapGuard } from '../../hooks/use-repeated-tap-guard';
import { usePlatformServices } from '../../platform/platform-context';
import type { SharedFile } from '../../platform/platform-services';
import { useCopyText } from './use-copy-text';

export function TripHeaderActions({ trip }: { trip: TripWithItems }): ReactElement {
  const navigation = useNavigation();
  const { sharing, dialogs } = usePlatformServices();
  const { use24h } = useSettings();
  const copyText = useCopyText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const runUnlessRepeated = useRepeatedTapGuard();

  function shareFile(file: SharedFile): void {
    runUnlessRepeated(() => {
      sharing.shareFile(file).catch(() => dialogs.showAlert('Couldn’t share this trip', 'Please try again.'));
    });
  }

  function shareItinerary(): void {
    shareFile({
      fileName: createTripFileName(trip.name, 'txt'),
      mimeType: 'text/plain',
      contents: createItineraryText(trip, use24h),
    });
  }

  function shareCalendar(): void {
    shareFile({
      fileName: createTripFileName(trip.name, 'ics'),
      mimeType: 'text/calendar',
      contents: createItineraryCalendar(trip, getNowMs()),
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={Pencil}
        accessibilityLabel="Edit trip"
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      />
      <IconButton icon={Share} accessibilityLabel="Share" onPress={shareItinerary} />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More ways to share"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={trip.name}
        actions={[
          {
            label: 'Copy itinerary',
            description: 'To paste into a message',
            icon: Copy,
            onPress: () => copyText(createItineraryText(trip, use24h), 'Itinerary copied'),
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
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
