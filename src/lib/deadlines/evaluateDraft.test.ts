import { buildDraft, buildItem } from '@test/factories/drafts';
import { buildCatalog, buildPolicy } from '@test/factories/policies';
import { buildDeadline, NO_POLICY } from '@test/factories/summaries';

import { evaluateDraft } from './evaluateDraft';

const listCautions = (policyOverrides, purchaseDate) =>
  evaluateDraft(buildCatalog([buildPolicy(policyOverrides)]), buildDraft({ purchaseDate })).policySnapshot
    .cautions;

test('each item gets its own deadline', () => {
  const items = [buildItem({ name: 'AIRPODS 4' }), buildItem({ name: 'CREW TEE' })];
  const result = evaluateDraft(
    buildCatalog(),
    buildDraft({ policyId: 'target', purchaseDate: '2026-12-29', items }),
  );
  expect(result.items.map(({ deadline }) => deadline)).toEqual([
    buildDeadline('2027-01-12'),
    buildDeadline('2027-03-29'),
  ]);
});

test('the snapshot records the source, the verified date and the data version', () => {
  expect(evaluateDraft({ ...buildCatalog(), dataVersion: '7' }, buildDraft()).policySnapshot).toEqual({
    storeName: 'Store A',
    sourceUrl: 'https://store-a.example/returns',
    verifiedOn: '2025-02-01',
    dataVersion: '7',
    cautions: [],
  });
});

test('a policy that has left the catalog gives an unknown deadline', () => {
  expect(evaluateDraft(buildCatalog([]), buildDraft())).toMatchObject({
    deadline: NO_POLICY,
    policySnapshot: null,
  });
});

test.each([
  ['2024-09-30', []],
  ['2024-10-01', ['unverifiedSeasonalRule']],
  ['2024-12-31', ['unverifiedSeasonalRule']],
  ['2025-01-01', []],
])('an unread holiday rule and a purchase on %s give the cautions %j', (purchaseDate, expectedCautions) => {
  expect(listCautions({ hasUnverifiedSeasonalRule: true }, purchaseDate)).toEqual(expectedCautions);
});

test.each([
  ['2025-06-30', []],
  ['2025-07-01', ['outdatedPolicy']],
])(
  'a policy verified on January 1 and a purchase on %s give the cautions %j',
  (purchaseDate, expectedCautions) => {
    expect(listCautions({ verifiedOn: '2025-01-01' }, purchaseDate)).toEqual(expectedCautions);
  },
);
