import { buildDraft, buildItem, buildPrintedDate } from '@test/factories/drafts';

import { appendPhoto, assignCategory, upsertItem, removeItem, selectPrintedReturn } from './draftEdits';

const towel = buildItem({ name: 'Towel', printedReturn: buildPrintedDate('2025-03-10') });
const lamp = buildItem({ name: 'Lamp' });
const draft = buildDraft({ items: [towel, lamp], printedReturn: buildPrintedDate('2025-04-15') });

test('upsertItem replaces an item at its index', () => {
  const renamed = { ...towel, name: 'Beach towel' };
  expect(upsertItem(draft, renamed).items).toEqual([renamed, lamp]);
});

test('upsertItem appends an item with a new id', () => {
  const secondLamp = buildItem({ name: 'Lamp' });
  expect(upsertItem(draft, secondLamp).items).toEqual([towel, lamp, secondLamp]);
});

test('removeItem keeps the other items', () => {
  expect(removeItem(draft, towel.id).items).toEqual([lamp]);
});

test('selectPrintedReturn without an item changes only the receipt-wide term', () => {
  expect(selectPrintedReturn(draft, null, 'printed')).toMatchObject({
    printedReturn: { selection: 'printed' },
    items: [towel, lamp],
  });
});

test('selectPrintedReturn with an item changes only the term of that item', () => {
  expect(selectPrintedReturn(draft, towel, 'policy')).toMatchObject({
    printedReturn: { selection: 'earliest' },
    items: [{ printedReturn: { selection: 'policy' } }, lamp],
  });
});

test('appendPhoto adds a ready photo after the earlier ones', () => {
  const stored = { kind: 'stored', fileName: 'first.jpg' };
  const photo = { kind: 'ready', uri: 'file:///second.jpg', isRedacted: false };
  expect(appendPhoto(buildDraft({ photos: [stored] }), photo).photos).toEqual([
    stored,
    { kind: 'temporary', uri: photo.uri },
  ]);
});

test.each([null, { kind: 'withheld', reason: 'redactionFailed' }])('appendPhoto ignores %j', (photo) => {
  expect(appendPhoto(draft, photo)).toEqual(draft);
});

test('assignCategory changes only the given items', () => {
  expect(assignCategory(draft, [lamp], 'electronics')).toMatchObject({
    categoryChoice: 'suggested',
    items: [towel, { ...lamp, categoryChoice: 'electronics' }],
  });
});

test('assignCategory changes the receipt when it has no items', () => {
  expect(assignCategory(buildDraft(), [], 'electronics').categoryChoice).toBe('electronics');
});
