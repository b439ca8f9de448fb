import { type DateMention, findDateMentions } from './dateMentions';
import type { ReceiptRow } from './receiptRows';
import {
  DATE_FILLER,
  DELIVERY_LABEL,
  ESTIMATE_WORD,
  LAST_DAY_LABEL,
  OFFER_WORD,
  PLAIN_DATE_LABEL,
  PURCHASE_LABEL,
  RANGE_CONNECTOR,
  RETURN_TABLE_HEADING,
  RETURN_WORD,
  UNRELATED_LABEL,
} from './vocabulary/dates';

export type DateRole =
  /** Labelled as the order or purchase date. */
  | 'purchase'
  /** Beside a time of day, or labelled "Date". */
  | 'timestamp'
  | 'unlabelled'
  | 'delivery'
  | 'returnBy'
  | 'periodStart'
  | 'periodEnd'
  | 'unrelated';

export interface ClassifiedDate extends DateMention {
  role: DateRole;
}

/** About three printed rows. */
const CONTEXT_LENGTH = 130;
const LABEL_LENGTH = 48;
const TABLE_ROW_COUNT = 6;
/** A row with more words than this around a date is a sentence. */
const MAX_WORD_COUNT = 6;

const TIME = /(?<!\d)[0-2]?\d ?: ?[0-5]\d|\d{3,}:[0-5]\d|\d ?[AP]M\b/;
const STARTS_OFFER = /^\W*(?:VALID|EXP|GOOD|USE|ENDS)/;

function findLastIndex(text: string, pattern: RegExp): number {
  return [...text.matchAll(pattern)].at(-1)?.index ?? -1;
}

/** Whether the text before a last day is about returns rather than about an offer. */
function isAboutReturns(context: string): boolean {
  const returnIndex = findLastIndex(context, RETURN_WORD);
  if (returnIndex < 0 || returnIndex < findLastIndex(context, OFFER_WORD)) return false;
  const [, ...laterRows] = context.slice(returnIndex).split('\n');
  return !laterRows.some((row) => STARTS_OFFER.test(row) || /ARRIV|DELIVER|SHIP/.test(row));
}

function isInReturnTable(rows: ReceiptRow[], { rowIndex }: DateMention): boolean {
  const above = rows.slice(Math.max(0, rowIndex - TABLE_ROW_COUNT), rowIndex);
  return (
    (rows[rowIndex]?.label.length ?? 0) <= 3 && above.some((row) => RETURN_TABLE_HEADING.test(row.upperText))
  );
}

function classifyMention(
  rows: ReceiptRow[],
  text: string,
  mention: DateMention,
  previous?: ClassifiedDate,
): DateRole {
  const row = rows[mention.rowIndex]!;
  const context = text.slice(Math.max(0, mention.startIndex - CONTEXT_LENGTH), mention.startIndex);
  const rowPrefix = context.slice(context.lastIndexOf('\n') + 1);
  const isFirstInRow = previous?.rowIndex !== mention.rowIndex;
  const hasTime = isFirstInRow && TIME.test(row.upperText);
  // The end of the row above labels a date only when the sentence wraps, which a timestamp never does.
  const label = (hasTime && rowPrefix.length > 0 ? rowPrefix : context)
    .slice(-LABEL_LENGTH)
    .replace(DATE_FILLER, '')
    .replace(/\s+/g, ' ');
  const isLabelInRow = /[A-Z]/.test(rowPrefix);

  if (DELIVERY_LABEL.test(label)) return ESTIMATE_WORD.test(label.slice(-28)) ? 'unrelated' : 'delivery';
  if (PURCHASE_LABEL.test(label)) return 'purchase';
  if (hasTime && !isLabelInRow) return 'timestamp';
  if (LAST_DAY_LABEL.test(label)) {
    // Target prints "EXPIRES" with the last day for returns directly after the timestamp.
    const followsTimestamp = !isFirstInRow && previous?.role === 'timestamp' && label.endsWith('EXPIRES');
    if (followsTimestamp || isAboutReturns(context)) return 'returnBy';
    if (isLabelInRow && !hasTime) return 'unrelated';
  }
  if (!hasTime && isInReturnTable(rows, mention)) return 'returnBy';
  if (UNRELATED_LABEL.test(label)) return 'unrelated';
  if (hasTime || PLAIN_DATE_LABEL.test(label)) return 'timestamp';
  const isSentence = row.label.split(' ').length > MAX_WORD_COUNT;
  const hasOtherSubject =
    findLastIndex(row.upperText, RETURN_WORD) >= 0 || findLastIndex(row.upperText, OFFER_WORD) >= 0;
  return isSentence || hasOtherSubject ? 'unrelated' : 'unlabelled';
}

/** Every date on the receipt, with the meaning that its label gives it. */
export function classifyDates(rows: ReceiptRow[]): ClassifiedDate[] {
  const text = rows.map((row) => row.upperText).join('\n');
  const mentions = findDateMentions(rows);
  const isPeriod = (start?: DateMention, end?: DateMention) =>
    start &&
    end &&
    end.startIndex - start.endIndex < 16 &&
    RANGE_CONNECTOR.test(text.slice(start.endIndex, end.startIndex));
  const dates: ClassifiedDate[] = [];
  mentions.forEach((mention, index) => {
    const role = isPeriod(mention, mentions[index + 1])
      ? 'periodStart'
      : isPeriod(mentions[index - 1], mention)
        ? 'periodEnd'
        : classifyMention(rows, text, mention, dates.at(-1));
    dates.push({ ...mention, role });
  });
  return dates;
}
