import { getItemTexts, openSeededList, renderPackingList, submitDraft } from '../packing/packing-actions';
import { advanceTime } from '../render-app';
import { dropRow } from '../row-actions';

it('check 10, packing list order: the third of 3 items, dragged to the top, stays there after a restart', async () => {
  const { restartApp } = await renderPackingList([]);
  await submitDraft('Passport');
  await submitDraft('Sun hat');
  await submitDraft('Snorkel');

  dropRow(2, 0);
  await advanceTime(50);
  await restartApp();
  await openSeededList();

  expect(getItemTexts()).toEqual(['Snorkel', 'Passport', 'Sun hat']);
});
