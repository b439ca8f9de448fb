import type { PrintedReturn } from '@/lib/deadlines/types';
import type { ParsedItem, ParsedReceipt, ParsedReturnTerm } from '@/lib/parsing/types';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_WINDOW_DAYS } from '@/lib/receipts/limits';
import type { DraftItem } from '@/lib/receipts/types';

// The conversions below keep scanned values within the limits that the Review form enforces.

function truncateName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH).trim();
}

export function convertAmount(cents: number | null): number | null {
  return cents !== null && cents >= 0 && cents <= MAX_AMOUNT_CENTS ? cents : null;
}

export function convertPrintedReturn(parsed: ParsedReturnTerm | null): PrintedReturn | null {
  if (parsed === null || (parsed.term.kind === 'days' && parsed.term.dayCount > MAX_WINDOW_DAYS)) return null;
  return { ...parsed, selection: 'earliest' };
}

export function convertItem(item: ParsedItem, id: string): DraftItem {
  return {
    id,
    name: truncateName(item.name),
    priceCents: convertAmount(item.priceCents),
    department: item.department && truncateName(item.department),
    isFinalSale: item.isFinalSale,
    categoryChoice: 'suggested',
    printedReturn: convertPrintedReturn(item.printedReturn),
  };
}

/** With several matching policies, none is chosen: the user picks one. */
export function convertStore({ merchant, policyIds }: ParsedReceipt): {
  merchant: string;
  policyId: string | null;
} {
  return {
    merchant: truncateName(merchant ?? ''),
    policyId: policyIds.length === 1 ? (policyIds[0] ?? null) : null,
  };
}
