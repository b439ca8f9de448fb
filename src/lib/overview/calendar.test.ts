import { buildDeadline, buildItemSummary, buildSummary, UNLIMITED } from '@test/factories/summaries';

import { indexEntriesByDate } from './calendar';
import { createEntries } from './sections';

const TODAY = '2027-01-10';
const airpods = buildItemSummary('AIRPODS', buildDeadline('2027-01-05'));
const tee = buildItemSummary('TEE', buildDeadline('2027-01-20'));

const indexReceipts = (...receipts) =>
  indexEntriesByDate(createEntries(receipts.map(buildSummary), TODAY), TODAY);

test('each item deadline has an entry that describes that date', () => {
  expect(Object.fromEntries(indexReceipts({ items: [airpods, tee] }))).toMatchObject({
    '2027-01-05': [{ state: { displayStatus: 'expired', daysLeft: -5, dueItemNames: ['AIRPODS'] } }],
    '2027-01-20': [{ state: { displayStatus: 'open', daysLeft: 10, dueItemNames: ['TEE'] } }],
  });
});

test('a receipt appears once on a date that covers all of it', () => {
  expect(indexReceipts({ items: [tee, tee] }).get('2027-01-20')).toMatchObject([
    { state: { dueItemNames: [] } },
  ]);
});

test("a returned item's date shows it as returned", () => {
  const index = indexReceipts({ status: 'kept', items: [airpods, { ...tee, status: 'returned' }] });
  expect(index.get('2027-01-20')[0].state.displayStatus).toBe('returned');
});

test('receipts without items share their date', () => {
  expect(indexReceipts({ id: 'first' }, { id: 'second' }).get('2027-01-31')).toHaveLength(2);
});

test('a receipt without a date is not in the calendar', () => {
  expect(indexReceipts({ deadline: UNLIMITED }).size).toBe(0);
});
