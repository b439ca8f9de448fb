import { MAX_NAME_LENGTH } from '@/lib/receipts/limits';

import { convertToLetters } from './confusions';
import type { ReceiptRow } from './receiptRows';
import { getNameKey } from './storeIndex';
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
// Latin with accents, and Chinese, Japanese and Korean.
const NON_LETTERS = /[^A-Za-zÀ-ɏ\u3040-\ud7af]+/g;
const EDGE_MARKS = /^[^A-Za-zÀ-ɏ\u3040-\ud7af\d]+|[^A-Za-zÀ-ɏ\u3040-\ud7af\d.')]{1,40}$/g;

export function isLocationRow({ upperText }: ReceiptRow): boolean {
  return STREET_ADDRESS.test(upperText) || CITY.test(upperText) || PHONE_NUMBER.test(upperText);
}

/** The text after "Welcome to" or "Thank you for shopping at", which may wrap onto the next row. */
export function getGreetedName(row: ReceiptRow, nextRow: ReceiptRow | undefined): string | null {
  const greeting = GREETING.exec(row.upperText);
  if (!greeting) return null;

  // Restoring a keyword can change the length of the greeting, so the name is located from the end of the row.
  const restLength = row.upperText.length - greeting.index - greeting[0].length;
  const rest = restLength > 0 ? row.maskedText.slice(-restLength) : '';
  const name = rest === '' && /(?:TO|AT) ?$/.test(greeting[0]) ? (nextRow?.maskedText ?? '') : rest;
  return /[A-Za-z]/.test(name) && !GREETING_FILLER.test(name) ? name.replace(/[!,].*$|\.$/, '') : null;
}

export function listDomains(row: ReceiptRow): string[] {
  return /\. ?(?:C[O0]|NET)/.test(row.upperText)
    ? [...row.maskedText.toUpperCase().matchAll(DOMAIN)].map((match) => match[1] ?? '')
    : [];
}

function cleanName(text: string): string | null {
  if (text === '') return null;
  const name = text
    .replace(STORE_NUMBER, '')
    .replace(EDGE_MARKS, '')
    .replace(/ {2}/g, ' ')
    .replace(MISREAD_LETTER, convertToLetters);
  const letterCount = name.replace(NON_LETTERS, '').length;
  const isReadable =
    letterCount >= 3 && letterCount >= 0.6 * name.replace(/ /g, '').length && !/[/\\|<>{}=~]{2}/.test(name);
  return isReadable ? name.slice(0, MAX_NAME_LENGTH) : null;
}

interface HeaderName {
  name: string;
  rowIndex: number;
}

function readName(row: ReceiptRow, nextRow: ReceiptRow | undefined): string | null {
  const greetedName = getGreetedName(row, nextRow);
  if (greetedName) return cleanName(greetedName);
  if (
    row.amount ||
    HEADER_BOILERPLATE.test(row.upperText) ||
    isLocationRow(row) ||
    isDepartmentLabel(row.label)
  )
    return null;
  const name = cleanName(row.maskedText);
  return name && nextRow && BUSINESS_TYPE.test(nextRow.maskedText)
    ? cleanName(`${name} ${nextRow.maskedText}`)
    : name;
}

function listHeaderNames(headerRows: ReceiptRow[]): HeaderName[] {
  return headerRows.flatMap((row, rowIndex) => {
    const name = readName(row, headerRows[rowIndex + 1]);
    return name === null ? [] : { name, rowIndex };
  });
}

/** The first row that reads as a name. What follows the address is staff, opening hours or items. */
export function findTopName(headerRows: ReceiptRow[]): HeaderName | null {
  const addressIndex = headerRows.findIndex(isLocationRow);
  const names = listHeaderNames(addressIndex < 0 ? headerRows : headerRows.slice(0, addressIndex));
  return names.find(({ name }) => !GARBLED_NAME.test(name)) ?? names[0] ?? null;
}

/**
 * The name of a store that the app does not know: the header row that a greeting or a domain repeats, or else the top
 * name, the greeted name or the domain. `textRows` are the rows outside the items.
 */
export function findPrintedName(textRows: ReceiptRow[], headerRows: ReceiptRow[]): string | null {
  const greetedNames = textRows.flatMap(
    (row, index) => cleanName(getGreetedName(row, textRows[index + 1]) ?? '') ?? [],
  );
  const domains = textRows.flatMap(listDomains).filter((domain) => !THIRD_PARTY_DOMAIN.test(domain));
  const repeatedKeys = [...greetedNames, ...domains].map(getNameKey).filter((key) => key.length > 3);
  const repeated = listHeaderNames(headerRows).find(({ name }) => {
    const key = getNameKey(name);
    return key.length > 3 && repeatedKeys.some((other) => other.startsWith(key) || key.startsWith(other));
  });
  return (repeated ?? findTopName(headerRows))?.name ?? greetedNames[0] ?? cleanName(domains[0] ?? '');
}
