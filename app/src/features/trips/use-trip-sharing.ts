import {
  createItineraryCalendar,
  createItineraryText,
  createTripFileName,
  type TripWithItems,
} from '@airport/domain/trips';

import { getNowMs } from '../../api/server-clock';
import { useSettings } from '../../database/use-settings';
import { useRepeatedTapGuard } from '../../hooks/use-repeated-tap-guard';
import { usePlatformServices } from '../../platform/platform-context';
import type { SharedFile } from '../../platform/platform-services';
import { useCopyText } from './use-copy-text';

interface TripSharing {
  shareItinerary: () => void;
  copyItinerary: () => void;
  shareCalendar: () => void;
}

export function useTripSharing(trip: TripWithItems): TripSharing {
  const { sharing, dialogs } = usePlatformServices();
  const { use24h } = useSettings();
  const copyText = useCopyText();
  const runUnlessRepeated = useRepeatedTapGuard();

  function shareFile(file: SharedFile): void {
    runUnlessRepeated(() => {
      sharing.shareFile(file).catch(() => dialogs.showAlert('Couldn’t share this trip', 'Please try again.'));
    });
  }

  return {
    shareItinerary: () =>
      shareFile({
        fileName: createTripFileName(trip.name, 'txt'),
        mimeType: 'text/plain',
        contents: createItineraryText(trip, use24h),
      }),
    copyItinerary: () => copyText(createItineraryText(trip, use24h), 'Itinerary copied'),
    shareCalendar: () =>
      shareFile({
        fileName: createTripFileName(trip.name, 'ics'),
        mimeType: 'text/calendar',
        contents: createItineraryCalendar(trip, getNowMs(), use24h),
      }),
  };
}
