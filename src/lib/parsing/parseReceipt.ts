import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { PolicyCatalog } from '@/lib/policies/types';

import { findCardLast4 } from './card';
import { classifyDates } from './dateRoles';
import { findDeliveryDate } from './deliveryDate';
import { findItems } from './items';
import { findMerchant } from './merchant';
import { findPrintedReturns } from './printedReturns';
import { findPurchaseDate } from './purchaseDate';
import { createReceiptRows, normalizeText } from './receiptRows';
import { findTotalCents } from './total';
import type { ParsedReceipt } from './types';

export const MAX_LINE_COUNT = 2000;

export function exceedsLineLimit(lines: unknown[]): boolean {
  return lines.length > MAX_LINE_COUNT;
}

/** `rowTexts` are printed rows, top to bottom, as `buildRows` returns them. They may already be masked. */
export function parseReceipt(
  rowTexts: string[],
  { today, catalog }: { today: CalendarDate; catalog: PolicyCatalog },
): ParsedReceipt {
  const { rows, maskedText } = createReceiptRows(normalizeText(rowTexts.join('\n')));
  const items = findItems(rows);
  const dates = classifyDates(rows);
  const { purchaseDate, purchaseDateCandidates } = findPurchaseDate(rows, dates, today);
  const { receiptTerm, itemTerms } = findPrintedReturns(rows, dates, items, purchaseDate);
  const itemSum = {
    index: items.at(-1)?.priceIndex ?? 0,
    cents: items.reduce((sum, item) => sum + item.amount.cents, 0),
  };
  return {
    ...findMerchant(rows, items, catalog),
    purchaseDate,
    purchaseDateCandidates,
    deliveryDate: findDeliveryDate(dates, purchaseDate, today),
    printedReturn: receiptTerm,
    totalCents: findTotalCents(rows, itemSum),
    cardLast4: findCardLast4(rows),
    items: items.map(({ name, amount, department, isFinalSale }, index) => ({
      name,
      priceCents: amount.cents,
      department,
      isFinalSale,
      printedReturn: itemTerms[index] ?? null,
    })),
    ocrText: maskedText,
  };
}
