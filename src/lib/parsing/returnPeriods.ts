import { MAX_WINDOW_DAYS } from '@/lib/receipts/limits';

import { convertToDigits } from './confusions';
import type { ReceiptRow } from './receiptRows';
import { getSentence, type Sentence } from './sentences';
import { OFFER_WORD, RETURN_WORD } from './vocabulary/dates';
import { EXCEPTION, NUMBER_BY_WORD, OTHER_PERIOD, PRODUCT_CATEGORY } from './vocabulary/returnTerms';

interface ReturnPeriod {
  dayCount: number;
  rowIndex: number;
  quote: string;
  namesCategory: boolean;
}

const NUMBER_WORDS = Object.keys(NUMBER_BY_WORD)
  .map((word) => word.replace(' ', '[ -]'))
  .join('|');
const PERIOD = new RegExp(
  String.raw`(?<![\d.$/])(\d[\dO]{0,2}|\b(?:${NUMBER_WORDS}))\)?[ \n-]{0,2}(?:CALENDAR[ \n])?(DAY|WEEK)S?(?![A-Z]{3})`,
  'g',
);
const UNIT = /DAY|WEEK/;
const CLAUSE_BREAK = /,|\bAND\b|\bBUT\b|\(|\//g;

/** In "30 days, or 14 days for phones", each period has a clause of its own. */
function getClause({ text, offset }: Sentence): string {
  const periodIndexes = [...text.matchAll(PERIOD)].map((match) => match.index);
  if (periodIndexes.length < 2) return text;
  const breakIndexes = [...text.matchAll(CLAUSE_BREAK)].map((match) => match.index);
  const findBreak = (from = Infinity, to = -Infinity) =>
    breakIndexes.find((index) => index > from && index < to);
  const start = findBreak(
    periodIndexes.findLast((index) => index < offset),
    offset,
  );
  const end = findBreak(
    offset,
    periodIndexes.find((index) => index > offset),
  );
  return text.slice(start, end);
}

/** Whether the term at the sentence's offset is limited to a product category, rather than excluding one. */
export function namesProductCategory(sentence: Sentence): boolean {
  const exceptionIndex = sentence.text.search(EXCEPTION);
  if (exceptionIndex >= 0 && exceptionIndex < sentence.offset) {
    return (
      PRODUCT_CATEGORY.test(sentence.text.slice(0, exceptionIndex)) ||
      /\d|WHICH/.test(sentence.text.slice(0, sentence.offset))
    );
  }
  return PRODUCT_CATEGORY.test(getClause(sentence).split(EXCEPTION)[0] ?? '');
}

function isAboutReturns(sentence: Sentence, previousRow: ReceiptRow | undefined): boolean {
  const clause = getClause(sentence);
  if (OTHER_PERIOD.test(clause)) return false;
  if (clause.search(RETURN_WORD) >= 0)
    return clause.search(OFFER_WORD) < 0 || /^\W*(?:RETURNS|REFUNDS)\b/.test(clause);
  const isUnderHeading = /^(?:\w+ )?RETURNS?(?: POLICY)?$/.test(previousRow?.label ?? '');
  return (sentence.text.search(RETURN_WORD) >= 0 || isUnderHeading) && clause.search(OFFER_WORD) < 0;
}

/** Printed terms such as "returns within 14 days". */
export function findReturnPeriods(rows: ReceiptRow[]): ReturnPeriod[] {
  return rows.flatMap((row, rowIndex) => {
    // The unit can wrap onto the next row.
    const nextStart = rows[rowIndex + 1]?.upperText.slice(0, 16) ?? '';
    if (!UNIT.test(row.upperText) && !UNIT.test(nextStart)) return [];
    const text = `${row.upperText}\n${nextStart}`;
    return [...text.matchAll(PERIOD)].flatMap((match) => {
      if (match.index >= row.upperText.length) return [];
      const [, count = '', unit] = match;
      const dayCount =
        (NUMBER_BY_WORD[count.replace('-', ' ')] ?? Number(convertToDigits(count))) *
        (unit === 'WEEK' ? 7 : 1);
      const sentence = getSentence(rows, rowIndex, match.index);
      if (dayCount < 1 || dayCount > MAX_WINDOW_DAYS || !isAboutReturns(sentence, rows[rowIndex - 1]))
        return [];
      return { dayCount, rowIndex, quote: sentence.quote, namesCategory: namesProductCategory(sentence) };
    });
  });
}
