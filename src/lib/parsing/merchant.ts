import type { PolicyCatalog, Store } from '@/lib/policies/types';

import { findPrintedName } from './header';
import type { LocatedItem } from './items';
import type { ReceiptRow } from './receiptRows';
import {
  type EvidenceKind,
  listBodyEvidence,
  listHeaderEvidence,
  listSignatureEvidence,
  type StoreEvidence,
} from './storeEvidence';
import { getStoreIndex, resemblesStore } from './storeIndex';

/** Each kind counts once per store. */
const EVIDENCE_WEIGHTS: Record<EvidenceKind, number> = {
  header: 12,
  greeting: 8,
  signature: 6,
  similarHeader: 5,
  domain: 3,
  brandDomain: 2,
  mention: 2,
};
/** With less, a name printed at the top is believed instead. */
const DECISIVE_SCORE = 5;
const MAX_HEADER_ROW_COUNT = 12;

/** The stores with the most evidence. */
function rankStores(evidence: StoreEvidence[]): { stores: Store[]; score: number } {
  const kindsByStore = new Map<Store, Set<EvidenceKind>>();
  for (const { store, kind } of evidence)
    kindsByStore.set(store, (kindsByStore.get(store) ?? new Set()).add(kind));
  const scored = [...kindsByStore].map(([store, kinds]) => ({
    store,
    score: [...kinds].reduce((sum, kind) => sum + EVIDENCE_WEIGHTS[kind], 0),
  }));
  const score = Math.max(0, ...scored.map((entry) => entry.score));
  return { stores: scored.filter((entry) => entry.score === score).map((entry) => entry.store), score };
}

export function findMerchant(
  rows: ReceiptRow[],
  items: LocatedItem[],
  catalog: PolicyCatalog,
): { merchant: string | null; policyIds: string[] } {
  const index = getStoreIndex(catalog);
  const [itemStart, itemEnd] = [items[0]?.startIndex ?? rows.length, items.at(-1)?.endIndex ?? rows.length];
  const headerRows = rows.slice(0, Math.min(itemStart, MAX_HEADER_ROW_COUNT));
  const textRows = [...rows.slice(0, itemStart), ...rows.slice(itemEnd)];
  const itemRowIndexes = new Set(items.flatMap((item) => [item.startIndex, item.priceIndex]));
  const printedName = findPrintedName(textRows, headerRows);
  const printedNameIndex = printedName?.rowIndex ?? null;

  const { stores, score } = rankStores([
    ...listHeaderEvidence(index, headerRows, printedNameIndex ?? headerRows.length),
    ...listBodyEvidence(index, textRows),
    ...listSignatureEvidence(
      index,
      rows.filter((_, rowIndex) => !itemRowIndexes.has(rowIndex)),
    ),
  ]);
  const [store] = stores;
  const isContradicted =
    printedName && printedNameIndex !== null && store && !resemblesStore(index, printedName.name, store);
  if (!store || (score < DECISIVE_SCORE && isContradicted)) {
    return { merchant: printedName?.name ?? null, policyIds: [] };
  }
  const policyIds = catalog.policies.filter((policy) => stores.includes(policy)).map((policy) => policy.id);
  return {
    merchant: stores.length > 1 ? (printedName?.name ?? store.storeName) : store.storeName,
    policyIds,
  };
}
