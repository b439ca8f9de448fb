import { isIssuedNumber } from './cardNumber';
import { convertToDigits } from './confusions';
import type { ReceiptRow } from './receiptRows';
import {
  CARD_LABEL,
  NON_PAYMENT_CARD,
  PAYMENT_CARD_NAME,
  REFERENCE_LABEL,
  STORED_VALUE_CARD,
  TERMINAL_WORD,
} from './vocabulary/cards';

/** The card's name and the terminal's words are looked for this many rows above and below its number. */
const CONTEXT_ROW_COUNT = 4;
const NAMED_SCORE = 5;

const END = String.raw`(?!\d|[A-Z]\d|[.,:/-]\d| \d{4}\b)`;
const LABEL = String.raw`(?:ENDING(?: IN| WITH)?|LAST ?(?:4|FOUR)(?: DIGITS)?|ACCT|ACCOUNT|CARD|VISA|AMEX|EXPRESS|DISCOVER|DEBIT|CREDIT|\bMC)(?: ?(?:NO|NUM|NUMBER))?[ .:#(-]{0,5}`;

/** "************1234" or "XXXX XXXX XXXX 1234". OCR mixes the mask characters. */
const LONG_MASK = new RegExp(String.raw`(?:[*X#+K][ -]?){3}[*X#+K][ -]{0,2}(\d[\dOIB]{3}|O\d{3})${END}`, 'g');
/** Forms that count only on a row that names a card: a full number, "ending in 1234", "*1234", "1234 VISA". */
const LABELLED_FORMS = [
  String.raw`${LABEL}(?:[\d•][ -]{0,2}){9,15}(\d{4})${END}`,
  String.raw`(?:${LABEL}|[*X·]{1,2} ?|(?<!•)•{1,4} ?|\.\. ?)(\d{4})${END}`,
  String.raw`^\W?(\d{4}) {1,2}(?=VISA|MASTER|AMEX|DISCOVER|DEBIT)`,
].map((source) => new RegExp(source, 'g'));

/** Spares most rows the patterns above. */
const CARD_HINT =
  /[*X#+K•·.][ -]{0,2}[\dO][\dOIB]{3}(?!\d)|^[\d -]{15,23}$|VISA|CARD|AMEX|EXPRESS|DISCOVER|DEBIT|CREDIT|ACC|ENDING|\bMC/;

function findDigits(text: string, patterns: RegExp[]): string | null {
  const match = patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .find(({ index }) => !REFERENCE_LABEL.test(text.slice(0, index).replace(/[*X#•\s-]{1,40}$/, '')));
  return match ? convertToDigits(match[1] ?? '') : null;
}

/** Rates how well the rows around `index` show a number without a card's name to be the payment card's. */
function scoreContext(rows: ReceiptRow[], index: number): number {
  // The nearest row that names any card says which kind this one is.
  for (let offset = 1; offset <= CONTEXT_ROW_COUNT; offset++) {
    const neighbors = [rows[index - offset]?.upperText ?? '', rows[index + offset]?.upperText ?? ''];
    if (offset === 1 && neighbors.some((text) => STORED_VALUE_CARD.test(text))) {
      return Number(
        PAYMENT_CARD_NAME.test(neighbors[0] ?? '') && !STORED_VALUE_CARD.test(neighbors[0] ?? ''),
      );
    }
    if (neighbors.some((text) => PAYMENT_CARD_NAME.test(text))) return NAMED_SCORE - offset / 2;
    if (offset === 1 && NON_PAYMENT_CARD.test(neighbors[0] ?? '')) return 0;
  }
  const context = rows.slice(Math.max(0, index - CONTEXT_ROW_COUNT), index + CONTEXT_ROW_COUNT + 1);
  return Number(context.some((row) => TERMINAL_WORD.test(row.upperText)));
}

function readRow(rows: ReceiptRow[], text: string, index: number): { digits: string; score: number } | null {
  if (!/\d{3}/.test(text) || !CARD_HINT.test(text) || STORED_VALUE_CARD.test(text)) return null;
  const isNamed = PAYMENT_CARD_NAME.test(text);
  if (!isNamed && NON_PAYMENT_CARD.test(text)) return null;
  const isLabelled = isNamed || CARD_LABEL.test(text);
  const bareNumber = text.replace(/[ -]/g, '');
  const digits = isIssuedNumber(bareNumber)
    ? bareNumber.slice(-4)
    : findDigits(text, isLabelled ? [LONG_MASK, ...LABELLED_FORMS] : [LONG_MASK]);
  if (digits === null) return null;
  const isSelfEvident = /ENDING|^CARD\b.{0,12}[*X•]{4}|[*X]{12}/.test(text);
  const score = isNamed ? NAMED_SCORE : scoreContext(rows, index);
  const isBesideOtherCard = [rows[index - 1], rows[index + 1]].some((row) =>
    NON_PAYMENT_CARD.test(row?.upperText ?? ''),
  );
  return { digits, score: score === 0 && isSelfEvident && !isBesideOtherCard ? 0.5 : score };
}

/** The last four digits of the payment card, never those of a gift or loyalty card. */
export function findCardLast4(rows: ReceiptRow[]): string | null {
  const scores = new Map<string, number>();
  rows.forEach((row, index) => {
    const reading = readRow(rows, row.upperText, index);
    if (reading?.score) scores.set(reading.digits, (scores.get(reading.digits) ?? 0) + reading.score);
  });
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
