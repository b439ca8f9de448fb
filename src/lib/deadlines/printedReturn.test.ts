import { buildDraft, buildItem, buildPrintedDate } from '@test/factories/drafts';
import { buildPolicy, getBundledPolicy } from '@test/factories/policies';
import { buildDeadline } from '@test/factories/summaries';

import { describePrintedReturn } from './printedReturn';

const describeAtStoreA = (overrides) => describePrintedReturn(buildPolicy(), buildDraft(overrides), null);

test.each([
  ['2025-03-15', 'earliest', true],
  ['2025-03-15', 'policy', false],
  ['2025-04-15', 'earliest', false],
  ['2025-04-15', 'printed', true],
])(
  'against a policy date of March 31, %s with selection=%s has isApplied=%s',
  (date, selection, isApplied) => {
    const printedReturn = buildPrintedDate(date, selection);
    expect(describeAtStoreA({ printedReturn })).toEqual({ date, quote: printedReturn.quote, isApplied });
  },
);

test('a date is offered at a store without a policy', () => {
  const draft = buildDraft({ printedReturn: buildPrintedDate('2025-04-15') });
  expect(describePrintedReturn(null, draft, null)).toMatchObject({ date: '2025-04-15', isApplied: false });
});

test('an item is described by its own date', () => {
  const item = buildItem({ printedReturn: buildPrintedDate('2025-03-10') });
  const draft = buildDraft({ items: [item], printedReturn: buildPrintedDate('2025-03-20') });
  expect(describePrintedReturn(buildPolicy(), draft, item)).toMatchObject({
    date: '2025-03-10',
    isApplied: true,
  });
});

test("a date that equals the policy's is not offered", () => {
  expect(describeAtStoreA({ printedReturn: buildPrintedDate('2025-03-31') })).toBeNull();
});

test('printed days are not offered without a purchase date', () => {
  const printedReturn = {
    term: { kind: 'days', dayCount: 7 },
    quote: 'WITHIN 7 DAYS',
    selection: 'earliest',
  };
  expect(describeAtStoreA({ printedReturn, purchaseDate: null })).toBeNull();
});

test('a date is not offered under a manual deadline', () => {
  const overrides = {
    printedReturn: buildPrintedDate('2025-03-15'),
    manualDeadline: buildDeadline('2025-05-01'),
  };
  expect(describeAtStoreA(overrides)).toBeNull();
});

test('a later date is not offered when every item has a shorter category window', () => {
  const draft = buildDraft({
    items: [buildItem({ name: 'AIRPODS' })],
    printedReturn: buildPrintedDate('2025-04-15'),
  });
  expect(describePrintedReturn(getBundledPolicy('target'), draft, null)).toBeNull();
});
