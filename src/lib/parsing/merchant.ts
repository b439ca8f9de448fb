import type { PolicyCatalog, Store } from '@/lib/policies/types';

import { findPrintedName, findTopName } from './header';
import type { LocatedItem } from './items';
import type { ReceiptRow } from './receiptRows';
import {
  type EvidenceKind,
  findHeaderStores,
  listBodyEvidence,
  listLogoEvidence,
  listSignatureEvidence,
  type StoreEvidence,
} from './storeEvidence';
import { getStoreIndex, resemblesStore } from './storeIndex';

/** Each kind counts once per store. */
const EVIDENCE_WEIGHTS: Record<EvidenceKind, number> = {
  greeting: 8,
  signature: 6,
  logo: 5,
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

interface Merchant {
  merchant: string | null;
  policyIds: string[];
}

/** With several `stores`, the user picks one, and `printedName` is shown until then. */
function createMerchant(catalog: PolicyCatalog, stores: Store[], printedName: string | null): Merchant {
  const storeName = stores[0]?.storeName ?? null;
  return {
    merchant: stores.length === 1 ? storeName : (printedName ?? storeName),
    policyIds: catalog.policies.filter((policy) => stores.includes(policy)).map((policy) => policy.id),
  };
}

export function findMerchant(rows: ReceiptRow[], items: LocatedItem[], catalog: PolicyCatalog): Merchant {
  const index = getStoreIndex(catalog);
  const [itemStart, itemEnd] = [items[0]?.startIndex ?? rows.length, items.at(-1)?.endIndex ?? rows.length];
  const headerRows = rows.slice(0, Math.min(itemStart, MAX_HEADER_ROW_COUNT));
  const topName = findTopName(headerRows);
  const topNameIndex = topName?.rowIndex ?? headerRows.length;
  const headerStores = findHeaderStores(index, headerRows, topNameIndex);
  if (headerStores.length > 0) return createMerchant(catalog, headerStores, topName?.name ?? null);

  const textRows = [...rows.slice(0, itemStart), ...rows.slice(itemEnd)];
  const itemRowIndexes = new Set(items.flatMap((item) => [item.startIndex, item.priceIndex]));
  const { stores, score } = rankStores([
    ...listLogoEvidence(index, headerRows, topNameIndex),
    ...listBodyEvidence(index, textRows),
    ...listSignatureEvidence(
      index,
      rows.filter((_, rowIndex) => !itemRowIndexes.has(rowIndex)),
    ),
  ]);
  const credibleStores = stores.filter(
    (store) => score >= DECISIVE_SCORE || !topName || resemblesStore(index, topName.name, store),
  );
  const printedName = credibleStores.length === 1 ? null : findPrintedName(textRows, headerRows);
  return createMerchant(catalog, credibleStores, printedName);
}
