import type { ReceiptRow } from './receiptRows';
import { CONTINUATION, OPEN_ENDING } from './vocabulary/returnTerms';

/** A sentence is followed this many rows up and down. */
const MAX_ROW_COUNT = 3;

const SENTENCE_END = /[.!?;](?= |$)(?<!\b(?:JAN|FEB|MAR|APR|AUG|SEPT?|OCT|NOV|DEC|NO|ORIG|EXP)\.)/g;

export interface Sentence {
  /** In upper case, on one line. */
  text: string;
  /** Where the requested position is in `text`. */
  offset: number;
  /** The masked rows that hold the sentence. */
  quote: string;
}

/** Receipts rarely end a sentence with a period, so rows are joined only where the wording shows a wrap. */
function isWrapped(upper: ReceiptRow | undefined, lower: ReceiptRow | undefined): boolean {
  if (!upper || !lower || upper.amount || lower.amount || /[.!?]$/.test(upper.text)) return false;
  const isOpen =
    OPEN_ENDING.test(upper.upperText) && /[A-Z]{3}/.test(upper.label) && !/\d[/:-]\d+$/.test(upper.text);
  return (
    isOpen || CONTINUATION.test(lower.upperText) || (/^[a-z]/.test(lower.text) && /[a-z]$/.test(upper.text))
  );
}

/** The sentence around the character at `columnIndex` of a row. */
export function getSentence(rows: ReceiptRow[], rowIndex: number, columnIndex: number): Sentence {
  let [first, last] = [rowIndex, rowIndex];
  while (first > rowIndex - MAX_ROW_COUNT && isWrapped(rows[first - 1], rows[first])) first--;
  while (last < rowIndex + MAX_ROW_COUNT && isWrapped(rows[last], rows[last + 1])) last++;

  let length = 0;
  const spans = rows.slice(first, last + 1).map((row) => {
    const start = length;
    length += row.upperText.length + 1;
    return { row, start, end: length - 1 };
  });
  const text = spans.map(({ row }) => row.upperText).join(' ');
  const position = (spans[rowIndex - first]?.start ?? 0) + columnIndex;
  const ends = [...text.matchAll(SENTENCE_END)].map((match) => match.index + 1);
  const start = ends.findLast((index) => index <= position) ?? 0;
  const end = ends.find((index) => index > position) ?? text.length;
  const quotedSpans = spans.filter((span) => span.end > start && span.start < end);
  return {
    text: text.slice(start, end),
    offset: position - start,
    quote: quotedSpans
      .map(({ row }) => row.maskedText)
      .join(' ')
      .replace(/ {2,}/g, ' '),
  };
}
