import { type CalendarDate, countDaysBetween } from '@/lib/deadlines/calendarDate';

import { resolveMention } from './dateMentions';
import type { ClassifiedDate } from './dateRoles';
import type { LocatedItem } from './items';
import type { ReceiptRow } from './receiptRows';
import { findReturnPeriods, namesProductCategory } from './returnPeriods';
import { getSentence } from './sentences';
import type { ParsedReturnTerm } from './types';

/** No receipt prints a last day further away than this: the year was misread. */
const MAX_DAY_COUNT = 400;
/** "Purchases from A to B may be returned through C" spans this many rows at most. */
const PERIOD_ROW_COUNT = 3;

interface LocatedTerm extends ParsedReturnTerm {
  rowIndex: number;
  namesCategory: boolean;
}

interface PrintedReturns {
  receiptTerm: ParsedReturnTerm | null;
  /** One for each item. */
  itemTerms: (ParsedReturnTerm | null)[];
}

/** Whether the last day at `index` is promised for a purchase period that does not include `purchaseDate`. */
function isForOtherPeriod(dates: ClassifiedDate[], index: number, purchaseDate: CalendarDate): boolean {
  const [start, end, lastDay] = [dates[index - 2], dates[index - 1], dates[index]];
  if (!start || !lastDay || end?.role !== 'periodEnd' || lastDay.rowIndex - end.rowIndex > PERIOD_ROW_COUNT)
    return false;
  const [startDate, endDate] = [resolveMention(start, null), resolveMention(end, null)];
  return (startDate !== null && purchaseDate < startDate) || (endDate !== null && purchaseDate > endDate);
}

function findDateTerms(
  rows: ReceiptRow[],
  dates: ClassifiedDate[],
  purchaseDate: CalendarDate | null,
): LocatedTerm[] {
  const terms = dates.flatMap((mention, index) => {
    const date = mention.role === 'returnBy' ? resolveMention(mention, purchaseDate) : null;
    if (date === null) return [];
    if (purchaseDate !== null) {
      const isPlausible = date >= purchaseDate && countDaysBetween(purchaseDate, date) <= MAX_DAY_COUNT;
      if (!isPlausible || isForOtherPeriod(dates, index, purchaseDate)) return [];
    }
    return { date, mention };
  });
  return terms
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .map(({ date, mention: { rowIndex, columnIndex } }) => {
      const sentence = getSentence(rows, rowIndex, columnIndex);
      return {
        term: { kind: 'date', date },
        quote: sentence.quote,
        rowIndex,
        namesCategory: namesProductCategory(sentence),
      };
    });
}

function findPeriodTerms(rows: ReceiptRow[]): LocatedTerm[] {
  return findReturnPeriods(rows)
    .sort((a, b) => a.dayCount - b.dayCount)
    .map(({ dayCount, ...location }) => ({ term: { kind: 'days', dayCount }, ...location }));
}

/**
 * A term among an item's rows is that item's; any other is the receipt's, unless it names a product category.
 * A date outranks a number of days, because it is printed for this purchase, as in a holiday extension.
 */
export function findPrintedReturns(
  rows: ReceiptRow[],
  dates: ClassifiedDate[],
  items: LocatedItem[],
  purchaseDate: CalendarDate | null,
): PrintedReturns {
  const itemIndexByRow = new Map<number, number>();
  items.forEach((item, itemIndex) => {
    for (let index = item.startIndex; index < item.endIndex; index++) itemIndexByRow.set(index, itemIndex);
  });
  const result: PrintedReturns = { receiptTerm: null, itemTerms: items.map(() => null) };
  for (const { term, quote, rowIndex, namesCategory } of [
    ...findDateTerms(rows, dates, purchaseDate),
    ...findPeriodTerms(rows),
  ]) {
    const itemIndex = itemIndexByRow.get(rowIndex);
    // "Returns within 14 days" below the last item is worded for the whole purchase.
    const isGeneral = itemIndex === items.length - 1 && /\b(?:RETURNS|REFUNDS|ALL)\b/i.test(quote);
    if (itemIndex !== undefined && !isGeneral) result.itemTerms[itemIndex] ??= { term, quote };
    else if (!namesCategory) result.receiptTerm ??= { term, quote };
  }
  return result;
}
