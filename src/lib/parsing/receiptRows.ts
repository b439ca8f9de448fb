import { type Amount, findTrailingAmount } from './amounts';
import { restoreKeywords } from './keywords';
import { maskDigits } from './masking';
import { CELL_SEPARATOR } from './rows';
import { ROW_KIND_PATTERNS, type RowKind } from './vocabulary/rowKinds';

/** Fields are read from the start of longer rows only, which bounds the cost of every pattern. */
const MAX_ROW_LENGTH = 240;
/** No longer label names a sum or a tender. */
const MAX_LABEL_LENGTH = 48;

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
const LEADING_AMOUNT = /^\$?\d+\.\d\d(?= +TOTAL PURCHASE)/;
const PERCENT_OFF = /[\d%] ?[O0]FF\b/;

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

function classifyLabel(label: string, upperText: string): RowKind {
  if (label.length > MAX_LABEL_LENGTH) return 'other';
  const kind = ROW_KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  return kind ?? (PERCENT_OFF.test(upperText) && /^[$\d]/.test(upperText) ? 'discount' : 'other');
}

function createRow(text: string, maskedText: string): ReceiptRow {
  const upperText = restoreKeywords(text);
  const trailingAmount = findTrailingAmount(text);
  const amount = trailingAmount ?? findTrailingAmount(LEADING_AMOUNT.exec(upperText)?.[0] ?? '');
  const labelText = trailingAmount ? restoreKeywords(text.slice(0, trailingAmount.startIndex)) : upperText;
  const label = labelText.match(LABEL_WORD)?.join(' ') ?? '';
  return { text, maskedText, upperText, label, amount, kind: classifyLabel(label, upperText) };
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
