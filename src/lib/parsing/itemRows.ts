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
const UNIT_PRICE_PREFIX = /(?:[@/]|TARE ?=|\b\d{1,2} ?(?:FOR|AT|X)) {0,2}$|^[\d.]{1,6} ?[LI1]B\b[^.]*$/i;
/** An order list prints the order's date beside its total. */
const DATE_PREFIX = /^[A-Z]{3,9}\.? \d\d?, 20\d\d *$/i;
const SENTENCE = / [a-z]+ [a-z]+[.!]$/;
const PRICE_HEADINGS = / PRICE YOU PAY$/i;
const HAS_AMOUNT = /\d\.\d\d/;

/** What an unpriced row is to the items around it. Any `other` row separates a name from a later price. */
type TextRole = 'name' | 'department' | 'transaction' | 'attribute' | 'other';

function getTextRole(row: ReceiptRow): TextRole {
  if (isDepartmentLabel(row.label.replace(PRICE_HEADINGS, ''))) return 'department';
  if (row.kind !== 'other' && !COLUMN_HEADING.test(row.label)) return 'attribute';
  if (ITEM_ATTRIBUTE.test(row.upperText)) return 'attribute';
  if (TRANSACTION_ROW.test(row.upperText)) return 'transaction';
  if (!hasNameWord(row.text)) return 'attribute';
  return SENTENCE.test(row.text) || COLUMN_HEADING.test(row.label) ? 'other' : 'name';
}

/** Of the name rows above a price, those that name its item. */
function selectNameIndexes(rows: ReceiptRow[], nameIndexes: number[], priceRow: ReceiptRow): number[] {
  const codedIndex = nameIndexes.findLast((index) => LEADING_CODE.test(rows[index]?.maskedText ?? ''));
  if (codedIndex !== undefined) return [codedIndex];
  const isTitle = /^\$|^QTY/.test(priceRow.upperText);
  return nameIndexes.slice(isTitle ? -MAX_TITLE_ROW_COUNT : -1);
}

/** An item's name, and the first and last of the rows that hold it and the price. */
interface NameReading {
  name: string;
  startIndex: number;
  lastIndex: number;
  isNamedInRow: boolean;
}

/** Looks for the name on the row at `index`, then above it, then below it. Null if the amount is not an item's. */
function readName(
  rows: ReceiptRow[],
  index: number,
  nameIndexes: number[],
  previous?: ItemRow,
): NameReading | null {
  const [row, nextRow] = [rows[index]!, rows[index + 1]];
  const prefix = row.maskedText.slice(0, row.amount?.startIndex);
  if (UNIT_PRICE_PREFIX.test(prefix) || DATE_PREFIX.test(prefix)) return null;
  const name = cleanItemName(prefix);
  const isModelNumber = ITEM_AND_MODEL_NUMBER.test(prefix);
  const isNamedInRow = !isModelNumber && hasNameWord(name);
  const reading = { name, startIndex: index, lastIndex: index, isNamedInRow };
  if (isNamedInRow) return reading;

  const indexesAbove = isModelNumber ? [] : selectNameIndexes(rows, nameIndexes, row);
  if (indexesAbove[0] !== undefined) {
    const title = indexesAbove.map((nameIndex) => cleanItemName(rows[nameIndex]?.maskedText ?? '')).join(' ');
    return { ...reading, name: cleanItemName(title), startIndex: indexesAbove[0] };
  }
  const hasCode = PRODUCT_CODE.test(prefix);
  const canBeNamedBelow = isModelNumber || ((hasCode || HAS_AMOUNT.test(prefix)) && !previous?.isNamedInRow);
  if (canBeNamedBelow && nextRow?.amount === null && getTextRole(nextRow) === 'name') {
    return { ...reading, name: cleanItemName(nextRow.maskedText), lastIndex: index + 1 };
  }
  if (!hasCode && !row.amount?.hasFlag) return null;
  return { ...reading, name: name || `#${prefix.replace(/\D/g, '').slice(-4)}` };
}

function removeVoidedItem(items: ItemRow[], cents: number) {
  const index = items.findLastIndex((item) => item.amount.cents === cents);
  if (index >= 0) items.splice(index, 1);
}

/** The items in the rows from `startIndex` up to `endIndex`. */
export function listItemRows(rows: ReceiptRow[], startIndex: number, endIndex: number): ItemRow[] {
  const items: ItemRow[] = [];
  let department: string | null = null;
  let nameIndexes: number[] = [];

  for (let index = startIndex; index < endIndex; index++) {
    const row = rows[index]!;
    const { amount } = row;
    if (!amount) {
      // The first row is the store's name.
      const role = index === 0 ? 'other' : getTextRole(row);
      if (role === 'name') nameIndexes.push(index);
      else if (role !== 'attribute') nameIndexes = [];
      if (role === 'department') department = cleanItemName(row.maskedText).replace(PRICE_HEADINGS, '');
      else if (role === 'transaction' && items.length === 0) department = null;
    } else if (amount.isNegative) {
      if (VOID_MARK.test(`${rows[index - 1]?.upperText} ${row.upperText}`))
        removeVoidedItem(items, amount.cents);
    } else if (row.kind === 'other') {
      const reading = readName(rows, index, nameIndexes, items.at(-1));
      if (!reading) continue;
      const { name, startIndex: itemStart, lastIndex, isNamedInRow } = reading;
      items.push({ name, amount, department, startIndex: itemStart, priceIndex: index, isNamedInRow });
      nameIndexes = [];
      index = lastIndex;
    }
  }
  return items;
}
