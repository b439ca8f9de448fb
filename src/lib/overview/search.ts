import { foldText } from '@/lib/policies/foldText';
import type { ReceiptSummary } from '@/lib/receipts/types';
import { getCached } from '@/lib/utilities/getCached';

import type { ReceiptEntry } from './sections';

/** Is unchanged by `foldText` and cannot be typed, so no word matches across two names. */
const NAME_SEPARATOR = '\0';

const searchTextCache = new WeakMap<ReceiptSummary, string>();

function getSearchText(receipt: ReceiptSummary): string {
  return getCached(searchTextCache, receipt, () =>
    foldText([receipt.merchant, ...receipt.items.map(({ name }) => name)].join(NAME_SEPARATOR)),
  );
}

/** The entries whose store and item names contain every word of `query`, ignoring case, accents and spacing. */
export function searchEntries(entries: ReceiptEntry[], query: string): ReceiptEntry[] {
  const words = query.split(/\s+/).map(foldText).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ receipt }) => {
    const text = getSearchText(receipt);
    return words.every((word) => text.includes(word));
  });
}
