import {
  createMegamartDraft,
  createShopDraft,
  createTemporaryPhoto,
  editReceipt,
} from '@test/fixtures/drafts';
import { createRandomDrafts } from '@test/fixtures/randomDrafts';
import { openTestContext } from '@test/fixtures/testContext';

import { bundledCatalog } from '@/lib/policies/catalog';
import { MAX_IMPORT_BYTES } from '@/lib/receipts/limits';
import { getReceipt, listReceipts } from '@/lib/receipts/queries';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import { setItemStatus } from '@/lib/receipts/setStatus';
import { listStorePreferences } from '@/lib/settings/storePreferences';

import { exportReceipts } from './exportReceipts';
import { importReceipts } from './importReceipts';

let oldPhone;
let newPhone;
beforeEach(async () => {
  oldPhone = await openTestContext();
  newPhone = await openTestContext();
  await saveReceipt(
    oldPhone,
    createMegamartDraft({ membershipId: 'plus', photos: [createTemporaryPhoto(oldPhone)] }),
  );
  await setItemStatus(oldPhone, 'mega', 'airpods', 'returned');
});

async function exportText(context) {
  await exportReceipts(context);
  return context.fileTransfer.sharedFiles.at(-1).text;
}

function importText(context, text) {
  context.fileTransfer.setPickedText(text);
  return importReceipts(context);
}

const transferReceipts = async (source, target) => importText(target, await exportText(source));
const createCounts = (addedCount, updatedCount, unchangedCount) => ({
  kind: 'imported',
  addedCount,
  updatedCount,
  unchangedCount,
});

test('a new phone gets the receipts, preferences and reminders, without the local fields', async () => {
  expect(await transferReceipts(oldPhone, newPhone)).toEqual(createCounts(1, 0, 0));

  expect(await getReceipt(newPhone, 'mega')).toEqual({
    ...(await getReceipt(oldPhone, 'mega')),
    cardLast4: null,
    photoFileNames: [],
    ocrText: '',
  });
  expect(await listStorePreferences(newPhone)).toEqual(await listStorePreferences(oldPhone));
  expect(newPhone.reminderScheduler.listScheduled()).toEqual(oldPhone.reminderScheduler.listScheduled());
});

test('receipts from the bundled stores export the same file after a transfer', async () => {
  const source = await openTestContext({ policyCatalog: bundledCatalog });
  source.reminderScheduler.permission = 'denied';
  for (const draft of createRandomDrafts(100, '2026-01-01', 1)) await saveReceipt(source, draft);

  await transferReceipts(source, newPhone);

  expect(await exportText(newPhone)).toBe(await exportText(source));
});

test('importing the same file again changes nothing', async () => {
  await transferReceipts(oldPhone, newPhone);

  expect(await transferReceipts(oldPhone, newPhone)).toEqual(createCounts(0, 0, 1));
  expect(await listReceipts(newPhone)).toHaveLength(1);
});

test('a newer copy replaces the receipt but keeps its photo, OCR text and card digits', async () => {
  const { photoFileNames, ocrText, cardLast4 } = await getReceipt(oldPhone, 'mega');
  await transferReceipts(oldPhone, newPhone);
  await editReceipt(newPhone, 'mega', { totalCents: 1, items: [] });

  expect(await transferReceipts(newPhone, oldPhone)).toEqual(createCounts(0, 1, 0));

  const expected = { totalCents: 1, items: [], photoFileNames, ocrText, cardLast4 };
  expect(await getReceipt(oldPhone, 'mega')).toMatchObject(expected);
});

test('an older copy does not undo a status change', async () => {
  const text = await exportText(oldPhone);
  await setItemStatus(oldPhone, 'mega', 'shirt', 'kept');

  await importText(oldPhone, text);

  expect((await getReceipt(oldPhone, 'mega')).items[1].status).toBe('kept');
});

test("a store's local preference takes precedence", async () => {
  await saveReceipt(oldPhone, createShopDraft('', { manualDeadline: { kind: 'days', dayCount: 30 } }));
  await saveReceipt(newPhone, createShopDraft('', { manualDeadline: { kind: 'days', dayCount: 14 } }));

  await transferReceipts(oldPhone, newPhone);

  expect(await listStorePreferences(newPhone)).toMatchObject([{ windowDays: 14 }, { membershipId: 'plus' }]);
});

test('card numbers and local fields that were added to a file are not stored', async () => {
  const file = JSON.parse(await exportText(oldPhone));
  Object.assign(file.receipts[0], {
    merchant: 'A 4111111111114821',
    ocrText: '4111',
    photoFileNames: ['4111'],
  });

  expect(await importText(newPhone, JSON.stringify(file))).toEqual(createCounts(1, 0, 0));
  expect(newPhone.databaseFile.containsText('4111')).toBe(false);
});

test('a file that an editor saved with a byte order mark and CRLF is accepted', async () => {
  const indented = JSON.stringify(JSON.parse(await exportText(oldPhone)), null, 2);

  expect(await importText(newPhone, `\uFEFF${indented.replaceAll('\n', '\r\n')}`)).toEqual(
    createCounts(1, 0, 0),
  );
});

test('cancelling the picker imports nothing', async () => {
  expect(await importReceipts(newPhone)).toEqual({ kind: 'cancelled' });
});

test('a file over the size limit is refused unread', async () => {
  newPhone.fileTransfer.pickedFile = { byteCount: MAX_IMPORT_BYTES + 1, readText: jest.fn() };

  expect(await importReceipts(newPhone)).toEqual({ kind: 'refused', cause: 'tooLarge' });
  expect(newPhone.fileTransfer.pickedFile.readText).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', 'foreign', () => ''],
  ["another app's JSON", 'foreign', () => '{"version":1,"receipts":[]}'],
  ['a later format', 'newerVersion', () => '{"format":"tillday-export","version":2}'],
  ['a truncated export', 'damaged', (text) => text.slice(0, -40)],
  ['an impossible date', 'damaged', (text) => text.replace('2025-03-15', '2025-02-30')],
  ['a negative total', 'damaged', (text) => text.replace('19400', '-19400')],
  ['an unknown reasoning step', 'damaged', (text) => text.replace('"calculation"', '"guess"')],
  ['an http source', 'damaged', (text) => text.replace('https://', 'http://')],
  ['a script as the source', 'damaged', (text) => text.replace('https://', 'javascript://')],
  ['a path as an id', 'damaged', (text) => text.replace('"mega"', '"../settings"')],
  [
    'a repeated receipt',
    'damaged',
    (text) => text.replace(/"receipts":\[(.*)\],"store/, '"receipts":[$1,$1],"store'),
  ],
])('%s is refused as %s and leaves nothing behind', async (_, cause, alterText) => {
  const result = await importText(newPhone, alterText(await exportText(oldPhone)));

  expect(result).toEqual({ kind: 'refused', cause });
  expect([...(await listReceipts(newPhone)), ...newPhone.temporaryFiles.uris]).toEqual([]);
});
