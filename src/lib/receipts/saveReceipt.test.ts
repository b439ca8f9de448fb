import {
  createMegamartDraft,
  createShopDraft,
  createTemporaryPhoto,
  editReceipt,
} from '@test/fixtures/drafts';
import { megamartCatalog, megamartPolicy, openTestContext, restartApp } from '@test/fixtures/testContext';

import { createEmptyItem } from '@/lib/drafts/createDraft';
import { saveSettings } from '@/lib/settings/settings';

import { getReceipt, listReceipts } from './queries';
import { saveReceipt } from './saveReceipt';
import { setItemStatus, setReceiptStatus } from './setStatus';

let context;
beforeEach(async () => {
  context = await openTestContext();
});

test('a saved receipt has its fields, deadlines and policy after a restart', async () => {
  const draft = createMegamartDraft({ isDeliveredLater: true, deliveryDate: '2025-03-04' });
  const { photos, items, ...fields } = draft;
  await saveReceipt(context, draft);

  expect(await getReceipt(await restartApp(context), 'mega')).toMatchObject({
    ...fields,
    status: 'open',
    closedOn: null,
    createdAt: context.clock.getTime(),
    policySnapshot: { sourceUrl: megamartPolicy.sourceUrl, verifiedOn: '2025-01-15', dataVersion: 'test-1' },
    items: [
      { ...items[0], deadline: { kind: 'date', date: '2025-03-15' } },
      { ...items[1], deadline: { kind: 'date', date: '2025-05-30' } },
    ],
  });
});

test.each([`Bob's "Shop"; DROP TABLE receipts; --`, '{"kind":"date"}', 'null', '12', '小店 🛒 \\u0041'])(
  'the merchant %s is stored as text',
  async (merchant) => {
    await saveReceipt(context, createShopDraft('2025-03-20', { merchant }));

    expect((await getReceipt(context, 'shop')).merchant).toBe(merchant);
  },
);

test('a card number is masked in every text field before it reaches the file', async () => {
  const text = 'A 4111 1111 1111 4821';
  const printedReturn = { term: { kind: 'days', dayCount: 5 }, quote: text, selection: 'printed' };
  const item = { ...createEmptyItem('item'), name: text, department: text, printedReturn };

  await saveReceipt(
    context,
    createMegamartDraft({ merchant: text, ocrText: text, printedReturn, items: [item] }),
  );

  expect((await getReceipt(context, 'mega')).merchant).toBe('A •••• •••• •••• 4821');
  expect(context.databaseFile.containsText('4111')).toBe(false);
});

test.each([
  ['merchant', { merchant: '  ' }],
  ['totalCents', { totalCents: -1 }],
  ['totalCents', { totalCents: 12.5 }],
  ['cardLast4', { cardLast4: '4111111111114821' }],
  ['purchaseDate', { purchaseDate: '2025-02-30' }],
  ['deliveryDate', { deliveryDate: '2025-02-28' }],
  ['currency', { currency: 'dollars' }],
  ['items', { items: [createEmptyItem('same'), createEmptyItem('same')] }],
])('an invalid %s is refused by name: %j', async (field, changes) => {
  await expect(saveReceipt(context, createMegamartDraft(changes))).rejects.toMatchObject({
    issues: [{ path: [field] }],
  });
  expect(await listReceipts(context)).toEqual([]);
});

describe('photos', () => {
  const listSources = async () =>
    (await getReceipt(context, 'mega')).photoFileNames.map((name) => context.photoStorage.files.get(name));

  test('are stored in order, and the temporary files are deleted', async () => {
    const photos = [createTemporaryPhoto(context), createTemporaryPhoto(context)];

    await saveReceipt(context, createMegamartDraft({ photos }));

    expect(await listSources()).toEqual(photos.map(({ uri }) => uri));
    expect(context.temporaryFiles.uris.size).toBe(0);
  });

  test('that an edit removes are deleted', async () => {
    const photos = [createTemporaryPhoto(context), createTemporaryPhoto(context)];
    await saveReceipt(context, createMegamartDraft({ photos }));
    const [, fileName] = (await getReceipt(context, 'mega')).photoFileNames;

    await editReceipt(context, 'mega', { photos: [{ kind: 'stored', fileName }] });

    expect(await context.photoStorage.listFileNames()).toEqual([fileName]);
  });

  test('are stored once after a double tap', async () => {
    const draft = createMegamartDraft({ photos: [createTemporaryPhoto(context)] });

    await Promise.all([saveReceipt(context, draft), saveReceipt(context, draft)]);
    await saveReceipt(context, draft);

    expect(await listReceipts(context)).toHaveLength(1);
    expect(context.photoStorage.files.size).toBe(1);
    expect(await listSources()).toEqual([draft.photos[0].uri]);
  });
});

describe('an edit', () => {
  test('keeps the statuses and the creation time', async () => {
    await saveReceipt(context, createMegamartDraft());
    const { createdAt } = await getReceipt(context, 'mega');
    await setItemStatus(context, 'mega', 'airpods', 'returned');
    await setReceiptStatus(context, 'mega', 'kept');
    context.clock.setTime('2025-03-05T12:00Z');

    await editReceipt(context, 'mega', { items: createMegamartDraft().items.reverse() });

    expect(await getReceipt(context, 'mega')).toMatchObject({
      createdAt,
      status: 'kept',
      items: [
        { id: 'shirt', status: 'open', closedOn: null },
        { id: 'airpods', status: 'returned', closedOn: '2025-03-01' },
      ],
    });
  });

  test('advances updatedAt although the clock was set back', async () => {
    await saveReceipt(context, createMegamartDraft());
    const { updatedAt } = await getReceipt(context, 'mega');
    context.clock.setTime('2025-02-01T12:00Z');

    await editReceipt(context, 'mega', { totalCents: 1 });

    expect((await getReceipt(context, 'mega')).updatedAt).toBeGreaterThan(updatedAt);
  });

  test('applies a newer policy, which a status change does not', async () => {
    await saveReceipt(context, createMegamartDraft({ items: [] }));
    const policyCatalog = { ...megamartCatalog, policies: [{ ...megamartPolicy, windowDays: 30 }] };
    const updated = await restartApp({ ...context, policyCatalog });

    await setReceiptStatus(updated, 'mega', 'kept');
    expect((await getReceipt(updated, 'mega')).deadline.date).toBe('2025-05-30');

    await editReceipt(updated, 'mega', {});
    expect((await getReceipt(updated, 'mega')).deadline.date).toBe('2025-03-31');
  });
});

describe('notification permission', () => {
  test('is requested once, at the first save with a deadline', async () => {
    context.reminderScheduler.promptAnswer = 'denied';

    await saveReceipt(context, createShopDraft('2025-03-20'));
    await saveReceipt(context, createMegamartDraft());

    expect(context.reminderScheduler.promptCount).toBe(1);
  });

  test.each([
    ['an unknown deadline', createShopDraft('2025-03-20', { manualDeadline: null })],
    ['a past deadline', createShopDraft('2025-02-20')],
  ])('is not requested for %s', async (_, draft) => {
    await saveReceipt(context, draft);

    expect(context.reminderScheduler.promptCount).toBe(0);
  });

  test('is not requested while reminders are off', async () => {
    await saveSettings(context, { remindersEnabled: false });

    await saveReceipt(context, createShopDraft('2025-03-20'));

    expect(context.reminderScheduler.promptCount).toBe(0);
  });
});
