import type { Store } from '@/lib/policies/types';

import { getConfusionKey } from './confusions';
import { getGreetedName, isLocationRow, listDomains } from './header';
import type { ReceiptRow } from './receiptRows';
import { findAliases, findSimilarAliases, splitWords, type StoreAlias, type StoreIndex } from './storeIndex';
import { CITY, LANDMARK, PHONE_NUMBER, THIRD_PARTY_ROW } from './vocabulary/header';
import { STORE_SIGNATURES, STORE_SUFFIX } from './vocabulary/stores';

export type EvidenceKind = 'greeting' | 'signature' | 'logo' | 'domain' | 'brandDomain' | 'mention';

export interface StoreEvidence {
  kind: EvidenceKind;
  store: Store;
}

const MAX_ALIAS_WORD_COUNT = 5;
const ATTACHED_NUMBER = /(?<=[A-Z])\d{3,}$/;
/** OCR reads a logo's symbol as a single character. */
const NAME_PREFIX = /^(?:THE|WWW|YOUR|.)$/;

const toEvidence = (kind: EvidenceKind, aliases: StoreAlias[]) =>
  aliases.map(({ store }) => ({ kind, store }));

/** The longest aliases that `words` start with, and the words after them. */
function matchLeadingAliases(index: StoreIndex, words: string[]): { aliases: StoreAlias[]; rest: string[] } {
  let [name, key] = ['', ''];
  let result = { aliases: [] as StoreAlias[], rest: words };
  words.slice(0, MAX_ALIAS_WORD_COUNT).forEach((word, wordIndex) => {
    name += word;
    key += getConfusionKey(word);
    const aliases = findAliases(index, name, key);
    if (aliases.length > 0) result = { aliases, rest: words.slice(wordIndex + 1) };
  });
  return result;
}

/** The stores that `words` name: a distinctive name may be followed by a branch, an ambiguous one may not. */
function matchName(index: StoreIndex, words: string[]): StoreAlias[] {
  const { aliases, rest } = matchLeadingAliases(index, words);
  if (aliases.length === 0 && NAME_PREFIX.test(words[0] ?? '')) return matchName(index, words.slice(1, 8));
  return aliases.filter(
    (alias) =>
      alias.isDistinctive || rest.every((word) => STORE_SUFFIX.test(word)) || /^\d{3,}$/.test(rest[0] ?? ''),
  );
}

function splitHeaderWords(row: ReceiptRow | undefined): string[] {
  if (!row || row.amount || THIRD_PARTY_ROW.test(row.upperText)) return [];
  return splitWords(row.text.toUpperCase().replace(PHONE_NUMBER, '').replace(ATTACHED_NUMBER, ' $&'));
}

/** The stores that the first header row to name any names. An ambiguous name below the top name is a brand or a city. */
export function findHeaderStores(index: StoreIndex, headerRows: ReceiptRow[], topNameIndex: number): Store[] {
  for (const [rowIndex, row] of headerRows.entries()) {
    const [words, nextWords] = [splitHeaderWords(row), splitHeaderWords(headerRows[rowIndex + 1])];
    // A logo often takes two rows.
    const twoRowMatch = matchLeadingAliases(index, [...words, ...nextWords]);
    const isTwoRows = words.length > 0 && twoRowMatch.rest.length < nextWords.length;
    const isPlace = LANDMARK.test(row.upperText) && twoRowMatch.rest.length === nextWords.length + 1;
    const isTop = rowIndex <= topNameIndex && !CITY.test(row.upperText);
    const aliases = (isTwoRows ? twoRowMatch.aliases : matchName(index, words)).filter(
      (alias) => !isPlace && (alias.isDistinctive || isTop),
    );
    if (aliases.length > 0) return [...new Set(aliases.map((alias) => alias.store))];
  }
  return [];
}

/** Stores whose name is a damaged reading of the rows around the top name, or a part of that name. */
export function listLogoEvidence(
  index: StoreIndex,
  headerRows: ReceiptRow[],
  topNameIndex: number,
): StoreEvidence[] {
  return headerRows.slice(0, topNameIndex + 2).flatMap((row, rowIndex) => {
    const words = splitHeaderWords(row);
    if (words.length === 0 || isLocationRow(row) || LANDMARK.test(row.upperText)) return [];
    const nameLength = words.findLastIndex((word) => word.length > 2 && !STORE_SUFFIX.test(word)) + 1;
    const readings = [
      words,
      words.slice(0, nameLength),
      [...words, ...splitHeaderWords(headerRows[rowIndex + 1])],
    ];
    const names = new Set(readings.map((reading) => reading.join('')));
    return toEvidence('logo', [
      ...[...names].flatMap((name) => findSimilarAliases(index, name)),
      ...(rowIndex === topNameIndex ? listMentions(index, row) : []),
    ]);
  });
}

function listDomainEvidence(index: StoreIndex, domain: string): StoreEvidence[] {
  const name = domain.replace(/-|^WWW/g, '');
  const exact = findAliases(index, name);
  const aliases =
    exact.length > 0
      ? exact
      : index.aliases.filter((alias) => alias.isDistinctive && name.includes(alias.name));
  return aliases.map(({ store, isDistinctive }) => ({
    kind: isDistinctive ? 'domain' : 'brandDomain',
    store,
  }));
}

function listMentions(index: StoreIndex, row: ReceiptRow): StoreAlias[] {
  const words = splitWords(row.upperText);
  const aliases = words.flatMap(
    (_, start) => matchLeadingAliases(index, words.slice(start, start + 3)).aliases,
  );
  return aliases.filter((alias) => alias.isDistinctive);
}

/** `textRows` are the rows outside the items. */
export function listBodyEvidence(index: StoreIndex, textRows: ReceiptRow[]): StoreEvidence[] {
  return textRows.flatMap((row, rowIndex) => {
    const greetedName = getGreetedName(row, textRows[rowIndex + 1]);
    const greeted = toEvidence(
      'greeting',
      greetedName ? matchName(index, splitWords(greetedName.toUpperCase())) : [],
    );
    if (
      row.amount ||
      THIRD_PARTY_ROW.test(row.upperText) ||
      LANDMARK.test(row.upperText) ||
      isLocationRow(row)
    )
      return greeted;
    return [
      ...greeted,
      ...listDomains(row).flatMap((domain) => listDomainEvidence(index, domain)),
      ...toEvidence('mention', listMentions(index, row)),
    ];
  });
}

export function listSignatureEvidence(index: StoreIndex, rows: ReceiptRow[]): StoreEvidence[] {
  const text = rows
    .map((row) => row.upperText)
    .join('\n')
    .replace(/[^A-Z\d\n]+/g, '');
  return index.stores
    .filter((store) => STORE_SIGNATURES[store.id]?.test(text))
    .map((store) => ({ kind: 'signature', store }));
}
