import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { getDeadlineDate } from '@/lib/deadlines/compareDeadlines';
import { resolveReceiptState, type ReceiptState } from '@/lib/deadlines/receiptState';
import type { ReceiptSummary } from '@/lib/receipts/types';

export const THIS_WEEK_DAYS = 7;

const SECTION_IDS = ['thisWeek', 'later', 'unknown', 'closed'] as const;

export type SectionId = (typeof SECTION_IDS)[number];

export interface ReceiptEntry {
  receipt: ReceiptSummary;
  state: ReceiptState;
}

export interface Section {
  id: SectionId;
  entries: ReceiptEntry[];
}

interface SortKey {
  daysLeft: number;
  recencyDate: CalendarDate;
}

export function getSectionId({ displayStatus, daysLeft }: ReceiptState): SectionId {
  switch (displayStatus) {
    case 'expired':
    case 'returned':
    case 'kept':
      return 'closed';
    case 'unknown':
      return 'unknown';
    default:
      return daysLeft !== null && daysLeft <= THIS_WEEK_DAYS ? 'thisWeek' : 'later';
  }
}

/** Keeps the order of `entries` within each section, and omits empty sections. */
export function groupIntoSections(entries: ReceiptEntry[]): Section[] {
  return SECTION_IDS.map((id) => ({
    id,
    entries: entries.filter(({ state }) => getSectionId(state) === id),
  })).filter((section) => section.entries.length > 0);
}

/** The day on which the receipt expired, or else on which it was bought. */
function getRecencyDate({ receipt, state }: ReceiptEntry): CalendarDate {
  const expiryDate = state.displayStatus === 'expired' ? getDeadlineDate(state.deadline) : null;
  return expiryDate ?? receipt.purchaseDate ?? '';
}

/** Fewest days left first, and then the most recent. */
function compareKeys(first: SortKey, second: SortKey): number {
  return (
    first.daysLeft - second.daysLeft ||
    Number(first.recencyDate < second.recencyDate) - Number(first.recencyDate > second.recencyDate)
  );
}

function sortSection({ id, entries }: Section): ReceiptEntry[] {
  const keys = entries.map((entry) => ({
    entry,
    daysLeft: id === 'closed' ? 0 : (entry.state.daysLeft ?? Number.MAX_SAFE_INTEGER),
    recencyDate: getRecencyDate(entry),
  }));
  return keys.sort(compareKeys).map(({ entry }) => entry);
}

/** Nearest deadline first, then no time limit, then unknown, then closed receipts with the most recent first. */
export function createEntries(receipts: ReceiptSummary[], today: CalendarDate): ReceiptEntry[] {
  const entries = receipts.map((receipt) => ({ receipt, state: resolveReceiptState(receipt, today) }));
  return groupIntoSections(entries).flatMap(sortSection);
}
