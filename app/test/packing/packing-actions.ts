import { fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '../../src/database/open-database';
import { addPackingItems, savePackingList } from '../../src/database/packing-repository';
import { advanceTime, pressElement, renderApp } from '../render-app';

export function seedPackingList(database: Database, itemTexts: string[]) {
  savePackingList(database, {
    id: 'list',
    name: 'Carry-on',
    tripId: null,
    createdAt: '2027-01-01T00:00:00Z',
  });
  addPackingItems(database, 'list', itemTexts);
}

export function createItemTexts(itemCount: number) {
  return Array.from({ length: itemCount }, (_value, index) => `Item ${index + 1}`);
}

export async function openSeededList() {
  await pressElement('Packing');
  await pressElement('Carry-on');
}

export async function renderPackingList(itemTexts: string[]) {
  const app = await renderApp({ seedDatabase: (database) => seedPackingList(database, itemTexts) });
  await openSeededList();
  return app;
}

export function getAddField() {
  return screen.getByLabelText('Add an item');
}

export async function submitDraft(draftText: string) {
  fireEvent.changeText(getAddField(), draftText);
  fireEvent(getAddField(), 'submitEditing');
  await advanceTime(50);
}

export function getItemTexts() {
  return screen.queryAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}
