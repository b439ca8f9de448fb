import { MAX_NAME_LENGTH } from '@/lib/receipts/limits';

import { maskDigits } from './masking';
import { FINAL_SALE, QUANTITY_WORDS } from './vocabulary/items';

/** Applied in order to masked text, in which a product code is a run of mask characters and digits. */
const NON_NAME_PARTS = [
  new RegExp(`[*(-]{0,3} ?(?:${FINAL_SALE.source})[ *)]{0,4}`, 'i'),
  // A tax flag and a quantity or item number before the name.
  /^(?:[A-Z] {1,2})?(?:\d{1,2} ?(?:[xX]|QTY)? {1,2}(?=[A-Za-z]{2}|\d{1,3}[A-Z%])(?!(?:PK|PACK|CT|OZ|LB|GAL|IN|INCH|FT|PC)\b))/,
  /^(?:[A-Z] {1,2}(?:\d{3,4} |(?=•))|(?!19|20)\d{4} (?=.*[A-Z]{3})|[COQ]{1,3}(?=•))/,
  // A product code, with a flag attached to it.
  /(?:(?:UPC|SKU|ITEM) ?[:#]? ?)?(?:•[•\d-]{0,40}(?: ?\d{4}\b)?|\b\d{4}-\d{3}-\d{3}|\b\d{3}-\d\d-\d{4})(?:[A-Z]{1,2}\b(?= {0,2}$))?/g,
  // Home Depot's tax marks, such as <A>.
  /[<«=][A-Z](?:, ?[A-Z])?[>»=*-]?.{0,8}$/,
  // A quantity with its unit price.
  /(?:\b\d{1,3} ?[@xX] ?| {2}\d{1,3} {1,2}| )\$?\d{0,5}\.\d\d(?: ?(?:ea|EA|each))? {0,2}$/,
];
/** Cells after the name that hold a flag, a quantity or a produce code. */
const TRAILING_CELLS = /(?: {2}(?:[A-Za-z]{1,2}|TFP|\d{1,4}|\W{1,2})){1,4}$| [FNT]$/;
/** The last alternative is any Chinese, Japanese or Korean character. */
const NAME_WORD = /[A-Z]{3}|[A-Z]{2} [A-Z]{2}|[A-Z]&[A-Z]|^[A-Z]{2} ?[A-Z]?\d|\bTV\b|\bRX\b|[\u3040-\ud7af]/;
const EDGE_MARKS = /^[\s!-#%-/:-@[-`{-~]{1,20}|[\s*:,$-]{1,20}$/g;

/** Whether `text` holds a word besides codes, quantities and units. */
export function hasNameWord(text: string): boolean {
  return NAME_WORD.test(text.toUpperCase().replace(QUANTITY_WORDS, '#'));
}

/** `maskedText` is the part of a row before its price. */
export function cleanItemName(maskedText: string): string {
  const name = NON_NAME_PARTS.reduce((text, pattern) => text.replace(pattern, '  ').trim(), maskedText)
    .replace(/ {3,}/g, '  ')
    .replace(TRAILING_CELLS, '')
    .replace(EDGE_MARKS, '')
    .replace(/ {2}/g, ' ');
  // Removing a code can join two numbers.
  return maskDigits(name).slice(0, MAX_NAME_LENGTH).trim();
}
