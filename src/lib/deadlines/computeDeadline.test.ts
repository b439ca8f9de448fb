import { buildDraft, buildItem, buildPrintedDate } from '@test/factories/drafts';
import { getBundledPolicy } from '@test/factories/policies';
import { buildDeadline, NO_DELIVERY_DATE, NO_POLICY, NOT_RETURNABLE } from '@test/factories/summaries';

import { computeDeadline } from './computeDeadline';

function computeResult(policyId, draftOverrides, itemOverrides = {}) {
  const draft = buildDraft({ purchaseDate: '2027-01-04', ...draftOverrides });
  return computeDeadline(
    policyId && getBundledPolicy(policyId),
    draft,
    itemOverrides && buildItem(itemOverrides),
  );
}

describe('categories', () => {
  test('a store without a policy has an unknown deadline', () => {
    expect(computeResult(null, {})).toEqual({ category: 'standard', deadline: NO_POLICY, reasoning: [] });
  });

  test("the user's category overrides the suggestion", () => {
    const { deadline } = computeResult('target', {}, { name: 'AIRPODS', categoryChoice: 'storeBrand' });
    expect(deadline).toEqual(buildDeadline('2028-01-04'));
  });

  test('a chosen category that the policy lacks falls back to the standard window', () => {
    expect(computeResult('ross', {}, { categoryChoice: 'phones' }).category).toBe('standard');
  });

  test('a receipt without items uses its own category', () => {
    expect(computeResult('target', { categoryChoice: 'electronics' }, null).deadline).toEqual(
      buildDeadline('2027-02-03'),
    );
  });

  test('an item that is not returnable ignores a printed date', () => {
    const printedReturn = buildPrintedDate('2027-02-01', 'printed');
    expect(computeResult('target', { printedReturn }, { name: 'GIFT CARD' }).deadline).toEqual(
      NOT_RETURNABLE,
    );
  });
});

describe('manual deadlines', () => {
  const tenDays = { kind: 'days', dayCount: 10 };

  test.each(['AIRPODS', 'GIFT CARD'])('a manual date takes precedence for %s', (name) => {
    const overrides = {
      manualDeadline: buildDeadline('2027-06-01'),
      printedReturn: buildPrintedDate('2027-01-09'),
    };
    expect(computeResult('target', overrides, { name })).toMatchObject({
      deadline: buildDeadline('2027-06-01'),
      reasoning: [{ key: 'manual' }, { key: 'manualDate', date: '2027-06-01' }],
    });
  });

  test('manual days count after the purchase at every store', () => {
    expect(computeResult('best-buy', { manualDeadline: tenDays }).deadline).toEqual(
      buildDeadline('2027-01-14'),
    );
  });

  test('manual days need the purchase date', () => {
    const { deadline } = computeResult(null, { manualDeadline: tenDays, purchaseDate: null });
    expect(deadline).toEqual({ kind: 'unknown', missingValue: 'purchaseDate' });
  });
});

describe('printed dates', () => {
  test.each([
    ['an earlier date is preselected', 'target', '2027-02-03', 'earliest', '2027-02-03'],
    ['the user can switch back to the policy', 'target', '2027-02-03', 'policy', '2027-04-04'],
    ['a date is preselected over no time limit', 'costco', '2027-02-03', 'earliest', '2027-02-03'],
    ['a later date is only offered', 'target', '2027-06-01', 'earliest', '2027-04-04'],
    ['a later date applies once chosen', 'target', '2027-06-01', 'printed', '2027-06-01'],
    ['a chosen date applies at a store without a policy', null, '2027-06-01', 'printed', '2027-06-01'],
  ])('%s', (_title, policyId, date, selection, expectedDate) => {
    const { deadline } = computeResult(policyId, { printedReturn: buildPrintedDate(date, selection) });
    expect(deadline).toEqual(buildDeadline(expectedDate));
  });

  test('a date is only offered when the deadline is unknown', () => {
    expect(computeResult(null, { printedReturn: buildPrintedDate('2027-02-03') }).deadline).toEqual(
      NO_POLICY,
    );
  });

  test('the reasoning ends with the quoted line', () => {
    const { reasoning } = computeResult('target', { printedReturn: buildPrintedDate('2027-02-03') });
    expect(reasoning.at(-1)).toEqual({ key: 'printed', quote: 'RETURN BY 2027-02-03', date: '2027-02-03' });
  });

  test.each([
    ['target', '2027-01-11'],
    ['best-buy', '2027-01-10'],
  ])('printed days follow the day counting of %s', (policyId, expectedDate) => {
    const printedReturn = {
      term: { kind: 'days', dayCount: 7 },
      quote: 'WITHIN 7 DAYS',
      selection: 'earliest',
    };
    expect(computeResult(policyId, { printedReturn }).deadline).toEqual(buildDeadline(expectedDate));
  });

  test('a receipt-wide date does not lengthen a shorter category window', () => {
    const printedReturn = buildPrintedDate('2027-06-01', 'printed');
    expect(computeResult('target', { printedReturn }, { name: 'AIRPODS' }).deadline).toEqual(
      buildDeadline('2027-01-18'),
    );
  });

  test('a receipt-wide date does not stand in for the delivery date of a shorter category window', () => {
    const printedReturn = buildPrintedDate('2027-06-01', 'printed');
    expect(computeResult('walmart', { printedReturn }, { name: 'GE WASHER' }).deadline).toEqual(
      NO_DELIVERY_DATE,
    );
  });

  test('a date chosen under an item lengthens its category window', () => {
    const item = { name: 'AIRPODS', printedReturn: buildPrintedDate('2027-01-25', 'printed') };
    expect(computeResult('target', {}, item).deadline).toEqual(buildDeadline('2027-01-25'));
  });

  test("the earlier of the receipt's and the item's date is preselected", () => {
    const { deadline } = computeResult(
      'target',
      { printedReturn: buildPrintedDate('2027-02-01') },
      { printedReturn: buildPrintedDate('2027-03-01') },
    );
    expect(deadline).toEqual(buildDeadline('2027-02-01'));
  });
});
