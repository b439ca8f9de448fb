import { buildDraft } from '@test/factories/drafts';
import { buildPolicy, getBundledPolicy } from '@test/factories/policies';
import { buildDeadline, NO_DELIVERY_DATE, UNLIMITED } from '@test/factories/summaries';

import { computePolicyDeadline } from './policyDeadline';

const computeResult = (policyId, category, overrides) =>
  computePolicyDeadline(
    getBundledPolicy(policyId),
    buildDraft({ purchaseDate: '2027-01-04', ...overrides }),
    category,
  );
const buildDelivery = (deliveryDate) => ({ isDeliveredLater: true, deliveryDate });
const buildSeason = (mode, lastDay) => ({
  purchaseFrom: '2025-03-01',
  purchaseTo: '2025-03-01',
  lastDay,
  mode,
  categoryIds: null,
  excludedCategoryIds: [],
});
const computeWithSeasons = (windowDays, seasonalRules) =>
  computePolicyDeadline(buildPolicy({ windowDays, seasonalRules }), buildDraft(), 'standard').deadline;

describe('counting', () => {
  test('the reasoning states the window, the start event and the calculation', () => {
    expect(computePolicyDeadline(buildPolicy(), buildDraft(), 'standard').reasoning).toEqual([
      { key: 'window', category: 'standard', windowDays: 30 },
      { key: 'startEvent', startEvent: 'purchase' },
      {
        key: 'calculation',
        startDate: '2025-03-01',
        windowDays: 30,
        dayCounting: 'afterStart',
        date: '2025-03-31',
      },
    ]);
  });

  test('inclusive counting makes the purchase day day 1', () => {
    expect(computeResult('best-buy', 'standard').deadline).toEqual(buildDeadline('2027-01-18'));
  });

  test('a store without a window has no time limit', () => {
    expect(computeResult('costco', 'standard').deadline).toEqual(UNLIMITED);
  });

  test.each(['target', 'costco', 'amazon'])(
    'a missing purchase date makes the deadline unknown at %s',
    (policyId) => {
      const { deadline } = computeResult(policyId, 'standard', {
        purchaseDate: null,
        ...buildDelivery('2027-01-06'),
      });
      expect(deadline).toEqual({ kind: 'unknown', missingValue: 'purchaseDate' });
    },
  );
});

describe('delivery', () => {
  test('a category that counts from delivery needs the delivery date', () => {
    expect(computeResult('walmart', 'majorAppliances').deadline).toEqual(NO_DELIVERY_DATE);
  });

  test('a category without a start event inherits that of the delivered order', () => {
    expect(computeResult('best-buy', 'phones', buildDelivery('2027-01-08')).deadline).toEqual(
      buildDeadline('2027-01-21'),
    );
  });

  test('a category with its own start event keeps it in a delivered order', () => {
    expect(computeResult('gap', 'marketplaceItems', buildDelivery('2027-01-08')).deadline).toEqual(
      buildDeadline('2027-02-03'),
    );
  });

  test('a delivery date does not count until "Delivered later" is ticked', () => {
    expect(computeResult('apple', 'standard', { deliveryDate: '2027-01-08' }).deadline).toEqual(
      buildDeadline('2027-01-18'),
    );
  });

  test('the reasoning says so when a store counts a delivered order from the purchase', () => {
    expect(computeResult('target', 'standard', buildDelivery('2027-01-08')).reasoning).toContainEqual({
      key: 'deliveryNotCounted',
    });
  });
});

describe('memberships', () => {
  test.each([
    ['replaces the window', 'best-buy', 'standard', 'my-best-buy-plus-total', '2027-03-04'],
    ['adds days', 'target', 'standard', 'target-circle', '2027-05-04'],
    ['leaves an excluded category alone', 'target', 'appleProducts', 'target-circle', '2027-01-18'],
    ['of another store has no effect', 'target', 'standard', 'rei-co-op', '2027-04-04'],
  ])('a membership %s', (_title, policyId, category, membershipId, expectedDate) => {
    expect(computeResult(policyId, category, { membershipId }).deadline).toEqual(buildDeadline(expectedDate));
  });
});

describe('seasonal rules', () => {
  test.each([
    ['2026-09-30', '2026-12-29'],
    ['2026-10-01', '2027-01-31'],
    ['2026-12-20', '2027-03-20'],
  ])('a Walmart purchase on %s can be returned until %s', (purchaseDate, expectedDate) => {
    expect(computeResult('walmart', 'standard', { purchaseDate }).deadline).toEqual(
      buildDeadline(expectedDate),
    );
  });

  test.each([
    ['2026-12-30', '2027-01-31'],
    ['2026-12-31', '2027-03-30'],
  ])("a Kohl's purchase on %s can be returned until %s", (purchaseDate, expectedDate) => {
    expect(computeResult('kohls', 'standard', { purchaseDate }).deadline).toEqual(
      buildDeadline(expectedDate),
    );
  });

  test.each([
    ['standard', '2027-01-31'],
    ['appleProducts', '2027-01-15'],
    ['phones', '2026-11-27'],
  ])('a November Amazon order in %s can be returned until %s', (category, expectedDate) => {
    const { deadline } = computeResult('amazon', category, {
      purchaseDate: '2026-11-10',
      deliveryDate: '2026-11-12',
    });
    expect(deadline).toEqual(buildDeadline(expectedDate));
  });

  test('a season does not stand in for a missing delivery date', () => {
    expect(computeResult('amazon', 'standard', { purchaseDate: '2026-11-10' }).deadline).toEqual(
      NO_DELIVERY_DATE,
    );
  });

  test.each([
    ['design-rewards', '2026-12-25'],
    [null, '2026-11-30'],
  ])("a members' season with membershipId=%s gives %s", (membershipId, expectedDate) => {
    const { deadline } = computeResult('at-home', 'seasonalDecor', {
      purchaseDate: '2026-10-01',
      membershipId,
    });
    expect(deadline).toEqual(buildDeadline(expectedDate));
  });

  test('a replacing rule ends "No time limit"', () => {
    expect(computeWithSeasons(null, [buildSeason('replace', '2025-05-01')])).toEqual(
      buildDeadline('2025-05-01'),
    );
  });

  test('an extending rule leaves "No time limit" alone', () => {
    expect(computeWithSeasons(null, [buildSeason('extend', '2025-05-01')])).toEqual(UNLIMITED);
  });

  test('the earliest result of several matching rules takes precedence', () => {
    const rules = [buildSeason('replace', '2025-06-01'), buildSeason('extend', '2025-05-01')];
    expect(computeWithSeasons(30, rules)).toEqual(buildDeadline('2025-05-01'));
  });
});
