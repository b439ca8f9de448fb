import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { PrintedReturn } from '@/lib/deadlines/types';
import { mergeRows } from '@/lib/parsing/mergeRows';
import { exceedsLineLimit, parseReceipt } from '@/lib/parsing/parseReceipt';
import type { ParsedItem, ParsedReceipt } from '@/lib/parsing/types';
import { MAX_ITEM_COUNT } from '@/lib/receipts/limits';
import type { DraftItem, ReceiptDraft } from '@/lib/receipts/types';

import { applyStore } from './applyStore';
import type { DraftEnvironment } from './createDraft';
import { convertAmount, convertItem, convertPrintedReturn, convertStore } from './parsedValues';
import { findRememberedWindow, usesRememberedWindow } from './rememberedSettings';

/** The receipt as read without and with the new photo. What differs between `before` and the draft is a user edit. */
interface Readings {
  before: ParsedReceipt;
  after: ParsedReceipt;
}

type ItemIdentity = Pick<ParsedItem, 'name' | 'priceCents'>;

/** The price identifies an item better than its name, which masking and a second reading can alter. */
function getItemKey({ name, priceCents }: ItemIdentity): string | number {
  return priceCents ?? name;
}

/** Each known item cancels one reading, so a second identical purchase still counts as new. */
function listNewItems(knownItems: ItemIdentity[], items: ParsedItem[]): ParsedItem[] {
  const knownKeys = knownItems.map(getItemKey);
  return items.filter((item) => {
    const index = knownKeys.indexOf(getItemKey(item));
    if (index >= 0) knownKeys.splice(index, 1);
    return index < 0;
  });
}

/** A note under the last item of one photo can be the first row of the next photo. */
function completeItem(item: DraftItem, { before, after }: Readings): DraftItem {
  const index = before.items.length - 1;
  const reading = after.items[index];
  if (!reading || reading.name !== item.name || reading.priceCents !== item.priceCents) return item;
  return {
    ...item,
    isFinalSale: item.isFinalSale || (reading.isFinalSale && !before.items[index]?.isFinalSale),
    printedReturn: item.printedReturn ?? convertPrintedReturn(reading.printedReturn),
  };
}

function mergeItems(draft: ReceiptDraft, readings: Readings, createId: () => string): DraftItem[] {
  // A typed or imported receipt has no earlier text, so its own items are the known ones.
  const knownItems = draft.ocrText === '' ? draft.items : readings.before.items;
  const newItems = listNewItems(knownItems, readings.after.items).map((item) =>
    convertItem(item, createId()),
  );
  return [...draft.items.map((item) => completeItem(item, readings)), ...newItems].slice(0, MAX_ITEM_COUNT);
}

/** The parser reports the earliest term of all photos, which replaces one that the user has not decided on. */
function mergePrintedReturn(
  { printedReturn, ocrText }: ReceiptDraft,
  { after }: Readings,
): PrintedReturn | null {
  const shouldKeep = printedReturn !== null && (printedReturn.selection !== 'earliest' || ocrText === '');
  return shouldKeep ? printedReturn : (convertPrintedReturn(after.printedReturn) ?? printedReturn);
}

function mergeFields(draft: ReceiptDraft, readings: Readings, createId: () => string): ReceiptDraft {
  const { before, after } = readings;
  // An empty field that an earlier photo had filled was cleared by the user.
  const fillField = <Key extends keyof ParsedReceipt & keyof ReceiptDraft>(key: Key) =>
    draft[key] ?? (before[key] === null ? after[key] : null);
  const deliveryDate = fillField('deliveryDate');
  return {
    ...draft,
    purchaseDate: fillField('purchaseDate'),
    deliveryDate,
    isDeliveredLater: draft.isDeliveredLater || deliveryDate !== draft.deliveryDate,
    totalCents: convertAmount(fillField('totalCents')),
    cardLast4: fillField('cardLast4'),
    printedReturn: mergePrintedReturn(draft, readings),
    items: mergeItems(draft, readings, createId),
    ocrText: after.ocrText,
  };
}

/** Adds the text of a further photo of the same receipt to `draft`. The caller appends the photo itself. */
export function mergeScan(
  draft: ReceiptDraft,
  rows: string[],
  environment: DraftEnvironment & { today: CalendarDate },
): ReceiptDraft {
  const earlierRows = draft.ocrText === '' ? [] : draft.ocrText.split('\n');
  const mergedRows = mergeRows(earlierRows, rows);
  if (exceedsLineLimit(mergedRows)) return draft;

  const before = parseReceipt(earlierRows, environment);
  const after = parseReceipt(mergedRows, environment);
  const merged = mergeFields(draft, { before, after }, () => environment.createId());

  // The new photo can print a date that is earlier than the remembered window.
  if (usesRememberedWindow(draft, environment))
    merged.manualDeadline = findRememberedWindow(merged, environment);

  const isStoreUnread = draft.merchant === '' && before.merchant === null;
  return isStoreUnread ? applyStore(merged, convertStore(after), environment) : merged;
}
