import { createMegamartDraft, createShopDraft, createTemporaryPhoto } from '@test/fixtures/drafts';
import { openTestContext } from '@test/fixtures/testContext';

import { loadSettings, saveSettings } from '@/lib/settings/settings';
import { listStorePreferences } from '@/lib/settings/storePreferences';
import { DEFAULT_SETTINGS } from '@/lib/settings/types';
import { exportReceipts } from '@/lib/transfer/exportReceipts';

import { deleteAllData, deleteReceipt } from './deleteReceipt';
import { getReceipt, listReceipts } from './queries';
import { removeOrphanFiles } from './removeOrphans';
import { saveReceipt } from './saveReceipt';

let context;
beforeEach(async () => {
  context = await openTestContext();
  await saveReceipt(context, createMegamartDraft({ photos: [createTemporaryPhoto(context)] }));
  const manualDeadline = { kind: 'days', dayCount: 14 };
  await saveReceipt(
    context,
    createShopDraft('', { manualDeadline, photos: [createTemporaryPhoto(context)] }),
  );
  // Each receipt now has one delivered notification.
  context.clock.setTime('2025-03-09T12:00Z');
});

const listReceiptIds = (notifications) => [...new Set(notifications.map(({ receiptId }) => receiptId))];

describe('deleting a receipt', () => {
  test('removes its row and photo only', async () => {
    const { photoFileNames } = await getReceipt(context, 'shop');

    await deleteReceipt(context, 'mega');

    expect(await listReceipts(context)).toMatchObject([{ id: 'shop' }]);
    expect(await context.photoStorage.listFileNames()).toEqual(photoFileNames);
  });

  test('cancels its pending notifications and dismisses its delivered ones', async () => {
    await deleteReceipt(context, 'mega');

    expect(listReceiptIds(context.reminderScheduler.listScheduled())).toEqual(['shop']);
    expect(listReceiptIds(context.reminderScheduler.listDelivered())).toEqual(['shop']);
  });

  test.each(['Megamart', 'AirPods', 'QUENTIN', '4821'])('erases %s from the database file', async (text) => {
    expect(context.databaseFile.containsText(text)).toBe(true);

    await deleteReceipt(context, 'mega');

    expect(context.databaseFile.containsText(text)).toBe(false);
  });

  test('removes an export file that lists it', async () => {
    await exportReceipts(context);

    await deleteReceipt(context, 'mega');

    expect(context.temporaryFiles.uris.size).toBe(0);
  });
});

describe('deleting all data', () => {
  test('empties the receipts, settings and store preferences', async () => {
    await saveSettings(context, { language: 'es' });

    await deleteAllData(context);

    expect(await listReceipts(context)).toEqual([]);
    expect(await loadSettings(context)).toEqual(DEFAULT_SETTINGS);
    expect(await listStorePreferences(context)).toEqual([]);
  });

  test('leaves no text, file, notification or logged error', async () => {
    await exportReceipts(context);
    context.errorLog.recordError('scan', new Error());

    await deleteAllData(context);

    const texts = ['Megamart', 'AirPods', 'QUENTIN', 'Corner Shop', 'cornershop'];
    expect(texts.filter((text) => context.databaseFile.containsText(text))).toEqual([]);
    expect([...context.photoStorage.files, ...context.temporaryFiles.uris]).toEqual([]);
    expect(context.reminderScheduler.listScheduled()).toEqual([]);
    expect(context.reminderScheduler.listDelivered()).toEqual([]);
    expect(context.errorLog.entries).toEqual([]);
  });
});

describe('removing orphan files', () => {
  test('deletes only the photos that no receipt names', async () => {
    const expectedNames = await context.photoStorage.listFileNames();
    await context.photoStorage.storePhoto(context.temporaryFiles.createFile(), 'orphan.jpg');

    await removeOrphanFiles(context);

    expect(await context.photoStorage.listFileNames()).toEqual(expectedNames);
  });

  test('keeps the photo of a save in progress', async () => {
    const draft = createShopDraft('2025-03-20', { id: 'new', photos: [createTemporaryPhoto(context)] });

    await Promise.all([saveReceipt(context, draft), removeOrphanFiles(context)]);

    expect(context.photoStorage.files.size).toBe(3);
  });
});
