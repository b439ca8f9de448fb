import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getReceipt, listReceipts } from '@/lib/receipts/queries';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { loadSettings } from '@/lib/settings/settings';
import { listStorePreferences } from '@/lib/settings/storePreferences';
import { importReceipts } from '@/lib/transfer/importReceipts';

import { FakeDatabaseFile } from '../fakes/databaseFile';
import { openTestContext } from '../fixtures/testContext';

// The fixtures are what version 1 wrote. They are never regenerated: every later release must open them.

const readFixture = (fileName) => readFileSync(join(__dirname, '../fixtures', fileName));

const openDatabaseV1 = () =>
  openTestContext({ databaseFile: new FakeDatabaseFile(readFixture('databaseV1.sqlite')) });

async function importExportV1() {
  const context = await openTestContext();
  context.fileTransfer.setPickedText(readFixture('exportV1.json').toString());
  await importReceipts(context);
  return context;
}

describe.each([
  ['database', openDatabaseV1],
  ['export', importExportV1],
])('a version 1 %s', (_, openFixture) => {
  test('lists its receipts', async () => {
    const receipts = await listReceipts(await openFixture());

    expect(receipts.sort((first, second) => first.id.localeCompare(second.id))).toMatchObject([
      { merchant: 'Megamart', totalCents: 19_400, items: [{ name: 'AirPods' }, { name: 'T-shirt' }] },
      { merchant: 'Boutique', status: 'kept', deadline: { date: '2025-03-20' } },
      { merchant: 'Café 小店', currency: 'EUR', deadline: { date: '2025-03-09' } },
      { merchant: 'Market Stall', purchaseDate: null, totalCents: null, deadline: { kind: 'unknown' } },
    ]);
  });

  test("keeps each item's deadline and status, and the policy behind them", async () => {
    expect(await getReceipt(await openFixture(), 'mega')).toMatchObject({
      membershipId: 'plus',
      policySnapshot: { sourceUrl: 'https://megamart.example/returns', verifiedOn: '2025-01-15' },
      items: [
        {
          category: 'appleProducts',
          deadline: { date: '2025-03-15' },
          status: 'returned',
          closedOn: '2025-03-01',
        },
        { category: 'standard', deadline: { date: '2025-06-29' }, status: 'open', closedOn: null },
      ],
    });
  });

  test('keeps the reasoning', async () => {
    const { reasoning } = await getReceipt(await openFixture(), 'printed');

    expect(reasoning).toContainEqual({ key: 'printed', quote: 'RETURN BY 03/20/2025', date: '2025-03-20' });
  });

  test('keeps the store preferences', async () => {
    expect(await listStorePreferences(await openFixture())).toMatchObject([
      { storeName: 'Café 小店', windowDays: 8 },
      { storeName: 'Megamart', membershipId: 'plus' },
    ]);
  });
});

describe('a version 1 database', () => {
  test('keeps the photos, card digits and OCR text', async () => {
    expect(await getReceipt(await openDatabaseV1(), 'mega')).toMatchObject({
      photoFileNames: ['id-1.jpg', 'id-2.jpg'],
      cardLast4: '4821',
      ocrText: expect.stringContaining('CASHIER QUENTIN'),
    });
  });

  test('keeps the settings', async () => {
    expect(await loadSettings(await openDatabaseV1())).toMatchObject({
      language: 'es',
      reminderTime: '18:30',
    });
  });

  test('does not repeat the reminder that had fired', async () => {
    const context = await openDatabaseV1();
    context.clock.setTime('2025-03-02T11:00-05:00');
    context.reminderScheduler.permission = 'granted';

    await reconcileReminders(context);

    const scheduled = context.reminderScheduler
      .listScheduled()
      .filter(({ receiptId }) => receiptId === 'shop');
    expect(scheduled.map(({ offsetDays }) => offsetDays)).toEqual([3, 1, 0]);
  });
});
