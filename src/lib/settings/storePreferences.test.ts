import { createMegamartDraft, createShopDraft, editReceipt } from '@test/fixtures/drafts';
import { openTestContext } from '@test/fixtures/testContext';

import { saveReceipt } from '@/lib/receipts/saveReceipt';

import { listStorePreferences, removeStorePreference } from './storePreferences';

let context;
beforeEach(async () => {
  context = await openTestContext();
});

const createDays = (dayCount) => ({ manualDeadline: { kind: 'days', dayCount } });
const saveShopWindow = (id, dayCount) =>
  saveReceipt(context, createShopDraft('', { id, ...createDays(dayCount) }));

test('a ticked membership is remembered', async () => {
  await saveReceipt(context, createMegamartDraft({ membershipId: 'plus' }));

  expect(await listStorePreferences(context)).toEqual([
    { storeKey: 'megamart', storeName: 'Megamart', membershipId: 'plus', windowDays: null },
  ]);
});

test('a new receipt without a membershipId removes the stored membership', async () => {
  await saveReceipt(context, createMegamartDraft({ membershipId: 'plus' }));

  await saveReceipt(context, createMegamartDraft({ id: 'later' }));

  expect(await listStorePreferences(context)).toEqual([]);
});

test('a number of days is remembered for a store without a policy', async () => {
  await saveShopWindow('first', 14);

  expect(await listStorePreferences(context)).toMatchObject([{ storeName: 'Corner Shop', windowDays: 14 }]);
});

test('a number of days is not remembered for a covered store', async () => {
  await saveReceipt(context, createMegamartDraft(createDays(14)));

  expect(await listStorePreferences(context)).toEqual([]);
});

test('a one-off date leaves the remembered window', async () => {
  await saveShopWindow('first', 14);

  await saveReceipt(context, createShopDraft('2025-04-01'));

  expect(await listStorePreferences(context)).toMatchObject([{ windowDays: 14 }]);
});

describe('editing an older receipt', () => {
  beforeEach(async () => {
    await saveShopWindow('older', 30);
    await saveShopWindow('newer', 14);
  });

  test('leaves the newer window', async () => {
    await editReceipt(context, 'older', { totalCents: 1 });

    expect(await listStorePreferences(context)).toMatchObject([{ windowDays: 14 }]);
  });

  test('replaces the window when the edit changes it', async () => {
    await editReceipt(context, 'older', createDays(21));

    expect(await listStorePreferences(context)).toMatchObject([{ windowDays: 21 }]);
  });

  test('does not bring back a removed preference', async () => {
    const [{ storeKey }] = await listStorePreferences(context);
    await removeStorePreference(context, storeKey);

    await editReceipt(context, 'older', { totalCents: 1 });

    expect(await listStorePreferences(context)).toEqual([]);
  });
});
