import { buildDraft, buildDraftEnvironment, buildItem, buildPrintedDate } from '@test/factories/drafts';
import { buildDeadline } from '@test/factories/summaries';

import { applyStore } from './applyStore';

const HOME_DEPOT = { merchant: 'The Home Depot', policyId: null };
const TARGET = { merchant: 'Target', policyId: 'target' };
const ROSS = { merchant: 'Ross', policyId: 'ross' };
const NINETY_DAYS = { kind: 'days', dayCount: 90 };

const environment = buildDraftEnvironment([
  { storeKey: 'home-depot', storeName: 'The Home Depot', membershipId: null, windowDays: 90 },
  { storeKey: 'target', storeName: 'Target', membershipId: 'target-circle', windowDays: 200 },
  { storeKey: 'ross', storeName: 'Ross', membershipId: 'discontinued-club', windowDays: null },
]);
const changeStore = (overrides, store) => applyStore(buildDraft(overrides), store, environment);

test('the remembered window of an uncovered store becomes the manual deadline', () => {
  expect(changeStore({}, HOME_DEPOT).manualDeadline).toEqual(NINETY_DAYS);
});

test('a remembered window does not override a policy', () => {
  expect(changeStore({}, TARGET).manualDeadline).toBeNull();
});

test.each([
  ['2025-03-31', null],
  ['2025-05-30', NINETY_DAYS],
])(
  'with a printed date of %s, the remembered window gives the manual deadline %j',
  (date, expectedDeadline) => {
    expect(changeStore({ printedReturn: buildPrintedDate(date) }, HOME_DEPOT).manualDeadline).toEqual(
      expectedDeadline,
    );
  },
);

test('a remembered membership that the policy no longer has is ignored', () => {
  expect(changeStore({ ...TARGET, membershipId: 'target-circle' }, ROSS).membershipId).toBeNull();
});

test("the previous store's remembered window is dropped", () => {
  expect(changeStore({ ...HOME_DEPOT, manualDeadline: NINETY_DAYS }, ROSS).manualDeadline).toBeNull();
});

test('a deadline entered for this receipt is kept', () => {
  const manualDeadline = buildDeadline('2025-03-20');
  expect(changeStore({ manualDeadline }, HOME_DEPOT).manualDeadline).toEqual(manualDeadline);
});

test("the previous store's categories are reset, except for Not returnable", () => {
  const items = ['storeBrand', 'notReturnable'].map((categoryChoice) => buildItem({ categoryChoice }));
  expect(changeStore({ ...TARGET, items }, ROSS).items.map(({ categoryChoice }) => categoryChoice)).toEqual([
    'suggested',
    'notReturnable',
  ]);
});

test('a printed date that was declined is compared with the new policy afresh', () => {
  const printedReturn = buildPrintedDate('2025-03-10', 'policy');
  expect(changeStore({ printedReturn }, TARGET).printedReturn.selection).toBe('earliest');
});

test('choosing the same store again keeps a membership that the user unticked', () => {
  expect(changeStore({ ...TARGET, membershipId: null }, TARGET).membershipId).toBeNull();
});
