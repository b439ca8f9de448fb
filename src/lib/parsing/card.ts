import { convertToDigits } from './confusions';
import type { ReceiptRow } from './receiptRows';
import {
  CARD_LABEL,
  NON_PAYMENT_CARD,
  PAYMENT_CARD_NAME,
  REFERENCE_LABEL,
  TERMINAL_WORD,
} from './vocabulary/cards';

/** The card's name and the terminal's words are looked for this many rows above and below its number. */
const CONTEXT_ROW_COUNT = 3;

const END = String.raw`(?![\dA-Z]{2}|\d|[.,:/-]\d| \d{4}\b)`;
/** "************1234" or "XXXX XXXX XXXX 1234". A full number has this form too, once masked. */
const LONG_MASK = new RegExp(String.raw`(?:[*X#•+K] ?){3}[*X#•][ -]{0,2}(\d[\dOIB]{3}|O\d{3})${END}`, 'g');
/** "*1234", "ending in 1234", "ACCT 1234" or "VISA 1234": only on a row that names the card. */
const SHORT_FORM = new RegExp(
  String.raw`(?:[*X•·]|\.\.|ENDING(?: IN| WITH)?|LAST ?(?:4|FOUR)|ACCT|ACCOUNT|CARD|VISA|AMEX|EXPRESS|DISCOVER|DEBIT|CREDIT|\bMC|^(?=\d{4} ))[ :#(-]{0,4}(\d{4})${END}`,
  'g',
);

function findDigits(text: string, pattern: RegExp): string | null {
  for (const match of text.matchAll(pattern)) {
    const prefix = text.slice(0, match.index).replace(/[*X#•\s-]{1,40}$/, '');
    if (!REFERENCE_LABEL.test(prefix)) return convertToDigits(match[1] ?? '');
  }
  return null;
}

function scoreRow(
  rows: ReceiptRow[],
  row: ReceiptRow,
  index: number,
): { digits: string; score: number } | null {
  const text = row.maskedText.toUpperCase();
  if (!/\d{3}/.test(text)) return null;
  const isNamed = PAYMENT_CARD_NAME.test(row.upperText);
  const isLabelled = CARD_LABEL.test(row.upperText);
  // An item's code or a receipt number has a long mask too, once this app has masked it.
  const isMaskOwn = text.includes('•') && !isNamed && !isLabelled;
  const digits =
    (isMaskOwn ? null : findDigits(text, LONG_MASK)) ??
    (isNamed || isLabelled || text.includes('ENDING') ? findDigits(text, SHORT_FORM) : null);
  if (digits === null) return null;
  if (isNamed) return /GIFT|STORE CREDIT/.test(row.upperText) ? null : { digits, score: 4 };
  if (NON_PAYMENT_CARD.test(row.upperText)) return null;

  // The nearest row that names any card says which kind this one is.
  for (let offset = 1; offset <= CONTEXT_ROW_COUNT; offset++) {
    const neighbors = [rows[index - offset]?.upperText ?? '', rows[index + offset]?.upperText ?? ''];
    if (neighbors.some((other) => PAYMENT_CARD_NAME.test(other))) return { digits, score: 4 - offset / 2 };
    if (offset === 1 && neighbors.some((other) => NON_PAYMENT_CARD.test(other))) return null;
  }
  const context = rows.slice(Math.max(0, index - CONTEXT_ROW_COUNT), index + CONTEXT_ROW_COUNT + 1);
  const isTerminal = context.some((other) => TERMINAL_WORD.test(other.upperText));
  return isTerminal || text.includes('ENDING') || /^CARD\b/.test(text) ? { digits, score: 1 } : null;
}

/** The last four digits of the payment card, never those of a gift or loyalty card. */
export function findCardLast4(rows: ReceiptRow[]): string | null {
  const scores = new Map<string, number>();
  rows.forEach((row, index) => {
    const reading = scoreRow(rows, row, index);
    if (reading) scores.set(reading.digits, (scores.get(reading.digits) ?? 0) + reading.score);
  });
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
