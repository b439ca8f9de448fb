import type { ItemSummary, ReceiptSummary, ReturnStatus } from '@/lib/receipts/types';

import { countDaysBetween, type CalendarDate } from './calendarDate';
import type { Deadline, DisplayStatus, MissingValue } from './types';

const DUE_SOON_DAYS = 3;

type ReceiptDeadlines = Pick<ReceiptSummary, 'status' | 'deadline' | 'items'>;

export interface OpenDeadline {
  date: CalendarDate;
  /** Empty when the date covers the whole receipt. */
  itemNames: string[];
}

export interface ReceiptState {
  /** A receipt on which nothing can be returned is `expired`, with a `notReturnable` deadline. */
  displayStatus: DisplayStatus;
  deadline: Deadline;
  /** Negative once expired. Null without a date, and for a returned or kept receipt. */
  daysLeft: number | null;
  /** The items that are due on an upcoming `deadline`; empty when that is all of them. */
  dueItemNames: string[];
  /** What the receipt moves on to after `deadline`: the next date, or no time limit. */
  laterDeadline: Deadline | null;
  missingStartDate: Exclude<MissingValue, 'policy'> | null;
}

/** Whether the user has marked it returned or kept. */
export function isClosedStatus(status: string): status is Exclude<ReturnStatus, 'open'> {
  return status === 'returned' || status === 'kept';
}

export function getItemStatus(receiptStatus: ReturnStatus, itemStatus: ReturnStatus): ReturnStatus {
  return itemStatus === 'open' ? receiptStatus : itemStatus;
}

/** The items with their effective status. A receipt without items acts as one unnamed item. */
export function listEffectiveItems({ status, deadline, items }: ReceiptDeadlines): ItemSummary[] {
  if (items.length === 0) return [{ name: '', priceCents: null, status, deadline }];
  return status === 'open'
    ? items
    : items.map((item) => ({ ...item, status: getItemStatus(status, item.status) }));
}

function getStatusForDaysLeft(daysLeft: number): DisplayStatus {
  if (daysLeft < 0) return 'expired';
  if (daysLeft === 0) return 'lastDay';
  return daysLeft <= DUE_SOON_DAYS ? 'dueSoon' : 'open';
}

export function getDateStatus(date: CalendarDate, today: CalendarDate): DisplayStatus {
  return getStatusForDaysLeft(countDaysBetween(today, date));
}

/** The distinct deadlines of the open items, today or later, in ascending order. */
export function listOpenDeadlines(receipt: ReceiptDeadlines, today: CalendarDate): OpenDeadline[] {
  const items = listEffectiveItems(receipt);
  const namesByDate = new Map<CalendarDate, string[]>();
  for (const { status, deadline, name } of items) {
    if (status !== 'open' || deadline.kind !== 'date' || deadline.date < today) continue;
    const names = namesByDate.get(deadline.date) ?? [];
    names.push(name);
    namesByDate.set(deadline.date, names);
  }
  return [...namesByDate]
    .map(([date, names]) => ({ date, itemNames: names.length === items.length ? [] : names }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

function findDeadline(items: ItemSummary[], kind: Deadline['kind']): Deadline | null {
  return items.find(({ deadline }) => deadline.kind === kind)?.deadline ?? null;
}

/** The deadline of items that have no upcoming date: unknown, else no time limit, else the latest date. */
function resolveFinalDeadline(items: ItemSummary[]): Deadline {
  const latestDate = items.reduce(
    (latest, { deadline }) => (deadline.kind === 'date' && deadline.date > latest ? deadline.date : latest),
    '',
  );
  return (
    findDeadline(items, 'unknown') ??
    findDeadline(items, 'unlimited') ??
    (latestDate ? { kind: 'date', date: latestDate } : { kind: 'notReturnable' })
  );
}

function findMissingStartDate(items: ItemSummary[]): ReceiptState['missingStartDate'] {
  for (const { deadline } of items) {
    if (deadline.kind === 'unknown' && deadline.missingValue !== 'policy') return deadline.missingValue;
  }
  return null;
}

/** The status of a receipt that has nothing left to return. */
function resolveClosedStatus(receiptStatus: ReturnStatus, items: ItemSummary[]): DisplayStatus {
  if (receiptStatus !== 'open') return receiptStatus;
  if (items.some(({ status }) => status === 'returned')) return 'returned';
  return items.some(({ status }) => status === 'kept') ? 'kept' : 'expired';
}

function createState(displayStatus: DisplayStatus, deadline: Deadline): ReceiptState {
  return {
    displayStatus,
    deadline,
    daysLeft: null,
    dueItemNames: [],
    laterDeadline: null,
    missingStartDate: null,
  };
}

function createDatedState(date: CalendarDate, today: CalendarDate): ReceiptState {
  const daysLeft = countDaysBetween(today, date);
  return { ...createState(getStatusForDaysLeft(daysLeft), { kind: 'date', date }), daysLeft };
}

export function resolveReceiptState(receipt: ReceiptDeadlines, today: CalendarDate): ReceiptState {
  const items = listEffectiveItems(receipt);
  const openItems = items.filter(
    ({ status, deadline }) => status === 'open' && deadline.kind !== 'notReturnable',
  );
  if (openItems.length === 0)
    return createState(resolveClosedStatus(receipt.status, items), resolveFinalDeadline(items));

  const missingStartDate = findMissingStartDate(openItems);
  const [next, following] = listOpenDeadlines(receipt, today);
  if (next) {
    return {
      ...createDatedState(next.date, today),
      dueItemNames: next.itemNames,
      laterDeadline: following
        ? { kind: 'date', date: following.date }
        : findDeadline(openItems, 'unlimited'),
      missingStartDate,
    };
  }

  const deadline = resolveFinalDeadline(openItems);
  if (deadline.kind === 'date') return createDatedState(deadline.date, today);
  return { ...createState(deadline.kind === 'unknown' ? 'unknown' : 'open', deadline), missingStartDate };
}
