import { buildDraft, buildItem } from '@test/factories/drafts';
import { getBundledPolicy } from '@test/factories/policies';
import { buildDeadline } from '@test/factories/summaries';

import { isDeliveryDateUsed, listShorterWindows, listWindowOptions } from './windowOptions';

const buildPurchase = (names, overrides) =>
  buildDraft({ purchaseDate: '2027-01-04', items: names.map((name) => buildItem({ name })), ...overrides });
const listShorterCategories = (policyId, names, overrides) =>
  listShorterWindows(getBundledPolicy(policyId), buildPurchase(names, overrides)).map(
    ({ category }) => category,
  );

test('the options are the standard window with the membership, each rule, and "Not returnable"', () => {
  const draft = buildPurchase([], { membershipId: 'target-circle' });
  const options = listWindowOptions(getBundledPolicy('target'), draft, buildItem());
  expect(options.map(({ category, windowDays }) => [category, windowDays])).toEqual([
    ['standard', 120],
    ['electronics', 30],
    ['appleProducts', 14],
    ['phones', 14],
    ['marketplaceItems', 30],
    ['storeBrand', 365],
    ['notReturnable', null],
  ]);
});

test('a shorter window comes with its resulting date', () => {
  expect(listShorterWindows(getBundledPolicy('nike'), buildPurchase(['SHOES']))).toEqual([
    { category: 'appleProducts', windowDays: 14, deadline: buildDeadline('2027-01-17') },
  ]);
});

test('no window is shorter once every item has the shortest', () => {
  expect(listShorterCategories('target', ['AIRPODS', 'GIFT CARD'])).toEqual([]);
});

test('every window is shorter than no time limit', () => {
  expect(listShorterCategories('costco', [])).toHaveLength(getBundledPolicy('costco').categoryRules.length);
});

test('a window that awaits the delivery date is compared by its days', () => {
  expect(listShorterCategories('walmart', ['BATH TOWEL'])[0]).toBe('majorAppliances');
});

test('a window of equal length is shorter when the season excludes it', () => {
  expect(listShorterCategories('gap', ['TEE'], { purchaseDate: '2026-11-01' })).toEqual(['marketplaceItems']);
});

test('a manual deadline leaves no shorter window to offer', () => {
  expect(listShorterCategories('target', [], { manualDeadline: buildDeadline('2027-12-01') })).toEqual([]);
});

test.each([
  ['amazon', 'BATH TOWEL', true],
  ['walmart', 'GE WASHER', true],
  ['walmart', 'BATH TOWEL', false],
])('at %s, whether %s uses the delivery date is %s', (policyId, name, expected) => {
  expect(isDeliveryDateUsed(getBundledPolicy(policyId), buildPurchase([name]))).toBe(expected);
});
