import { evaluateDraft } from '@/lib/deadlines/evaluateDraft';
import { MAX_AMOUNT_CENTS, MAX_ITEM_COUNT, MAX_NAME_LENGTH } from '@/lib/receipts/limits';
import { buildDraft, buildDraftEnvironment, buildItem } from '@test/factories/drafts';
import { buildCatalog } from '@test/factories/policies';

import { convertToDraft, createDraft } from './createDraft';

const parsedItem = {
  name: 'TEE',
  priceCents: 1200,
  department: null,
  isFinalSale: false,
  printedReturn: null,
};
const parsed = {
  merchant: 'Target',
  policyIds: ['target'],
  purchaseDate: '2027-01-04',
  purchaseDateCandidates: [],
  deliveryDate: null,
  printedReturn: null,
  totalCents: 1284,
  cardLast4: '1881',
  items: [parsedItem],
  ocrText: 'TARGET',
};
const createScannedDraft = (overrides, preferences) =>
  createDraft({ ...parsed, ...overrides }, buildDraftEnvironment(preferences));

test('the draft is prefilled with what was read', () => {
  expect(createScannedDraft()).toMatchObject({
    merchant: 'Target',
    policyId: 'target',
    purchaseDate: '2027-01-04',
    totalCents: 1284,
    currency: 'USD',
    cardLast4: '1881',
    items: [{ ...parsedItem, categoryChoice: 'suggested' }],
  });
});

test('several matching policies leave the choice to the user', () => {
  expect(
    createScannedDraft({ merchant: 'Signet Jewelers', policyIds: ['kay', 'zales'] }).policyId,
  ).toBeNull();
});

test('a delivery date that was read ticks "Delivered later"', () => {
  expect(createScannedDraft({ deliveryDate: '2027-01-07' }).isDeliveredLater).toBe(true);
});

test('the membership remembered for the store is ticked', () => {
  const preference = {
    storeKey: 'target',
    storeName: 'Target',
    membershipId: 'target-circle',
    windowDays: null,
  };
  expect(createScannedDraft({}, [preference]).membershipId).toBe('target-circle');
});

test('names and item counts are cut to the limits', () => {
  const name = 'X'.repeat(MAX_NAME_LENGTH + 1);
  const { merchant, items } = createScannedDraft({
    merchant: name,
    items: Array(MAX_ITEM_COUNT + 1).fill({ ...parsedItem, name }),
  });
  expect([merchant.length, items[0].name.length, items.length]).toEqual([
    MAX_NAME_LENGTH,
    MAX_NAME_LENGTH,
    MAX_ITEM_COUNT,
  ]);
});

test.each([-1, MAX_AMOUNT_CENTS + 1])('a total of %d cents is left empty', (totalCents) => {
  expect(createScannedDraft({ totalCents }).totalCents).toBeNull();
});

test('a saved receipt converts back to the draft that it was saved from', () => {
  const draft = buildDraft({ items: [buildItem()], photos: [{ kind: 'stored', fileName: 'a.jpg' }] });
  const receipt = {
    ...draft,
    ...evaluateDraft(buildCatalog(), draft),
    status: 'kept',
    photoFileNames: ['a.jpg'],
  };
  expect(convertToDraft(receipt)).toEqual(draft);
});
