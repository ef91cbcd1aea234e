import { convertToLocalDate } from '@airport/domain/time';
import type { TripItem, TripWithItems } from '@airport/domain/trips';
import { useNavigation } from '@react-navigation/native';

import { showToast } from '../../components/toast';
import { useDatabaseQuery, useDatabaseWrite } from '../../database/database-hooks';
import { deleteTripItem, findTrip, saveTripItem } from '../../database/trip-repository';
import { useNowMs } from '../../hooks/use-now-ms';
import { useDeviceLocale } from '../../platform/use-device-locale';
import { ITEM_KINDS } from './item-kinds';

export function useTrip(tripId: string | undefined): TripWithItems | null {
  return useDatabaseQuery(['trip', tripId], (database) => (tripId ? findTrip(database, tripId) : null));
}

export function useTodayDate(): string {
  return convertToLocalDate(useNowMs(), useDeviceLocale().timeZone);
}

export function useItemActions(item: TripItem): { editItem: () => void; deleteItem: () => void } {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { label, editorRoute } = ITEM_KINDS[item.kind];
  const { id: itemId, tripId } = item.record;

  function restoreItem(): void {
    writeDatabase((database) => {
      // The trip can be deleted while Undo is still offered.
      if (findTrip(database, tripId)) saveTripItem(database, item);
    });
  }

  function deleteItem(): void {
    if (!writeDatabase((database) => deleteTripItem(database, item))) return;
    showToast({ message: `${label} deleted`, action: { label: 'Undo', onPress: restoreItem } });
  }

  return { editItem: () => navigation.navigate(editorRoute, { tripId, itemId }), deleteItem };
}
