import { distance } from 'fastest-levenshtein';

import type { PolicyCatalog, Store } from '@/lib/policies/types';
import { getCached } from '@/lib/utilities/getCached';

import { convertToLetters, getConfusionKey } from './confusions';
import { AMBIGUOUS_STORE_IDS, OTHER_CHAIN_NAMES } from './vocabulary/stores';

export interface StoreAlias {
  store: Store;
  /** Letters and digits only, in upper case. */
  name: string;
  confusionKey: string;
  /** The name means the store wherever it is printed. */
  isDistinctive: boolean;
}

export interface StoreIndex {
  stores: Store[];
  aliases: StoreAlias[];
  aliasesByKey: Map<string, StoreAlias[]>;
}

const MIN_DISTINCTIVE_LENGTH = 5;
/** An alias of this length, such as "Ross Dress for Less", is distinctive even for an ambiguous store. */
const FULL_NAME_LENGTH = 15;
const MIN_FRAGMENT_LENGTH = 5;

const indexCache = new WeakMap<PolicyCatalog, StoreIndex>();

/** The words of upper-case `text`, without punctuation. "AND" and "&" are dropped, as OCR often loses the sign. */
export function splitWords(text: string): string[] {
  return (text.replace(/'/g, '').match(/[A-Z\d]+/g) ?? []).filter((word) => word !== 'AND');
}

/** Equal for two spellings of a name that differ in case, punctuation or confused characters. */
export function getNameKey(name: string): string {
  return getConfusionKey(splitWords(name.toUpperCase()).join(''));
}

function createAlias(store: Store, alias: string): StoreAlias {
  const name = splitWords(alias.toUpperCase()).join('');
  const minLength = AMBIGUOUS_STORE_IDS.has(store.id) ? FULL_NAME_LENGTH : MIN_DISTINCTIVE_LENGTH;
  return { store, name, confusionKey: getConfusionKey(name), isDistinctive: name.length >= minLength };
}

function createStoreIndex(catalog: PolicyCatalog): StoreIndex {
  const chains = OTHER_CHAIN_NAMES.map((storeName) => ({ id: storeName, storeName, aliases: [] }));
  const stores = [...catalog.policies, ...catalog.uncoveredStores, ...chains];
  const aliases = stores.flatMap((store) =>
    [...new Set([store.storeName, ...store.aliases])].map((alias) => createAlias(store, alias)),
  );
  const aliasesByKey = new Map<string, StoreAlias[]>();
  for (const alias of aliases) {
    aliasesByKey.set(alias.confusionKey, [...(aliasesByKey.get(alias.confusionKey) ?? []), alias]);
  }
  return { stores, aliases, aliasesByKey };
}

export function getStoreIndex(catalog: PolicyCatalog): StoreIndex {
  return getCached(indexCache, catalog, () => createStoreIndex(catalog));
}

/** The aliases that `name` spells, allowing one confused character for every five. */
export function findAliases(
  index: StoreIndex,
  name: string,
  confusionKey = getConfusionKey(name),
): StoreAlias[] {
  const aliases = index.aliasesByKey.get(confusionKey) ?? [];
  return aliases.filter((alias) => {
    const confusionLimit = Math.floor(alias.name.length / (alias.isDistinctive ? 3.5 : 6));
    return distance(alias.name, convertToLetters(name)) <= confusionLimit || alias.name === name;
  });
}

/** The distinctive aliases that `name` is a damaged reading of. */
export function findSimilarAliases(index: StoreIndex, name: string): StoreAlias[] {
  if (name.length < MIN_FRAGMENT_LENGTH) return [];
  const key = getConfusionKey(name);
  return index.aliases.filter((alias) => {
    const editLimit = alias.name.length >= 9 ? 2 : Number(alias.name.length >= 6);
    if (!alias.isDistinctive || Math.abs(alias.name.length - name.length) > editLimit) return false;
    return (
      distance(alias.confusionKey, key) <= editLimit &&
      distance(alias.name, convertToLetters(name)) <= Math.max(editLimit, Math.floor(name.length / 3))
    );
  });
}

/** Whether `printedName` may be the store's logo misread, a fragment of it, or its name with a branch. */
export function resemblesStore(index: StoreIndex, printedName: string, store: Store): boolean {
  const key = getNameKey(printedName);
  return index.aliases.some(
    ({ store: owner, confusionKey }) =>
      owner === store &&
      (key.startsWith(confusionKey) ||
        confusionKey.includes(key) ||
        distance(confusionKey, key) <= confusionKey.length / 2),
  );
}
