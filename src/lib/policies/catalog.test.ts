import { policyTerms as en } from '@/locales/en/policyTerms';
import { policyTerms as es } from '@/locales/es/policyTerms';
import { policyTerms as zh } from '@/locales/zh/policyTerms';

import { bundledCatalog } from './catalog';
import { catalogSchema } from './catalogSchema';
import { getExampleKey } from './exampleKey';
import { matchPolicies, matchUncoveredStore } from './matchStore';

const { policies, uncoveredStores } = bundledCatalog;
const examples = policies.flatMap((policy) => policy.categoryRules.flatMap((rule) => rule.examples));

test('the bundled data satisfies the schema and has no other field', () => {
  expect(catalogSchema.parse(bundledCatalog)).toEqual(bundledCatalog);
});

test('the schema refuses a date that does not exist', () => {
  const catalog = { ...bundledCatalog, policies: [{ ...policies[0], verifiedOn: '2026-02-30' }] };
  expect(catalogSchema.safeParse(catalog).success).toBe(false);
});

test('store ids are unique', () => {
  const ids = [...policies, ...uncoveredStores].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

test('each store name matches that store alone', () => {
  for (const store of [...policies, ...uncoveredStores]) {
    const matches = [
      ...matchPolicies(bundledCatalog, store.storeName),
      matchUncoveredStore(bundledCatalog, store.storeName),
    ];
    expect(matches.filter(Boolean)).toEqual([store]);
  }
});

test('no policy has two rules for one category', () => {
  for (const { categoryRules } of policies) {
    expect(new Set(categoryRules.map(({ categoryId }) => categoryId)).size).toBe(categoryRules.length);
  }
});

test('membership and seasonal rules name only categories and memberships of their own policy', () => {
  for (const { categoryRules, membershipRules, seasonalRules } of policies) {
    const definedIds = [
      ...categoryRules.map((rule) => rule.categoryId),
      ...membershipRules.map((rule) => rule.id),
    ];
    const referencedIds = [
      ...[...membershipRules, ...seasonalRules].flatMap((rule) => rule.excludedCategoryIds),
      ...seasonalRules.flatMap((rule) => [rule.categoryIds ?? [], rule.membershipId ?? []].flat()),
    ];
    expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
  }
});

test.each(Object.entries({ en, es, zh }))('every example has a translation in %s', (_language, terms) => {
  expect(examples.filter((example) => !terms.examples[getExampleKey(example)])).toEqual([]);
});

test('the English examples are exactly those of the policies', () => {
  expect(new Set(Object.values(en.examples))).toEqual(new Set(examples));
});
