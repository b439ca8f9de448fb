import { createMegamartDraft, createShopDraft } from '@test/fixtures/drafts';
import { openTestContext } from '@test/fixtures/testContext';

import { getNextReminderTime, getReceipt, hasDuplicate, listReceipts } from './queries';
import { saveReceipt } from './saveReceipt';

let context;
beforeEach(async () => {
  context = await openTestContext();
});

test('the list holds summaries, without OCR text or reasoning', async () => {
  await saveReceipt(context, createMegamartDraft());

  expect(await listReceipts(context)).toEqual([
    {
      id: 'mega',
      merchant: 'Megamart',
      purchaseDate: '2025-03-01',
      totalCents: 19_400,
      currency: 'USD',
      status: 'open',
      deadline: { kind: 'date', date: '2025-05-30' },
      items: [
        {
          name: 'AirPods',
          priceCents: 17_900,
          status: 'open',
          deadline: { kind: 'date', date: '2025-03-15' },
        },
        { name: 'T-shirt', priceCents: 1500, status: 'open', deadline: { kind: 'date', date: '2025-05-30' } },
      ],
    },
  ]);
});

test('an unknown id has no receipt', async () => {
  expect(await getReceipt(context, 'missing')).toBeNull();
});

describe('hasDuplicate', () => {
  test.each([
    ['another spelling of the store', true, { merchant: 'CORNER SHOP #12' }],
    ['the receipt itself', false, { id: 'shop' }],
    ['another store', false, { merchant: 'Other Shop' }],
    ['another date', false, { purchaseDate: '2025-02-28' }],
    ['another total', false, { totalCents: 1251 }],
    ['another currency', false, { currency: 'CAD' }],
  ])('for %s is %s', async (_, expected, changes) => {
    await saveReceipt(context, createShopDraft('2025-03-20'));

    expect(await hasDuplicate(context, createShopDraft('2025-03-20', { id: 'new', ...changes }))).toBe(
      expected,
    );
  });

  test('is false when both totals are missing', async () => {
    const draft = createShopDraft('2025-03-20', { totalCents: null });
    await saveReceipt(context, draft);

    expect(await hasDuplicate(context, { ...draft, id: 'new' })).toBe(false);
  });
});

describe('the next reminder time', () => {
  test('is the soonest one that has not fired', async () => {
    await saveReceipt(context, createShopDraft('2025-03-20'));
    context.clock.setTime('2025-03-14T12:00Z');

    expect(await getNextReminderTime(context, 'shop')).toBe(Date.parse('2025-03-17T09:00-04:00'));
  });

  test('is null without permission', async () => {
    context.reminderScheduler.permission = 'denied';
    await saveReceipt(context, createShopDraft('2025-03-20'));

    expect(await getNextReminderTime(context, 'shop')).toBeNull();
  });

  test('is known for a receipt whose reminders are deferred by the OS limit', async () => {
    for (let index = 0; index < 15; index++) {
      await saveReceipt(context, createShopDraft('2025-03-20', { id: `sooner-${index}` }));
    }
    await saveReceipt(context, createShopDraft('2025-06-20'));

    expect(await getNextReminderTime(context, 'shop')).toBe(Date.parse('2025-06-13T09:00-04:00'));
  });
});
