import { MAX_ITEM_COUNT } from '@/lib/receipts/limits';

import { type ItemRow, listItemRows } from './itemRows';
import type { ReceiptRow } from './receiptRows';
import { FINAL_SALE } from './vocabulary/items';
import { LOOSE_TOTAL, type RowKind } from './vocabulary/rowKinds';

export interface LocatedItem extends ItemRow {
  /** Exclusive. */
  endIndex: number;
  isFinalSale: boolean;
}

const SUMMARY_KINDS: RowKind[] = ['subtotal', 'total', 'cash', 'tender', 'change'];
/** Without a summary below it, the last item owns this many rows after its price. */
const TRAILING_ROW_COUNT = 1;

const sumPrices = (items: ItemRow[]) => items.reduce((sum, item) => sum + item.amount.cents, 0);

function isSummaryRow(row: ReceiptRow): boolean {
  return SUMMARY_KINDS.includes(row.kind) && (row.amount !== null || /^(?:SUB ?)?TOTAL$/.test(row.label));
}

/** Card slips and order confirmations print a total above the items, so the first section with an item counts. */
function findItemSection(rows: ReceiptRow[]): { items: ItemRow[]; endIndex: number } {
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= rows.length; endIndex++) {
    const row = rows[endIndex];
    if (row && !isSummaryRow(row)) continue;
    const items = listItemRows(rows, startIndex, endIndex);
    if (items.length > 0) return { items, endIndex };
    startIndex = endIndex + 1;
  }
  return { items: [], endIndex: rows.length };
}

/** A sum with a misread or unusual label, such as "COUNTER-Eat In", ends the items. */
function removeUnlabelledSummary(rows: ReceiptRow[], items: ItemRow[]): ItemRow[] {
  let runningCents = 0;
  const summaryIndex = items.findIndex((item, index) => {
    const row = rows[item.priceIndex];
    const isSum = index > 0 && item.amount.cents === runningCents;
    runningCents += item.amount.cents;
    if (!row || row.maskedText.includes('•') || item.amount.hasFlag) return false;
    if (isSum && (LOOSE_TOTAL.test(row.label) || /(?<!GIFT) CARD$/.test(row.label))) return true;
    const isAfterTax = rows[item.priceIndex - 1]?.kind === 'tax' && index === items.length - 1 && index > 0;
    const isBeforeTax = rows[item.priceIndex + 1]?.kind === 'tax';
    return (
      (isSum && (index > 2 || (index > 1 && isBeforeTax))) ||
      (isAfterTax && item.amount.cents > runningCents / 2)
    );
  });
  return summaryIndex < 0 ? items : items.slice(0, summaryIndex);
}

/** Drops unit prices that look like items, going by the subtotal, or else by the tax flag that real items carry. */
function removeUnitPrices(items: ItemRow[], subtotalCents: number | undefined): ItemRow[] {
  if (sumPrices(items) === subtotalCents) return items;
  const namedItems = items.filter((item) => item.isNamedInRow);
  if (sumPrices(namedItems) === subtotalCents) return namedItems;
  const isFlagUsual = namedItems.filter((item) => item.amount.hasFlag).length > 0.7 * namedItems.length;
  return isFlagUsual ? items.filter((item) => item.isNamedInRow || item.amount.hasFlag) : items;
}

export function findItems(rows: ReceiptRow[]): LocatedItem[] {
  const section = findItemSection(rows);
  const summaryRow = rows[section.endIndex];
  const items = removeUnitPrices(removeUnlabelledSummary(rows, section.items), summaryRow?.amount?.cents);
  return items.slice(0, MAX_ITEM_COUNT).map((item, index) => {
    const lastEndIndex = summaryRow ? section.endIndex : item.priceIndex + 1 + TRAILING_ROW_COUNT;
    const endIndex = items[index + 1]?.startIndex ?? lastEndIndex;
    const isFinalSale = rows.slice(item.startIndex, endIndex).some((row) => FINAL_SALE.test(row.upperText));
    return Object.assign(item, { endIndex, isFinalSale });
  });
}
