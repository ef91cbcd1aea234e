import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plane from 'lucide-react-native/icons/plane';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/notice';
import { usePlatformServices } from '../../platform/platform-context';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import type { DistanceOriginState, LocationStatus } from './use-distance-origin';

/** Says why there are no distances, or what they are measured from. */
export function LocationNotice({
  status,
  origin,
  requestPermission,
  retryFix,
}: DistanceOriginState): ReactElement | null {
  const { links, dialogs } = usePlatformServices();

  function openSettings(): void {
    links
      .openSystemSettings()
      .catch(() =>
        dialogs.showAlert('Couldn’t open Settings', 'Allow location for this app in your phone’s settings.'),
      );
  }

  const noticesByStatus: Record<LocationStatus, ComponentProps<typeof Notice> | null> = {
    loading: null,
    undetermined: {
      icon: LocateFixed,
      tone: 'accent',
      message: 'See what’s nearest',
      action: { label: 'Use location', onPress: requestPermission },
    },
    denied: {
      icon: LocateOff,
      tone: 'neutral',
      message: 'Allow location to see distances',
      action: { label: 'Settings', onPress: openSettings },
    },
    noFix: {
      icon: LocateOff,
      tone: 'warning',
      message: 'Couldn’t find you. Is location on?',
      action: { label: 'Retry', onPress: retryFix },
    },
    located:
      origin?.kind === 'airport'
        ? {
            icon: Plane,
            tone: 'info',
            message: 'You’re away from St. Thomas, so distances are from the airport.',
          }
        : null,
  };
  const notice = noticesByStatus[status];
  return (
    notice && (
      <View style={styles.notice}>
        <Notice {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs } });
