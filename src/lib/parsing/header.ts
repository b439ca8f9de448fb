import { MAX_NAME_LENGTH } from '@/lib/receipts/limits';

import { convertToLetters } from './confusions';
import type { ReceiptRow } from './receiptRows';
import { splitWords } from './storeIndex';
import {
  BUSINESS_TYPE,
  CITY,
  DOMAIN,
  GREETING,
  GREETING_FILLER,
  HEADER_BOILERPLATE,
  PHONE_NUMBER,
  STREET_ADDRESS,
  THIRD_PARTY_DOMAIN,
} from './vocabulary/header';
import { isDepartmentLabel } from './vocabulary/items';

const STORE_NUMBER = /(?: ?-)? {0,2}(?:(?:STORE|NO\.?) ?#? ?|# ?)[\d•]+.*$|(?: ?-)? {1,2}[\d•]{3,}$/i;
const MISREAD_LETTER = /(?<=[A-Z])[015](?=[A-Z])|(?<=[A-Z]{2})[05](?!\d)|\b0(?=[A-Za-z]{2})/g;
/** A misread logo, or a branch code, has digits among its letters. */
const GARBLED_NAME = /[A-Za-z]\d[A-Za-z]|\d[A-Z]?-|^\d+ \d/;
const EDGE_MARKS = /^[^\p{L}\d]+|[^\p{L}\d.')]+$/gu;

export function isLocationRow({ upperText }: ReceiptRow): boolean {
  return STREET_ADDRESS.test(upperText) || CITY.test(upperText) || PHONE_NUMBER.test(upperText);
}

/** The text after "Welcome to" or "Thank you for shopping at", which may wrap onto the next row. */
export function getGreetedName(row: ReceiptRow, nextRow: ReceiptRow | undefined): string | null {
  const greeting = GREETING.exec(row.upperText);
  if (!greeting) return null;
  const isAligned = row.upperText.length === row.maskedText.length;
  const rest = (isAligned ? row.maskedText : row.upperText.replace(/\d/g, ' ')).slice(
    greeting.index + greeting[0].length,
  );
  const name = rest === '' && /(?:TO|AT) ?$/.test(greeting[0]) ? (nextRow?.maskedText ?? '') : rest;
  return /[A-Za-z]/.test(name) && !GREETING_FILLER.test(name) ? name.replace(/[!,].*$|\.$/, '') : null;
}

export function listDomains(row: ReceiptRow): string[] {
  return /\. ?(?:C[O0]|NET)/.test(row.upperText)
    ? [...row.upperText.matchAll(DOMAIN)].map((match) => match[1] ?? '')
    : [];
}

function cleanName(text: string): string | null {
  const name = text
    .replace(STORE_NUMBER, '')
    .replace(EDGE_MARKS, '')
    .replace(/ {2}/g, ' ')
    .replace(MISREAD_LETTER, convertToLetters);
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  const isReadable =
    letterCount >= 3 && letterCount >= 0.6 * name.replace(/ /g, '').length && !/[/\\|<>{}=~]{2}/.test(name);
  return isReadable ? name.slice(0, MAX_NAME_LENGTH) : null;
}

export interface PrintedName {
  name: string;
  /** Null if the name comes from a greeting or a domain below the header. */
  rowIndex: number | null;
}

/** The name of a store that the app does not know. `headerRows` are the first of `rows`. */
export function findPrintedName(rows: ReceiptRow[], headerRows: ReceiptRow[]): PrintedName | null {
  const names = headerRows.flatMap((row, rowIndex) => {
    const greetedName = getGreetedName(row, headerRows[rowIndex + 1]);
    const isName =
      !row.amount &&
      !isLocationRow(row) &&
      !HEADER_BOILERPLATE.test(row.upperText) &&
      !isDepartmentLabel(row.label);
    const name = cleanName(greetedName ?? (isName ? row.maskedText : ''));
    if (name === null) return [];
    const nextText = headerRows[rowIndex + 1]?.maskedText ?? '';
    return {
      name: BUSINESS_TYPE.test(nextText) ? `${name} ${nextText}`.slice(0, MAX_NAME_LENGTH) : name,
      rowIndex,
    };
  });
  const greetedNames = rows.flatMap(
    (row, index) => cleanName(getGreetedName(row, rows[index + 1]) ?? '') ?? [],
  );
  const domains = rows.flatMap(listDomains).filter((domain) => !THIRD_PARTY_DOMAIN.test(domain));

  const getKey = (name: string) => splitWords(name.toUpperCase()).join('');
  const confirmingKeys = [...greetedNames, ...domains].map(getKey);
  const confirmed = names.find(({ name }) => {
    const key = getKey(name);
    return (
      key.length > 3 &&
      confirmingKeys.some((other) => other.length > 3 && (other.startsWith(key) || key.startsWith(other)))
    );
  });
  // A name is printed above the address. What follows the address is staff, opening hours or items.
  const addressIndex = headerRows.findIndex(isLocationRow);
  const topNames = names.filter(({ rowIndex }) => addressIndex < 0 || rowIndex < addressIndex);
  const first = topNames.find(({ name }) => !GARBLED_NAME.test(name)) ?? topNames[0];
  const fallbackName = greetedNames[0] ?? cleanName(domains[0]?.replace(/\d{5,}/g, '') ?? '');
  return confirmed ?? first ?? (fallbackName ? { name: fallbackName, rowIndex: null } : null);
}
