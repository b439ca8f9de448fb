import {
  buildDeadline,
  buildItemSummary,
  buildSummary,
  NO_POLICY,
  UNLIMITED,
} from '@test/factories/summaries';

import { createEntries } from './sections';
import { summarizeReceipts } from './summary';

const airpods = buildItemSummary('AIRPODS', buildDeadline('2027-01-12'), { priceCents: 12_999 });
const tee = buildItemSummary('TEE', buildDeadline('2027-03-29'), { priceCents: 1200 });
const target = { totalCents: 15_000, items: [airpods, tee] };

const buildDollarAmounts = (cents) => [{ currency: 'USD', cents }];
const computeSummary = (receipts, today = '2027-01-10') =>
  summarizeReceipts(createEntries(receipts.map(buildSummary), today), today);

test('a wholly open receipt counts its total', () => {
  expect(computeSummary([target])).toMatchObject({
    returnable: buildDollarAmounts(15_000),
    returned: [],
    openCount: 1,
  });
});

test('this week counts only the items due within seven days', () => {
  expect(computeSummary([target]).thisWeek).toEqual(buildDollarAmounts(12_999));
});

test('a partly expired receipt counts the prices of its remaining items', () => {
  expect(computeSummary([target], '2027-01-13').returnable).toEqual(buildDollarAmounts(1200));
});

test('a partly returned receipt is split by item price', () => {
  expect(computeSummary([{ ...target, items: [{ ...airpods, status: 'returned' }, tee] }])).toMatchObject({
    returnable: buildDollarAmounts(1200),
    returned: buildDollarAmounts(12_999),
  });
});

test('a wholly returned receipt counts its total as returned', () => {
  expect(computeSummary([{ ...target, status: 'returned' }])).toMatchObject({
    returnable: [],
    returned: buildDollarAmounts(15_000),
    openCount: 0,
  });
});

test('part of a discounted receipt never counts for more than its total', () => {
  expect(computeSummary([{ ...target, totalCents: 9000 }]).thisWeek).toEqual(buildDollarAmounts(9000));
});

test('a receipt without a total counts its item prices', () => {
  expect(computeSummary([{ ...target, totalCents: null }]).returnable).toEqual(buildDollarAmounts(14_199));
});

test('an unknown deadline is not returnable money', () => {
  expect(computeSummary([{ deadline: NO_POLICY }])).toMatchObject({
    returnable: [],
    openCount: 0,
    nextEntry: null,
  });
});

test('no time limit is returnable money without a next deadline', () => {
  expect(computeSummary([{ deadline: UNLIMITED }])).toMatchObject({
    returnable: buildDollarAmounts(2500),
    nextEntry: null,
  });
});

test('currencies are summed separately, largest first', () => {
  expect(
    computeSummary([{ totalCents: 100 }, { totalCents: 900, currency: 'MXN' }, { totalCents: 200 }])
      .returnable,
  ).toEqual([
    { currency: 'MXN', cents: 900 },
    { currency: 'USD', cents: 300 },
  ]);
});

test('the next entry has the nearest deadline', () => {
  expect(computeSummary([{ id: 'later' }, { ...target, id: 'sooner' }]).nextEntry.receipt.id).toBe('sooner');
});
