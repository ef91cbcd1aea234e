import {
  type City,
  type CityConflict,
  type ClockCity,
  findCityConflict,
  MAX_CLOCK_CITY_COUNT,
} from '@airport/domain/cities';

import { showToast } from '../../components/toast';
import {
  addClockCity,
  deleteClockCity,
  listClockCities,
  moveClockCity,
  restoreClockCity,
} from '../../database/clock-repository';
import { useDatabase, useDatabaseWrite } from '../../database/database-hooks';
import type { RowMove } from '../../database/sort-order';
import { playHaptic } from '../../platform/haptics';
import { usePlatformServices } from '../../platform/platform-context';

export const CLOCK_LIMIT_MESSAGE = `Limit of ${MAX_CLOCK_CITY_COUNT} cities`;

interface ClockActions {
  /** Returns whether the city was added. A refusal is explained to the user. */
  addCity: (city: City) => boolean;
  moveCity: (move: RowMove) => boolean;
  deleteCity: (city: ClockCity) => void;
}

function describeConflict(conflict: CityConflict, city: City): string {
  return {
    deviceCity: `${city.name} is already shown as your time`,
    alreadyAdded: `${city.name} is already in your list`,
    limitReached: CLOCK_LIMIT_MESSAGE,
  }[conflict];
}

export function useClockActions(deviceCity: City | undefined): ClockActions {
  const database = useDatabase();
  const write = useDatabaseWrite();
  const { dialogs } = usePlatformServices();

  function addCity(city: City): boolean {
    const conflict = findCityConflict(city, { savedCities: listClockCities(database), deviceCity });
    // A toast would be hidden behind the search sheet and its keyboard.
    if (conflict) dialogs.showAlert(describeConflict(conflict, city));
    const isAdded = !conflict && write((transaction) => addClockCity(transaction, city));
    if (isAdded) playHaptic('success');
    return isAdded;
  }

  function restoreCity(city: ClockCity): void {
    const conflict = findCityConflict(city, { savedCities: listClockCities(database) });
    if (conflict) showToast({ message: describeConflict(conflict, city), isError: true });
    else write((transaction) => restoreClockCity(transaction, city));
  }

  function deleteCity(city: ClockCity): void {
    if (!write((transaction) => deleteClockCity(transaction, city.id))) return;
    showToast({
      message: `Deleted ${city.name}`,
      action: { label: 'Undo', onPress: () => restoreCity(city) },
    });
  }

  return {
    addCity,
    deleteCity,
    moveCity: (move) => write((transaction) => moveClockCity(transaction, move)),
  };
}
