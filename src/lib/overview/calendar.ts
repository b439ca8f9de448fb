import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { getDeadlineDate } from '@/lib/deadlines/compareDeadlines';
import { listEffectiveItems, resolveReceiptState } from '@/lib/deadlines/receiptState';
import type { ItemSummary } from '@/lib/receipts/types';

import type { ReceiptEntry } from './sections';

function createDateEntry(
  { receipt, state }: ReceiptEntry,
  items: ItemSummary[],
  today: CalendarDate,
): ReceiptEntry {
  const openItems = items.filter(({ status }) => status === 'open');
  const dueItems = openItems.length > 0 ? openItems : items;
  return {
    receipt,
    state: {
      // `items` carry their effective status, so one that was returned stays so on a receipt that was kept.
      ...resolveReceiptState({ status: 'open', deadline: receipt.deadline, items }, today),
      dueItemNames: dueItems.length < receipt.items.length ? dueItems.map(({ name }) => name) : [],
      missingStartDate: state.missingStartDate,
    },
  };
}

/** A receipt appears under each distinct deadline of its items, with the state of the items due on that date. */
export function indexEntriesByDate(
  entries: ReceiptEntry[],
  today: CalendarDate,
): Map<CalendarDate, ReceiptEntry[]> {
  const entriesByDate = new Map<CalendarDate, ReceiptEntry[]>();
  for (const entry of entries) {
    const items = listEffectiveItems(entry.receipt);
    for (const date of new Set(items.map(({ deadline }) => getDeadlineDate(deadline)))) {
      if (date === null) continue;
      const dateItems = items.filter(({ deadline }) => getDeadlineDate(deadline) === date);
      const dateEntries = entriesByDate.get(date) ?? [];
      dateEntries.push(createDateEntry(entry, dateItems, today));
      entriesByDate.set(date, dateEntries);
    }
  }
  return entriesByDate;
}
