import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { Deadline } from '@/lib/deadlines/types';
import type { ItemSummary, ReceiptSummary } from '@/lib/receipts/types';

export const UNLIMITED: Deadline = { kind: 'unlimited' };
export const NOT_RETURNABLE: Deadline = { kind: 'notReturnable' };
export const NO_POLICY: Deadline = { kind: 'unknown', missingValue: 'policy' };
export const NO_DELIVERY_DATE: Deadline = { kind: 'unknown', missingValue: 'deliveryDate' };

export function buildDeadline(date: CalendarDate): Deadline {
  return { kind: 'date', date };
}

export function buildItemSummary(
  name: string,
  deadline: Deadline,
  overrides: Partial<ItemSummary> = {},
): ItemSummary {
  return { name, deadline, priceCents: 1000, status: 'open', ...overrides };
}

export function buildSummary(overrides: Partial<ReceiptSummary> = {}): ReceiptSummary {
  return {
    id: 'receipt-1',
    merchant: 'Store A',
    purchaseDate: '2027-01-01',
    totalCents: 2500,
    currency: 'USD',
    status: 'open',
    deadline: buildDeadline('2027-01-31'),
    items: [],
    ...overrides,
  };
}
