import { createMegamartDraft } from '@test/fixtures/drafts';
import { openTestContext } from '@test/fixtures/testContext';

import { getReceipt } from './queries';
import { saveReceipt } from './saveReceipt';
import { setItemStatus, setReceiptStatus } from './setStatus';

let context;
beforeEach(async () => {
  context = await openTestContext();
  await saveReceipt(context, createMegamartDraft());
});

const listTexts = () => context.reminderScheduler.listScheduled().map(({ text }) => text);

test.each(['returned', 'kept'])(
  'marking a receipt %s records the day and cancels its reminders',
  async (status) => {
    await setReceiptStatus(context, 'mega', status);

    expect(await getReceipt(context, 'mega')).toMatchObject({ status, closedOn: '2025-03-01' });
    expect(listTexts()).toEqual([]);
  },
);

test("returning one item leaves the other item's reminders", async () => {
  await setItemStatus(context, 'mega', 'airpods', 'returned');

  expect(listTexts()).toEqual(Array(4).fill(expect.stringContaining('T-shirt')));
});

test('reopening a receipt restores its items and reminders exactly', async () => {
  await setItemStatus(context, 'mega', 'airpods', 'returned');
  const { updatedAt, ...expectedReceipt } = await getReceipt(context, 'mega');
  const expectedTexts = listTexts();

  await setReceiptStatus(context, 'mega', 'kept');
  await setReceiptStatus(context, 'mega', 'open');

  expect(await getReceipt(context, 'mega')).toMatchObject(expectedReceipt);
  expect(listTexts()).toEqual(expectedTexts);
});

test('a status change that overlaps a save is kept', async () => {
  await Promise.all([
    saveReceipt(context, createMegamartDraft({ totalCents: 5 })),
    setItemStatus(context, 'mega', 'shirt', 'kept'),
  ]);

  expect(await getReceipt(context, 'mega')).toMatchObject({ totalCents: 5, items: [{}, { status: 'kept' }] });
});
