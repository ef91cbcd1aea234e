import { fireEvent, screen } from '@testing-library/react-native';

import { saveTrip } from '../../src/database/trip-repository';
import { openTab, pressElement, renderApp } from '../render-app';
import {
  getAddField,
  getItemTexts,
  openSeededList,
  renderPackingList,
  seedPackingList,
} from './packing-actions';

const SUMMER_TRIP = { name: 'Summer', startDate: '2027-06-01', endDate: '2027-06-07' };

it('requires a name for a new list', async () => {
  await renderApp();
  await pressElement('Packing');
  await pressElement('New list');

  await pressElement('Save');

  expect(screen.getByText('Give this list a name')).toBeOnTheScreen();
});

it('opens a list from the beach template with the sunscreen rule', async () => {
  await renderApp();
  await pressElement('Packing');
  await pressElement('Beach week');

  await pressElement('Save');

  expect(screen.getByLabelText('Mineral sunscreen')).toHaveTextContent(/octocrylene are banned/);
});

it('copies the items of an earlier list unchecked', async () => {
  await renderPackingList(['Hat', 'Fins']);
  await pressElement('Hat');
  await pressElement('List options');
  await pressElement('Copy to a new list');

  await pressElement('Save');

  expect(getItemTexts()).toEqual(['Hat', 'Fins']);
  expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
});

it('renames a list', async () => {
  const { device } = await renderPackingList(['Hat']);
  await pressElement('List options');
  await pressElement('Rename or link to a trip');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Duffel');

  await pressElement('Save');

  expect(device.sqlDatabase.exec('select id, name from packing_lists')[0]?.values).toEqual([
    ['list', 'Duffel'],
  ]);
});

it('shows the trip that a list is linked to', async () => {
  await renderApp({
    seedDatabase: (database) => {
      seedPackingList(database, ['Hat']);
      saveTrip(database, 'trip', SUMMER_TRIP);
    },
  });
  await openSeededList();
  await pressElement('List options');
  await pressElement('Rename or link to a trip');
  await pressElement('Trip (optional)');
  await pressElement('Summer');

  await pressElement('Save');

  expect(screen.getByText('Summer')).toBeOnTheScreen();
});

it('shows "No lists yet" after the last list is deleted', async () => {
  await renderPackingList(['Hat']);
  await pressElement('List options');

  await pressElement('Delete list');

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

describe('deleting a list with text in the add field', () => {
  async function deleteWithDraft(isConfirmed: boolean) {
    const { services } = await renderPackingList(['Hat']);
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    fireEvent.changeText(getAddField(), 'Fins');
    await pressElement('List options');
    await pressElement('Delete list');
    return services.dialogs;
  }

  it('keeps the list and the text on "Keep typing"', async () => {
    await deleteWithDraft(false);

    expect(getItemTexts()).toEqual(['Hat']);
    expect(getAddField()).toHaveDisplayValue('Fins');
  });

  it('asks once, and deletes the list on "Discard"', async () => {
    const dialogs = await deleteWithDraft(true);

    expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});

it('restores a deleted list with its checked items', async () => {
  await renderPackingList(['Hat', 'Fins']);
  await pressElement('Hat');
  await pressElement('List options');
  await pressElement('Delete list');

  await pressElement('Undo');

  expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
});

it('shows the progress of a list that was started from a trip on that trip', async () => {
  const { restartApp } = await renderApp({
    seedDatabase: (database) => saveTrip(database, 'trip', SUMMER_TRIP),
  });
  await openTab('Trips');
  await pressElement('Summer');
  await pressElement('Start a packing list');
  await pressElement('Business trip');
  await pressElement('Save');

  await restartApp();
  await openTab('Trips');
  await pressElement('Summer');

  expect(screen.getByText('0 of 15 packed')).toBeOnTheScreen();
});
