import { createMegamartDraft, createTemporaryPhoto } from '@test/fixtures/drafts';
import { openTestContext } from '@test/fixtures/testContext';

import { createEmptyItem } from '@/lib/drafts/createDraft';
import { saveReceipt } from '@/lib/receipts/saveReceipt';

import { exportReceipts } from './exportReceipts';

let context;
beforeEach(async () => {
  context = await openTestContext();
});

async function exportDraft(overrides) {
  await saveReceipt(context, createMegamartDraft(overrides));
  await exportReceipts(context);
  return context.fileTransfer.sharedFiles[0];
}

test('the export is one dated, versioned file with the receipts and store preferences', async () => {
  const { fileName, text } = await exportDraft({ membershipId: 'plus' });

  expect(fileName).toBe('tillday-2025-03-01.json');
  expect(JSON.parse(text)).toMatchObject({
    format: 'tillday-export',
    version: 1,
    receipts: [{ id: 'mega', items: [{ name: 'AirPods' }, { name: 'T-shirt' }] }],
    storePreferences: [{ membershipId: 'plus' }],
  });
});

test('the export has no photo, OCR text or card digits', async () => {
  const { text } = await exportDraft({ photos: [createTemporaryPhoto(context)] });

  expect(text).not.toMatch(/\.jpg|QUENTIN|4821/);
});

test('a quoted row keeps its date and loses the digits of any card', async () => {
  const quote = 'MC 7305  RETURN BY 03/10/2025';
  const printedReturn = { term: { kind: 'date', date: '2025-03-10' }, quote, selection: 'printed' };

  const { text } = await exportDraft({ printedReturn });

  expect(text).toContain('MC ••••  RETURN BY 03/10/2025');
  expect(text).not.toContain('7305');
});

test.each([
  ['RTX 4070', 'RTX 4070'],
  ['PAID WITH 4821', 'PAID WITH ••••'],
  ['Visa 7305', 'Visa ••••'],
  ['XXXXXXXXXXXX7305', 'XXXXXXXXXXXX••••'],
  ['5500 0000 0000 7305', '•••• •••• •••• ••••'],
])('the item name %s is exported as %s', async (name, expected) => {
  const { text } = await exportDraft({ items: [{ ...createEmptyItem('item'), name }] });

  expect(JSON.parse(text).receipts[0].items[0].name).toBe(expected);
});
