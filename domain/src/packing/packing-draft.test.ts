import { parsePackingDraft } from './packing-draft';

it('splits lines with any line ending and skips blank ones', () => {
  expect(parsePackingDraft('Hat\r\n\r\n Fins \rMask\n', 0).acceptedTexts).toEqual(['Hat', 'Fins', 'Mask']);
});

it('collapses whitespace inside an item', () => {
  expect(parsePackingDraft('Sun \t\u00A0hat', 0).acceptedTexts).toEqual(['Sun hat']);
});

it.each(['- Hat', '* Hat', '•\tHat', '12. Hat', '3) Hat', '- [ ] Hat', '[x] Hat', '☐ Hat'])(
  'removes the list marker of %j',
  (draftText) => {
    expect(parsePackingDraft(draftText, 0).acceptedTexts).toEqual(['Hat']);
  },
);

it.each(['2 towels', '1.5 L bottle', '-2.5 lenses'])('keeps the leading number of %j', (draftText) => {
  expect(parsePackingDraft(draftText, 0).acceptedTexts).toEqual([draftText]);
});

it('accepts nothing and reports no error for blank text', () => {
  expect(parsePackingDraft(' \n ', 0)).toEqual({ acceptedTexts: [], rejectedText: '' });
});

it('accepts 100 characters outside the Basic Multilingual Plane', () => {
  expect(parsePackingDraft('🩴'.repeat(100), 0).acceptedTexts).toHaveLength(1);
});

it('rejects only the line that has 101 characters', () => {
  expect(parsePackingDraft(`Hat\n${'a'.repeat(101)}\nMask`, 0)).toEqual({
    acceptedTexts: ['Hat', 'Mask'],
    rejectedText: 'a'.repeat(101),
    errorMessage: 'Use 100 characters or fewer. This has 101.',
  });
});

it('rejects the lines after the 300th item', () => {
  expect(parsePackingDraft('Hat\nFins\nMask', 299)).toEqual({
    acceptedTexts: ['Hat'],
    rejectedText: 'Fins\nMask',
    errorMessage: 'Limit of 300 items. Delete one, or start another list.',
  });
});
