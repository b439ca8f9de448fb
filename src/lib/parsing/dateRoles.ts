import { type DateMention, findDateMentions } from './dateMentions';
import type { ReceiptRow } from './receiptRows';
import { CELL_SEPARATOR } from './rows';
import {
  DATE_FILLER,
  DELIVERY_LABEL,
  ESTIMATE_WORD,
  LAST_DAY_LABEL,
  LAST_DAY_SUFFIX,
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

/** 11:59 PM is the end of an offer. */
const TIME = /^(?!.*(?:11:59 ?P|23:59))(?=.*(?:\d ?: ?[0-5]\d|\d ?[AP]M\b))/;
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

/** The text around a date. */
interface Surroundings {
  /** The preceding rows and the start of the date's own. */
  context: string;
  /** The date's own row before it, back to the previous date. */
  prefix: string;
  /** The date's own row after it, up to the next date. */
  suffix: string;
  /** The role of the previous date, if that is in the same row. */
  previousRole: DateRole | null;
}

function classifyMention(
  { context, prefix, suffix, previousRole }: Surroundings,
  isInTable: boolean,
): DateRole {
  // A time between two dates belongs to the first.
  const hasTime = TIME.test(suffix) || (previousRole === null && TIME.test(prefix));
  const isLabelInRow = /[A-Z]/.test(prefix);
  // The end of the row above labels a date when a sentence wraps.
  const label = context.slice(-LABEL_LENGTH).replace(DATE_FILLER, '').replace(/\s+/g, ' ');

  if (DELIVERY_LABEL.test(label)) return ESTIMATE_WORD.test(label.slice(-28)) ? 'unrelated' : 'delivery';
  if (PURCHASE_LABEL.test(label)) return 'purchase';
  if (hasTime && !isLabelInRow) return 'timestamp';
  if (LAST_DAY_LABEL.test(label)) {
    // Target prints "EXPIRES" with the last day for returns directly after the timestamp.
    const followsTimestamp = previousRole === 'timestamp' && label.endsWith('EXPIRES');
    const isOffer = (suffix.split('.')[0] ?? '').search(OFFER_WORD) >= 0;
    if (followsTimestamp || (isAboutReturns(context) && !isOffer)) return 'returnBy';
    if (isLabelInRow && !hasTime) return 'unrelated';
  }
  if (!hasTime && (isInTable || LAST_DAY_SUFFIX.test(suffix))) return 'returnBy';
  if (UNRELATED_LABEL.test(label)) return 'unrelated';
  if (label.endsWith('PRINTED')) return 'unlabelled';
  if (hasTime) return 'timestamp';
  const cell = `${prefix.split(CELL_SEPARATOR).at(-1)} ${suffix.split(CELL_SEPARATOR)[0]}`;
  const isSentence = (cell.match(/[A-Z]{2,}/g)?.length ?? 0) > MAX_WORD_COUNT;
  if (isSentence || [RETURN_WORD, OFFER_WORD].some((word) => `${prefix} ${cell}`.search(word) >= 0))
    return 'unrelated';
  if (PLAIN_DATE_LABEL.test(label)) return 'timestamp';
  // A colon at the end of the row above is a label that was not understood.
  return context.endsWith(':\n') ? 'unrelated' : 'unlabelled';
}

function isPeriod(text: string, start?: DateMention, end?: DateMention): boolean {
  if (!start || !end || end.startIndex - start.endIndex > LABEL_LENGTH) return false;
  const connector = text.slice(start.endIndex, end.startIndex);
  // A dash that starts a row is a bullet.
  return RANGE_CONNECTOR.test(connector) && !connector.includes('\n-');
}

/** Every date on the receipt, with the meaning that its label gives it. */
export function classifyDates(rows: ReceiptRow[]): ClassifiedDate[] {
  const text = rows.map((row) => row.upperText).join('\n');
  const dates: ClassifiedDate[] = [];
  findDateMentions(rows).forEach((mention, index, mentions) => {
    const [previous, next] = [dates.at(-1), mentions[index + 1]];
    const rowStart = mention.startIndex - mention.columnIndex;
    const rowEnd = rowStart + (rows[mention.rowIndex]?.upperText.length ?? 0);
    const surroundings = {
      context: text.slice(Math.max(0, mention.startIndex - CONTEXT_LENGTH), mention.startIndex),
      prefix: text.slice(Math.max(rowStart, previous?.endIndex ?? 0), mention.startIndex),
      suffix: text.slice(mention.endIndex, Math.min(rowEnd, next?.startIndex ?? rowEnd)),
      previousRole: previous?.rowIndex === mention.rowIndex ? previous.role : null,
    };
    if (isPeriod(text, mention, next)) dates.push({ ...mention, role: 'periodStart' });
    else if (isPeriod(text, previous, mention)) dates.push({ ...mention, role: 'periodEnd' });
    else dates.push({ ...mention, role: classifyMention(surroundings, isInReturnTable(rows, mention)) });
  });
  return dates;
}
