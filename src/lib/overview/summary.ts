import { addCalendarDays, type CalendarDate } from '@/lib/deadlines/calendarDate';
import { listEffectiveItems } from '@/lib/deadlines/receiptState';
import type { ItemSummary, ReceiptSummary } from '@/lib/receipts/types';

import { getSectionId, THIS_WEEK_DAYS, type ReceiptEntry } from './sections';

export interface Amount {
  currency: string;
  cents: number;
}

/** Each list has one amount per currency, largest first, and no zero amount. */
export interface ReceiptsSummary {
  returnable: Amount[];
  thisWeek: Amount[];
  returned: Amount[];
  /** The receipts with an upcoming deadline or no time limit; unknown ones are not counted. */
  openCount: number;
  nextEntry: ReceiptEntry | null;
}

type ItemPredicate = (item: ItemSummary) => boolean;

/** The receipt's total if every item is included, since only the total has the tax and the discounts. */
function sumReceipt(receipt: ReceiptSummary, isIncluded: ItemPredicate): number {
  const items = listEffectiveItems(receipt);
  const includedItems = items.filter(isIncluded);
  const itemCents = includedItems.reduce((sum, { priceCents }) => sum + (priceCents ?? 0), 0);
  if (receipt.totalCents === null) return itemCents;
  return includedItems.length === items.length ? receipt.totalCents : Math.min(itemCents, receipt.totalCents);
}

function sumByCurrency(entries: ReceiptEntry[], isIncluded: ItemPredicate): Amount[] {
  const centsByCurrency = new Map<string, number>();
  for (const { receipt } of entries) {
    centsByCurrency.set(
      receipt.currency,
      (centsByCurrency.get(receipt.currency) ?? 0) + sumReceipt(receipt, isIncluded),
    );
  }
  return [...centsByCurrency]
    .map(([currency, cents]) => ({ currency, cents }))
    .filter(({ cents }) => cents > 0)
    .sort((first, second) => second.cents - first.cents);
}

/** `entries` are in the order of `createEntries`. */
export function summarizeReceipts(entries: ReceiptEntry[], today: CalendarDate): ReceiptsSummary {
  const weekEndDate = addCalendarDays(today, THIS_WEEK_DAYS);
  const isReturnable: ItemPredicate = ({ status, deadline }) =>
    status === 'open' &&
    (deadline.kind === 'unlimited' || (deadline.kind === 'date' && deadline.date >= today));
  const isDueThisWeek: ItemPredicate = (item) =>
    isReturnable(item) && item.deadline.kind === 'date' && item.deadline.date <= weekEndDate;
  const openEntries = entries.filter(({ state }) => ['thisWeek', 'later'].includes(getSectionId(state)));

  return {
    returnable: sumByCurrency(entries, isReturnable),
    thisWeek: sumByCurrency(openEntries, isDueThisWeek),
    returned: sumByCurrency(entries, ({ status }) => status === 'returned'),
    openCount: openEntries.length,
    nextEntry: openEntries.find(({ state }) => state.daysLeft !== null) ?? null,
  };
}
