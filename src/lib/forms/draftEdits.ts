import type { ItemCategory, PrintedReturn } from '@/lib/deadlines/types';
import type { ScannedPhoto } from '@/lib/drafts/scanPhoto';
import type { DraftItem, ReceiptDraft } from '@/lib/receipts/types';

/** Replaces the item that has the same id, or appends it. */
export function upsertItem(draft: ReceiptDraft, item: DraftItem): ReceiptDraft {
  const isKnown = draft.items.some(({ id }) => id === item.id);
  const items = isKnown
    ? draft.items.map((other) => (other.id === item.id ? item : other))
    : [...draft.items, item];
  return { ...draft, items };
}

export function removeItem(draft: ReceiptDraft, itemId: string): ReceiptDraft {
  return { ...draft, items: draft.items.filter(({ id }) => id !== itemId) };
}

/** Applies or declines the term printed under `item`, or the receipt-wide one when `item` is null. */
export function selectPrintedReturn(
  draft: ReceiptDraft,
  item: DraftItem | null,
  selection: PrintedReturn['selection'],
): ReceiptDraft {
  const applySelection = (printedReturn: PrintedReturn | null) =>
    printedReturn && { ...printedReturn, selection };
  return item
    ? upsertItem(draft, { ...item, printedReturn: applySelection(item.printedReturn) })
    : { ...draft, printedReturn: applySelection(draft.printedReturn) };
}

/** A withheld photo leaves the draft unchanged. */
export function appendPhoto(draft: ReceiptDraft, photo: ScannedPhoto | null): ReceiptDraft {
  if (photo?.kind !== 'ready') return draft;
  return { ...draft, photos: [...draft.photos, { kind: 'temporary', uri: photo.uri }] };
}

/** Gives `items` the category, or the receipt itself when it has no items. */
export function assignCategory(
  draft: ReceiptDraft,
  items: DraftItem[],
  categoryChoice: ItemCategory,
): ReceiptDraft {
  if (draft.items.length === 0) return { ...draft, categoryChoice };
  return items.reduce((current, item) => upsertItem(current, { ...item, categoryChoice }), draft);
}
