import { fireEvent, screen } from '@testing-library/react-native';

import * as packingItemRow from '../../src/features/packing/packing-item-row';
import { advanceTime, pressElement } from '../render-app';
import { dropRow, runAccessibilityAction } from '../row-actions';
import {
  createItemTexts,
  getAddField,
  getItemTexts,
  renderPackingList,
  submitDraft,
} from './packing-actions';

describe('adding', () => {
  it('adds each pasted line as an item', async () => {
    await renderPackingList(['Hat']);

    await submitDraft('- Fins\n- Mask');

    expect(getItemTexts()).toEqual(['Hat', 'Fins', 'Mask']);
  });

  it('confirms a paste that ends too far away to scroll to', async () => {
    await renderPackingList([]);

    await submitDraft(createItemTexts(60).join('\n'));

    expect(screen.getByText('Added 60 items at the end')).toBeOnTheScreen();
  });

  it('configures the field to keep line breaks and to submit without blurring', async () => {
    await renderPackingList([]);

    expect(getAddField().props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
  });

  it('keeps a 101-character draft and names the limit', async () => {
    await renderPackingList([]);

    await submitDraft('a'.repeat(101));

    expect(getAddField()).toHaveDisplayValue('a'.repeat(101));
    expect(screen.getByText('Use 100 characters or fewer. This has 101.')).toBeOnTheScreen();
  });

  it('keeps the lines after the 300th item and names the limit', async () => {
    await renderPackingList(createItemTexts(299));

    await submitDraft('Fins\nMask');

    expect(getAddField()).toHaveDisplayValue('Mask');
    expect(screen.getByText('Limit of 300 items. Delete one, or start another list.')).toBeOnTheScreen();
  });
});

describe('checking', () => {
  it('renders one row when one of 300 items is checked', async () => {
    const renderRow = jest.spyOn(packingItemRow, 'PackingItemRow');
    await renderPackingList(createItemTexts(300));
    renderRow.mockClear();

    await pressElement('Item 2');

    expect(renderRow.mock.calls.map(([props]) => props.item.text)).toEqual(['Item 2']);
    renderRow.mockRestore();
  });

  it('keeps the add field when every item is checked', async () => {
    await renderPackingList(['Hat']);

    await pressElement('Hat');

    expect(screen.getByText('All packed')).toBeOnTheScreen();
    expect(getAddField()).toBeOnTheScreen();
  });

  it('clears every checkbox on "Uncheck all"', async () => {
    await renderPackingList(['Hat', 'Fins']);
    await pressElement('Hat');
    await pressElement('Fins');

    await pressElement('Uncheck all');

    expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
  });

  it('checks only the previously checked items when "Uncheck all" is undone', async () => {
    await renderPackingList(['Hat', 'Fins']);
    await pressElement('Fins');
    await pressElement('Uncheck all');

    await pressElement('Undo');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Fins');
  });
});

describe('reordering', () => {
  it('shows the dropped order before the query has refreshed', async () => {
    await renderPackingList(['Hat', 'Fins', 'Mask']);

    dropRow(0, 2);

    expect(getItemTexts()).toEqual(['Fins', 'Mask', 'Hat']);
    await advanceTime(50);
  });

  it.each([
    ['Move up', ['Fins', 'Hat', 'Mask']],
    ['Move down', ['Hat', 'Mask', 'Fins']],
  ])('runs the "%s" accessibility action', async (actionName, expected) => {
    await renderPackingList(['Hat', 'Fins', 'Mask']);

    await runAccessibilityAction('Fins', actionName);

    expect(getItemTexts()).toEqual(expected);
  });

  it('keeps the old order when the second update throws', async () => {
    const { device } = await renderPackingList(['Hat', 'Fins', 'Mask']);
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    device.sqlDatabase.run(`create trigger fail_update before update on packing_items when old.text = 'Hat'
      begin select raise(abort, 'simulated failure'); end`);

    dropRow(2, 0);
    await advanceTime(50);

    expect(getItemTexts()).toEqual(['Hat', 'Fins', 'Mask']);
    expect(device.sqlDatabase.exec('select sort_order from packing_items')[0]?.values).toEqual([
      [0],
      [1],
      [2],
    ]);
    warn.mockRestore();
  });
});

describe('deleting and editing', () => {
  it('keeps the add field when the last item is deleted', async () => {
    await renderPackingList(['Hat']);

    await runAccessibilityAction('Hat', 'Delete');

    expect(screen.getByText('Nothing to pack yet')).toBeOnTheScreen();
    expect(getAddField()).toBeOnTheScreen();
  });

  it('restores a deleted item with the same id and order', async () => {
    const { device } = await renderPackingList(['Hat', 'Fins', 'Mask']);
    const selectIds = () => device.sqlDatabase.exec('select id from packing_items order by sort_order');
    const expected = selectIds();
    await runAccessibilityAction('Fins', 'Delete');

    await pressElement('Undo');

    expect(selectIds()).toEqual(expected);
  });

  it('restores a deleted last item before one that was added since', async () => {
    await renderPackingList(['Hat', 'Fins']);
    await runAccessibilityAction('Fins', 'Delete');
    await submitDraft('Mask');

    await pressElement('Undo');

    expect(getItemTexts()).toEqual(['Hat', 'Fins', 'Mask']);
  });

  it('saves an edited text', async () => {
    await renderPackingList(['Hat']);
    await runAccessibilityAction('Hat', 'Edit');
    fireEvent.changeText(screen.getByLabelText('Item'), ' Sun  hat ');

    await pressElement('Save');

    expect(getItemTexts()).toEqual(['Sun hat']);
  });
});
