import type { Amount } from './amounts';
import { cleanItemName, hasNameWord } from './itemName';
import type { ReceiptRow } from './receiptRows';
import {
  COLUMN_HEADING,
  isDepartmentLabel,
  ITEM_ATTRIBUTE,
  TRANSACTION_ROW,
  VOID_MARK,
} from './vocabulary/items';

export interface ItemRow {
  name: string;
  amount: Amount;
  department: string | null;
  /** The first row of the item. The rows up to the next item belong to it. */
  startIndex: number;
  priceIndex: number;
  /** False if the price has no name on its own row, and so may be a unit price. */
  isNamedInRow: boolean;
}

/** An order confirmation wraps a product title over this many rows at most. */
const MAX_TITLE_ROW_COUNT = 3;

const PRODUCT_CODE = /•|\b\d{4}-\d{3}-\d{3}\b/;
const LEADING_CODE = /^(?:•|\d{4}-\d{3}-\d{3})[•\d-]* .*[A-Za-z]{2}/;
/** Best Buy prints an item number, a model number and the price, and the description below them. */
const ITEM_AND_MODEL_NUMBER = /^•[•\d]{6} {1,2}(?=\S*\d)\S{4,} *$/;
const UNIT_PRICE_PREFIX = /(?:[@/]|TARE ?=|\b(?:FOR|AT|X)) {0,2}$|^[\d.]{1,6} ?[LI1]B\b[^.]*$/i;
const SENTENCE = / [a-z]+ [a-z]+[.!]$/;
const PRICE_HEADINGS = / PRICE YOU PAY$/i;
const HAS_AMOUNT = /\d\.\d\d/;

const isDepartmentRow = (row: ReceiptRow) => isDepartmentLabel(row.label.replace(PRICE_HEADINGS, ''));

function isNameRow(row: ReceiptRow | undefined): row is ReceiptRow {
  return (
    row?.amount === null &&
    row.kind === 'other' &&
    hasNameWord(row.text) &&
    !SENTENCE.test(row.text) &&
    !COLUMN_HEADING.test(row.label) &&
    !TRANSACTION_ROW.test(row.upperText) &&
    !ITEM_ATTRIBUTE.test(row.upperText) &&
    !isDepartmentRow(row)
  );
}

/** The rows above a price without a name that name its item. */
function selectNameIndexes(rows: ReceiptRow[], pendingIndexes: number[], priceRow: ReceiptRow): number[] {
  const codedIndex = pendingIndexes.findLast((index) => LEADING_CODE.test(rows[index]?.maskedText ?? ''));
  if (codedIndex !== undefined) return [codedIndex];
  const isTitle = /^\$|^QTY/.test(priceRow.upperText);
  return pendingIndexes.slice(isTitle ? -MAX_TITLE_ROW_COUNT : -1);
}

function removeVoidedItem(items: ItemRow[], cents: number) {
  const index = items.findLastIndex((item) => item.amount.cents === cents);
  if (index >= 0) items.splice(index, 1);
}

/** The priced rows from `startIndex` to `endIndex`, each with the name from its own row, above it or below it. */
export function listItemRows(rows: ReceiptRow[], startIndex: number, endIndex: number): ItemRow[] {
  const items: ItemRow[] = [];
  let department: string | null = null;
  let pendingIndexes: number[] = [];
  const getName = (index: number) => cleanItemName(rows[index]?.maskedText ?? '');

  for (let index = startIndex; index < endIndex; index++) {
    const row = rows[index]!;
    const { amount } = row;
    if (!amount) {
      if (isDepartmentRow(row) && index > 0) department = getName(index).replace(PRICE_HEADINGS, '');
      if (items.length === 0 && TRANSACTION_ROW.test(row.upperText)) department = null;
      if (isNameRow(row) && index > 0) pendingIndexes.push(index);
      else if (
        row.label !== '' &&
        row.kind === 'other' &&
        hasNameWord(row.text) &&
        !ITEM_ATTRIBUTE.test(row.upperText)
      ) {
        pendingIndexes = [];
      }
      continue;
    }
    if (amount.isNegative && VOID_MARK.test(`${rows[index - 1]?.upperText} ${row.upperText}`)) {
      removeVoidedItem(items, amount.cents);
    }
    const prefix = row.maskedText.slice(0, amount.startIndex);

    if (amount.isNegative || row.kind !== 'other' || UNIT_PRICE_PREFIX.test(prefix)) continue;

    const item = { amount, department, startIndex: index, priceIndex: index, isNamedInRow: false };
    const nameIndexes = selectNameIndexes(rows, pendingIndexes, row);
    const hasCode = PRODUCT_CODE.test(prefix);
    const ownName = cleanItemName(prefix);
    const isModelNumber = ITEM_AND_MODEL_NUMBER.test(prefix) && isNameRow(rows[index + 1]);
    if (hasNameWord(ownName) && !isModelNumber) {
      items.push({ ...item, name: ownName, isNamedInRow: true });
    } else if (nameIndexes[0] !== undefined && !isModelNumber) {
      items.push({
        ...item,
        name: cleanItemName(nameIndexes.map(getName).join(' ')),
        startIndex: nameIndexes[0],
      });
    } else if (
      (hasCode || HAS_AMOUNT.test(prefix)) &&
      isNameRow(rows[index + 1]) &&
      !items.at(-1)?.isNamedInRow
    ) {
      items.push({ ...item, name: getName(++index) });
    } else if (isModelNumber) {
      items.push({ ...item, name: getName(++index) });
    } else if (hasCode || amount.hasFlag) {
      items.push({ ...item, name: ownName || `#${prefix.replace(/\D/g, '').slice(-4)}` });
    }
    pendingIndexes = [];
  }
  return items;
}
