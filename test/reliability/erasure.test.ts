import * as fc from 'fast-check';

import { bundledCatalog } from '@/lib/policies/catalog';
import { deleteReceipt } from '@/lib/receipts/deleteReceipt';
import { saveReceipt } from '@/lib/receipts/saveReceipt';

import { createRandomDrafts, sampleValues } from '../fixtures/randomDrafts';
import { openTestContext } from '../fixtures/testContext';

const SEED = 2;

/** Puts a text that no other receipt has in the merchant, the items and the OCR text. */
function addMarker(draft, index) {
  const marker = `marker${index}x`;
  const items = draft.items.map((item) => ({ ...item, name: `${item.name} ${marker}` }));
  return {
    ...draft,
    merchant: marker,
    manualDeadline: null,
    items,
    ocrText: draft.ocrText.replaceAll('YOU', marker),
  };
}

// Inserts and deletions move rows between pages, which can leave copies that a single deletion does not show.
test('in a well-used database, no deleted receipt is left in the file', async () => {
  const context = await openTestContext({ policyCatalog: bundledCatalog });
  const drafts = createRandomDrafts(120, '2025-01-01', SEED).map(addMarker);
  for (const draft of drafts) await saveReceipt(context, draft);
  const [shuffled] = sampleValues(fc.shuffledSubarray(drafts, { minLength: drafts.length }), 1, SEED);

  const remainingMarkers = [];
  for (const { id, merchant } of shuffled) {
    await deleteReceipt(context, id);
    if (context.databaseFile.containsText(merchant)) remainingMarkers.push(merchant);
  }

  expect(remainingMarkers).toEqual([]);
});
