import { getCached } from '@/lib/utilities/getCached';

import { foldText } from './foldText';
import type { PolicyCatalog, ReturnPolicy, Store, UncoveredStore } from './types';

/** "#0412", "Store 12", "No. 7", or a trailing number such as "T-1234". Masked digits count too. */
const STORE_NUMBER = /(?:\b(?:store|no\.?) ?#? ?|# ?)[\d*•]+|[ -](?:t-?)?[\d*•]{2,}$/gi;
const GENERIC_AFFIX = /^(?:the|www)|(?:com|inc|llc|co|stores?)$/g;

/** The comparable form of a name: lower case, without store numbers, accents, spaces or punctuation. */
function normalizeStoreName(text: string): string {
  return foldText(text.trim().replace(/\s+/g, ' ').replace(STORE_NUMBER, '').replaceAll('&', 'and'));
}

const normalizedAliasCache = new WeakMap<Store, string[]>();

function getNormalizedAliases(store: Store): string[] {
  return getCached(normalizedAliasCache, store, () =>
    [store.storeName, ...store.aliases].map(normalizeStoreName),
  );
}

/** The whole name must match: "Apple Valley Market" and "Express Oil Change" are other stores. */
function matchStores<T extends Store>(stores: T[], merchant: string): T[] {
  const name = normalizeStoreName(merchant);
  const bareName = name.replace(GENERIC_AFFIX, '');
  return stores.filter((store) =>
    getNormalizedAliases(store).some((alias) => alias === name || alias === bareName),
  );
}

export function findPolicy(catalog: PolicyCatalog, policyId: string | null): ReturnPolicy | null {
  return catalog.policies.find((policy) => policy.id === policyId) ?? null;
}

export function matchPolicies(catalog: PolicyCatalog, merchant: string): ReturnPolicy[] {
  return matchStores(catalog.policies, merchant);
}

export function matchUncoveredStore(catalog: PolicyCatalog, merchant: string): UncoveredStore | null {
  return matchStores(catalog.uncoveredStores, merchant)[0] ?? null;
}

/** The stores with an alias that contains `query`, those that start with it first. An empty query returns all. */
export function searchStores<T extends Store>(stores: T[], query: string): T[] {
  const name = normalizeStoreName(query);
  const hasPrefix = (store: T) => getNormalizedAliases(store).some((alias) => alias.startsWith(name));
  const matches = stores.filter((store) => getNormalizedAliases(store).some((alias) => alias.includes(name)));
  return [...matches.filter(hasPrefix), ...matches.filter((store) => !hasPrefix(store))];
}

/** Identifies a store across receipts, however its name was spelled. Stored with the user's preferences. */
export function getStoreKey(
  catalog: PolicyCatalog,
  { merchant, policyId }: { merchant: string; policyId: string | null },
): string {
  return policyId ?? matchUncoveredStore(catalog, merchant)?.id ?? `name:${normalizeStoreName(merchant)}`;
}
