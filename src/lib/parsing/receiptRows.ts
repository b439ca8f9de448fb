import { type Amount, findTrailingAmount } from './amounts';
import { restoreKeywords } from './keywords';
import { maskDigits } from './masking';
import { CELL_SEPARATOR } from './rows';
import { ROW_KIND_PATTERNS, type RowKind } from './vocabulary/rowKinds';

/** Fields are read from the start of longer rows only, which bounds the cost of every pattern. */
const MAX_ROW_LENGTH = 240;
/** A label that is longer than this names no sum or tender. */
const MAX_LABEL_LENGTH = 48;
/** Without an amount, a longer row is a sentence. */
const MAX_BARE_LABEL_LENGTH = 20;

export interface ReceiptRow {
  /** Unmasked: it must not reach a result. */
  text: string;
  /** `text` with its digits masked, character for character. */
  maskedText: string;
  /** `text` in upper case, with misread keywords restored. */
  upperText: string;
  /** The words before the amount, in upper case, without numbers, marks or single letters. */
  label: string;
  amount: Amount | null;
  kind: RowKind;
}

const LABEL_WORD = /\b[A-Z]{2,}(?=\d?\b)/g;
const CODE = /[\d•]{8}/;
const LEADING_CODE = /^[\d•]{8,14} {1,2}[A-Z]/;
/** A last cell without digits, or a final-sale mark, after a labelled amount. */
const STRAY_CELL = /(?<=\.\d\d)(?: {2}[^\d/-]{4,24}| \W{0,3}FINAL SALE\W{0,3})$/i;
const LEADING_AMOUNT = /^\$?\d+\.\d\d(?= +TOTAL PURCHASE)/;
/** "20% off" at the start of a row or directly before its amount. Elsewhere it can be part of an item's name. */
const PERCENT_OFF = /^\W{0,2}[\d.]{1,6}%? ?[O0]FF\b|[\d%] ?[O0]FF \$?\d+\.\d\d$/;

/** One spelling for full-width characters, dashes, quotes and spacing. OCR reads underlines as underscores. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/_/g, ' ')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]{2,}|\t/g, CELL_SEPARATOR)
    .split('\n')
    .map((row) => row.trim())
    .filter((row) => row !== '')
    .join('\n');
}

function getLabel(upperText: string): string {
  return upperText.match(LABEL_WORD)?.join(' ') ?? '';
}

function classifyLabel(label: string): RowKind {
  if (label === '' || label.length > MAX_LABEL_LENGTH) return 'other';
  return ROW_KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'other';
}

/** `kind` is what the label alone suggests. */
function classifyPricedRow(kind: RowKind, upperText: string, labelText: string, amount: Amount): RowKind {
  if (kind === 'discount' || kind === 'itemDetail') return kind;
  if (PERCENT_OFF.test(upperText)) return 'discount';
  // CREDIT CARD HOLDER with a product code is an item.
  if (LEADING_CODE.test(labelText) || (amount.hasFlag && CODE.test(labelText))) return 'other';
  if (kind !== 'other' || CODE.test(labelText) || !/TOTAL|BALANCE/.test(labelText)) return kind;
  // Text beside the receipt, or on its back, can share a row with a sum's label.
  const lastCellKind = classifyLabel(getLabel(labelText.trim().split(CELL_SEPARATOR).at(-1) ?? ''));
  return lastCellKind === 'total' ? 'total' : 'other';
}

/** In "12.99  Regular Price", the last cell is the label and stays. */
function removeStrayCell(text: string): string {
  const rest = text.replace(STRAY_CELL, '');
  return rest !== text && /[A-Za-z]{3}/.test(rest) ? rest : text;
}

function createRow(text: string, maskedText: string): ReceiptRow {
  const upperText = restoreKeywords(text);
  const leadingText = LEADING_AMOUNT.exec(upperText)?.[0];
  const amount = findTrailingAmount(leadingText ?? removeStrayCell(text));
  const labelEnd = amount && !leadingText ? amount.startIndex : text.length;
  const labelText =
    upperText.length === text.length
      ? upperText.slice(0, labelEnd)
      : restoreKeywords(text.slice(0, labelEnd));
  const label = getLabel(labelText);
  const kind = amount
    ? classifyPricedRow(classifyLabel(label), upperText, labelText, amount)
    : classifyLabel(label.length > MAX_BARE_LABEL_LENGTH ? '' : label);
  return { text, maskedText, upperText, label, amount, kind };
}

/** `text` is the result of `normalizeText`. */
export function createReceiptRows(text: string): { rows: ReceiptRow[]; maskedText: string } {
  const maskedText = maskDigits(text);
  const maskedRows = maskedText.split('\n');
  const rows = text
    .split('\n')
    .map((row, index) =>
      createRow(row.slice(0, MAX_ROW_LENGTH), (maskedRows[index] ?? '').slice(0, MAX_ROW_LENGTH)),
    );
  return { rows, maskedText };
}
